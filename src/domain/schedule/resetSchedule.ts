import type { MaintenanceJob } from '@/types/records';

import { pickIntervals } from './intervals';
import type { ProposedJob } from './startJobs';
import type { JobDraft, PlannedJob } from './types';

export interface ScheduleReset {
  /** Jobs that keep their id, history and baseline, with the schedule's name and intervals. */
  updatedJobs: JobDraft[];
  addedJobs: ProposedJob[];
  /** Jobs that the schedule lacks. They are never deleted: an unsynced log may list them. */
  deactivatedJobs: JobDraft[];
}

/** Replaces the lines that a schedule wrote in `note` and keeps the rider's own. */
function mergeNote(note: string, previousScheduleNote: string, scheduleNote: string): string {
  const scheduleLines = new Set(`${previousScheduleNote}\n${scheduleNote}`.split('\n'));
  const riderText = note
    .split('\n')
    .filter((line) => line === '' || !scheduleLines.has(line))
    .join('\n');
  return `${riderText.trim()}\n${scheduleNote}`.trim();
}

function updateJob(job: MaintenanceJob, proposedJob: ProposedJob, previousNote: string): JobDraft {
  const { name, groupTag, isRecurring } = proposedJob;
  // A one-time job counts from new and a recurring one does not, so neither suits the other.
  const baseline = isRecurring === job.isRecurring ? job : proposedJob;
  return {
    ...job,
    ...pickIntervals(proposedJob),
    name,
    groupTag,
    isRecurring,
    note: mergeNote(job.note, previousNote, proposedJob.note),
    active: proposedJob.active || (job.active && !job.isRecurring),
    baselineDate: baseline.baselineDate,
    baselineOdometer: baseline.baselineOdometer ?? proposedJob.baselineOdometer,
    baselineEngineHours: baseline.baselineEngineHours ?? proposedJob.baselineEngineHours,
  };
}

/**
 * Matches a bike's jobs to `proposedJobs` by key, and leaves custom jobs alone. `previousPlan` is
 * the schedule that the jobs came from.
 */
export function resetSchedule(
  jobs: readonly MaintenanceJob[],
  previousPlan: readonly PlannedJob[],
  proposedJobs: readonly ProposedJob[],
): ScheduleReset {
  const scheduleJobs = jobs.filter((job) => !job.custom);
  const updatedJobs: JobDraft[] = [];
  const addedJobs: ProposedJob[] = [];
  for (const proposedJob of proposedJobs) {
    const job = scheduleJobs.find(({ key }) => key === proposedJob.key);
    const previousNote = previousPlan.find(({ key }) => key === proposedJob.key)?.note ?? '';
    if (job === undefined) addedJobs.push(proposedJob);
    else updatedJobs.push(updateJob(job, proposedJob, previousNote));
  }
  const updatedIds = new Set(updatedJobs.map((job) => job.id));
  const deactivatedJobs = scheduleJobs
    .filter((job) => job.active && !updatedIds.has(job.id))
    .map((job) => ({ ...job, active: false }));
  return { updatedJobs, addedJobs, deactivatedJobs };
}
