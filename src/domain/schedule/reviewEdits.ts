import type { ProposedJob } from './startJobs';

/** The rider's changes to the jobs of a review, by job key. */
export type JobEdits = Record<string, Partial<ProposedJob>>;

export function applyJobEdits(jobs: readonly ProposedJob[], edits: JobEdits): ProposedJob[] {
  return jobs.map((job) => ({ ...job, ...edits[job.key] }));
}

/** Records only the properties that differ, so that the others still follow the starting point. */
export function addJobEdit(
  edits: JobEdits,
  job: ProposedJob,
  edit: Partial<ProposedJob>,
): JobEdits {
  const changedEntries = Object.entries(edit).filter(
    ([name, value]) => job[name as keyof ProposedJob] !== value,
  );
  return { ...edits, [job.key]: { ...edits[job.key], ...Object.fromEntries(changedEntries) } };
}

/** Keeps what is true of the bike under any schedule: when its jobs were last done. */
export function keepLastDoneEdits(edits: JobEdits): JobEdits {
  return Object.fromEntries(
    Object.entries(edits).map(([key, edit]) => {
      const { active, distanceInterval, monthInterval, hourInterval, ...lastDoneEdit } = edit;
      return [key, lastDoneEdit];
    }),
  );
}
