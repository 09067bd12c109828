import { getMeterInterval, pickIntervals } from './intervals';
import { FOLDED_KEYS, getFoldFamily, getGroupTag } from './jobKinds';
import type { FoldFamily } from './jobKinds';
import type { FoldedJobName, PlannedJob, ScheduleTexts } from './types';

interface Fold {
  family: FoldFamily;
  /** The member whose key is first in its family. */
  leadJob: PlannedJob;
  members: PlannedJob[];
}

const INSPECTION_KEYS = {
  quickChecks: 'quick_checks',
  generalInspection: 'general_service',
  additionalChecks: 'additional_checks',
  extendedInspection: 'extended_inspection',
} as const;

/** Returns a note with one line per job. */
export function listJobsInNote(jobs: readonly { name: string; note?: string }[]): string {
  return jobs.map(({ name, note }) => (note ? `• ${name}. ${note}` : `• ${name}`)).join('\n');
}

/** Returns the groups of two or more jobs that share a family and their intervals. */
function findFolds(jobs: readonly PlannedJob[]): Fold[] {
  const folds = new Map<string, Fold>();
  for (const job of jobs) {
    const family = getFoldFamily(job.key);
    if (family === undefined) continue;
    const foldId = JSON.stringify([family, pickIntervals(job)]);
    const fold = folds.get(foldId) ?? { family, leadJob: job, members: [] };
    const keys = FOLDED_KEYS[family];
    if (keys.indexOf(job.key) < keys.indexOf(fold.leadJob.key)) fold.leadJob = job;
    fold.members.push(job);
    folds.set(foldId, fold);
  }
  return [...folds.values()].filter((fold) => fold.members.length > 1);
}

/** The general inspection holds the manual's general service, or else the most checks. */
function findGeneralInspection(jobs: readonly PlannedJob[], folds: Fold[]): PlannedJob | undefined {
  const [largestFold] = folds
    .filter((fold) => fold.family === 'inspection')
    .sort((first, second) => second.members.length - first.members.length);
  return jobs.find((job) => job.key === 'general_service') ?? largestFold?.leadJob;
}

function getPeriod(job: PlannedJob): number {
  return getMeterInterval(job) ?? Number.MAX_SAFE_INTEGER;
}

function getInspectionName(
  job: PlannedJob,
  generalInspection: PlannedJob,
): keyof typeof INSPECTION_KEYS {
  if (job === generalInspection) return 'generalInspection';
  if (getPeriod(job) === getPeriod(generalInspection)) return 'additionalChecks';
  return getPeriod(job) < getPeriod(generalInspection) ? 'quickChecks' : 'extendedInspection';
}

function identifyFold(
  { family, leadJob }: Fold,
  generalInspection: PlannedJob | undefined,
): { key: string; name: FoldedJobName } {
  if (family === 'brakes') return { key: leadJob.key, name: 'brakeCheck' };
  if (family === 'chain') return { key: leadJob.key, name: 'chainCheck' };
  const name = getInspectionName(leadJob, generalInspection ?? leadJob);
  return { key: INSPECTION_KEYS[name], name };
}

/** Replaces minor checks that share their intervals with one job whose note lists them. */
export function foldJobs(jobs: readonly PlannedJob[], texts: ScheduleTexts): PlannedJob[] {
  const folds = findFolds(jobs).sort(
    (first, second) => getPeriod(first.leadJob) - getPeriod(second.leadJob),
  );
  const generalInspection = findGeneralInspection(jobs, folds);
  const useCounts = new Map<FoldedJobName, number>();
  const foldedJobs = folds.map((fold) => {
    const { key, name } = identifyFold(fold, generalInspection);
    const useCount = (useCounts.get(name) ?? 0) + 1;
    useCounts.set(name, useCount);
    const jobName = texts.getFoldedJobName(name);
    return {
      ...fold.leadJob,
      key: useCount > 1 && fold.family === 'inspection' ? `${key}_${useCount}` : key,
      name: useCount > 1 ? `${jobName} ${useCount}` : jobName,
      groupTag: getGroupTag(key),
      note: listJobsInNote(fold.members),
    };
  });
  const members = new Set(folds.flatMap((fold) => fold.members));
  return [...jobs.filter((job) => !members.has(job)), ...foldedJobs];
}
