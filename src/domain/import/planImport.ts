import { DuplicateFinder } from './DuplicateFinder';
import { findMeterDrops, type MeterDrop } from './findMeterDrops';
import { mergeVisits } from './mergeVisits';
import { createRowReader } from './readEntry';
import { type ImportSettings, resolveSettings } from './settings';
import type {
  ImportCorrections,
  ImportEntry,
  ImportTarget,
  InvalidRow,
  SkippedRow,
  SourceTable,
  WorkItem,
} from './types';

export interface WorkSummary extends WorkItem {
  serviceCount: number;
}

export interface ImportPlan {
  settings: ImportSettings;
  /** Like the lists below, empty while `settings.question` is open. */
  entries: ImportEntry[];
  invalidRows: InvalidRow[];
  skippedRows: SkippedRow[];
  meterDrops: MeterDrop[];
  /** The distinct pieces of work in `entries`, the most frequent first. */
  work: WorkSummary[];
  /** The stored records that skipped rows repeat, by `sourceId`. */
  storedIds: Map<string, string>;
}

/** Awaited between the steps of a plan, so that the caller can draw a frame or throw to cancel. */
export type ProgressHandler = (fraction: number) => Promise<void>;

const ROWS_PER_STEP = 250;

function summarizeWork(entries: readonly ImportEntry[]): WorkSummary[] {
  const summaries = new Map<string, WorkSummary>();
  for (const entry of entries) {
    if (entry.entity !== 'serviceLogs') continue;
    for (const item of entry.workItems) {
      const summary = summaries.get(item.key);
      if (summary) summary.serviceCount += 1;
      else summaries.set(item.key, { ...item, serviceCount: 1 });
    }
  }
  return [...summaries.values()].sort((first, second) => second.serviceCount - first.serviceCount);
}

/** Works out what importing `table` would add and skip. It changes nothing. */
export async function planImport(
  table: SourceTable,
  corrections: ImportCorrections,
  target: ImportTarget,
  onProgress: ProgressHandler = async () => {},
): Promise<ImportPlan> {
  await onProgress(0);
  const settings = resolveSettings(table, corrections, target);
  const plan: ImportPlan = {
    settings,
    entries: [],
    invalidRows: [],
    skippedRows: [],
    meterDrops: [],
    work: [],
    storedIds: new Map(),
  };
  if (settings.question !== null) return plan;

  const readRow = createRowReader(table, settings, corrections, target);
  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_STEP === 0) await onProgress(index / table.rows.length);
    const outcome = readRow(row);
    if ('problems' in outcome) plan.invalidRows.push(outcome);
    else if ('reason' in outcome) plan.skippedRows.push(outcome);
    else plan.entries.push(outcome);
  }

  function skipDuplicates(findStoredId: (entry: ImportEntry) => string | undefined): void {
    plan.entries = plan.entries.filter((entry) => {
      const storedId = findStoredId(entry);
      if (storedId === undefined) return true;
      const { rowNumber, cells } = entry.row;
      plan.skippedRows.push({ rowNumber, cells, reason: 'duplicate' });
      if (entry.sourceId !== null) plan.storedIds.set(entry.sourceId, storedId);
      return false;
    });
  }

  await onProgress(1);
  const duplicates = new DuplicateFinder(target);
  // Rows are claimed before they are merged, so that a corrected row of a visit adds only itself.
  skipDuplicates((entry) => duplicates.claimBySource(entry));
  await onProgress(1);
  if (table.format === 'drivvo') plan.entries = mergeVisits(plan.entries, settings.mapping);
  skipDuplicates((entry) => duplicates.claimByContent(entry));
  await onProgress(1);
  plan.skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  plan.meterDrops = findMeterDrops(plan.entries, target);
  plan.work = summarizeWork(plan.entries);
  return plan;
}
