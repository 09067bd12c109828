import type { MaintenanceJob } from '@/types/records';

import { splitList } from '../../export/csvFormat';
import { foldText } from '../../text';
import { memoizeByText, toKeyword } from '../text';
import type { ImportCorrections, WorkItem } from '../types';
import type { WorkAction } from './vocabulary';
import { parseWorkPhrase, splitWork, type WorkPhrase } from './workPhrase';

/** The jobs that an action also completes: a new air filter needs no cleaning. */
const COMPLETED_ACTIONS: Record<WorkAction, WorkAction[]> = {
  replace: ['replace', 'inspect', 'clean'],
  inspect: ['inspect', 'adjust'],
  adjust: ['adjust', 'inspect'],
  lubricate: ['lubricate'],
  clean: ['clean', 'inspect'],
  service: ['service', 'replace', 'inspect', 'adjust', 'lubricate', 'clean'],
};

const POSITIONS = ['front', 'rear'];

interface JobProfile extends Omit<WorkPhrase, 'subject'> {
  id: string;
  subjects: string[];
}

/** A bare subject, such as "Brake fluid", means its replacement. */
function applyDefaultAction(actions: WorkAction[]): WorkAction[] {
  return actions.length > 0 ? actions : ['replace'];
}

function buildProfile(job: MaintenanceJob): JobProfile {
  const phrases = [job.name, job.key ?? ''].map(parseWorkPhrase);
  return {
    id: job.id,
    subjects: phrases.map(({ subject }) => subject).filter(Boolean),
    actions: applyDefaultAction(phrases.flatMap(({ actions }) => actions)),
    details: phrases.flatMap(({ details }) => details),
  };
}

function isOtherPosition(phrase: WorkPhrase, job: JobProfile): boolean {
  const [workPositions = [], jobPositions = []] = [phrase, job].map(({ details }) =>
    details.filter((detail) => POSITIONS.includes(detail)),
  );
  return (
    workPositions.length > 0 &&
    jobPositions.length > 0 &&
    !workPositions.some((position) => jobPositions.includes(position))
  );
}

/** Cleaning alone does not complete "Clean and lube chain". */
function isCompletedBy(actions: readonly WorkAction[], job: JobProfile): boolean {
  if (job.actions.includes('lubricate')) return actions.includes('lubricate');
  return job.actions.some((action) => actions.includes(action));
}

/** The whole subject must be equal, so "fork oil" and "oil leak" are not engine oil. */
function matchPhrase(phrase: WorkPhrase, profiles: readonly JobProfile[]) {
  const actions = applyDefaultAction(phrase.actions);
  const completedActions = actions.flatMap((action) => COMPLETED_ACTIONS[action]);
  const jobs = profiles.filter(
    (job) =>
      job.subjects.includes(phrase.subject) &&
      isCompletedBy(completedActions, job) &&
      !isOtherPosition(phrase, job),
  );
  // A job that adjusts something includes checking it.
  const jobActions = jobs.flatMap((job) => job.actions);
  if (jobActions.includes('adjust')) jobActions.push('inspect');
  const isRedundant =
    actions.every((action) => jobActions.includes(action)) &&
    phrase.details.every((detail) => jobs.some((job) => job.details.includes(detail)));
  return { jobIds: jobs.map((job) => job.id), isRedundant };
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export interface JobMatcher {
  /** Splits free text into its pieces of work and suggests the jobs of each. */
  matchDescription(description: string): WorkItem[];
  /** Reads the Jobs cell of Tappet's own file. */
  matchJobList(cell: string): WorkItem[];
}

export function createJobMatcher(
  jobs: readonly MaintenanceJob[],
  jobIdsByWork: ImportCorrections['jobIdsByWork'],
): JobMatcher {
  const activeJobs = jobs.filter((job) => job.active);
  const profiles = activeJobs.map(buildProfile);
  // A later entry replaces an earlier one, so an active job wins over an inactive namesake.
  const jobIdsByName = new Map(
    [...jobs, ...activeJobs].map((job) => [toWorkKey(job.name), job.id]),
  );
  // Punctuation counts here, because "Oil, filter" is not the job "Oil filter".
  const foldedNames = new Set(jobs.map((job) => foldText(job.name)));

  const matchPiece = memoizeByText((text): WorkItem => {
    const key = toWorkKey(text);
    const chosenJobIds = jobIdsByWork?.get(key);
    if (chosenJobIds) {
      const jobIds = chosenJobIds.filter((jobId) => jobs.some((job) => job.id === jobId));
      return { key, text, jobIds, isRedundant: false };
    }
    const namedJobId = jobIdsByName.get(key);
    if (namedJobId) return { key, text, jobIds: [namedJobId], isRedundant: true };
    return { key, text, ...matchPhrase(parseWorkPhrase(text), profiles) };
  });

  const matchPieces = (text: string) => splitWork(text).map(capitalizeText).map(matchPiece);

  /** Another bike's "Oil and filter" can be two jobs here. A name that matches none stays whole. */
  function matchJobName(name: string): WorkItem[] {
    const isSplit =
      !jobIdsByName.has(toWorkKey(name)) &&
      splitWork(name).some(
        (piece) => matchPhrase(parseWorkPhrase(piece), profiles).jobIds.length > 0,
      );
    return isSplit ? matchPieces(name) : [matchPiece(name)];
  }

  return {
    matchDescription: memoizeByText((description) =>
      foldedNames.has(foldText(description)) ? [matchPiece(description)] : matchPieces(description),
    ),
    matchJobList: memoizeByText((cell) => splitList(cell).flatMap(matchJobName)),
  };
}

function toWorkKey(text: string): string {
  return toKeyword(text) || text;
}
