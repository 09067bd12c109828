import { type DueThresholds, getBikeDue, type JobDue, listLimits } from '../due';
import type { JobLog } from '../lastDone';
import type { MeterRecord } from '../odometer';
import type { MeterRecords } from '../readings/meterRecords';

/** A job in the last quarter of an interval is worth doing early. */
const SAME_VISIT_PROGRESS = 0.75;

const MINIMUM_VISIBLE_COUNT = 3;

export interface VisitJob {
  /** The job's state at the date and meter values of the visit, before any work. */
  due: JobDue;
  /** The job's state once the visit is saved. Null while the job is not checked. */
  nextDue: JobDue | null;
  isSuggested: boolean;
}

function isNearlyDue(due: JobDue): boolean {
  return (
    due.status !== 'ok' || listLimits(due).some(({ progress }) => progress >= SAME_VISIT_PROGRESS)
  );
}

/**
 * Returns the jobs that `visit` can list, most urgent first: the active ones, and the inactive
 * ones among `keptJobIds`. `records` must not contain the log of `visit` itself.
 */
export function listVisitJobs(
  records: Omit<MeterRecords, 'sessions'>,
  visit: JobLog,
  thresholds: DueThresholds,
  keptJobIds: readonly string[] = [],
): VisitJob[] {
  const isKnownAtVisit = ({ date }: MeterRecord) => date <= visit.date;
  const readings = records.readings.filter(isKnownAtVisit);
  const logs = [...records.logs.filter(isKnownAtVisit), { ...visit, jobIds: [] }];
  const before = getBikeDue({ ...records, readings, logs }, thresholds, visit.date);
  const after = getBikeDue({ ...records, logs: [...records.logs, visit] }, thresholds, visit.date);
  const nextDues = [...after.activeJobs, ...after.inactiveJobs];

  const isChecked = ({ job }: JobDue) => visit.jobIds.includes(job.id);
  const keptJobs = before.inactiveJobs.filter(({ job }) => keptJobIds.includes(job.id));
  const dues = [...before.activeJobs, ...keptJobs];
  const checkedTags = new Set(dues.filter(isChecked).map(({ job }) => job.groupTag));

  return dues.map((due) => ({
    due,
    nextDue: (isChecked(due) && nextDues.find(({ job }) => job.id === due.job.id)) || null,
    isSuggested:
      !isChecked(due) &&
      !keptJobs.includes(due) &&
      Boolean(due.job.groupTag) &&
      checkedTags.has(due.job.groupTag) &&
      isNearlyDue(due),
  }));
}

/**
 * Returns the ids of the rows to show: `visibleIds`, followed by the jobs that became relevant.
 * A visible row never moves or disappears, so that a tap cannot hit another job.
 */
export function extendVisibleIds(
  visibleIds: readonly string[],
  visitJobs: readonly VisitJob[],
  isExpanded: boolean,
): string[] {
  const relevantJobs = [
    ...visitJobs.filter(({ nextDue }) => nextDue !== null),
    ...visitJobs.filter(({ isSuggested }) => isSuggested),
    ...visitJobs.filter(({ due }) => due.status !== 'ok'),
  ];
  const ids = new Set([...visibleIds, ...relevantJobs.map(({ due }) => due.job.id)]);
  for (const { due } of visitJobs) {
    // A button that reveals one row is as tall as the row.
    const isLastRow = visitJobs.length - ids.size === 1;
    if (isExpanded || ids.size < MINIMUM_VISIBLE_COUNT || isLastRow) ids.add(due.job.id);
  }
  return [...ids];
}
