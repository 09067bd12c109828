import { getLogTitle, indexJobNames, type JobNames } from '../history/logText';
import { createFingerprint, splitFingerprints } from './fingerprint';
import type { ImportEntry, ImportTarget, ReadingEntry, RepairEntry, ServiceEntry } from './types';

interface StoredRecord {
  id: string;
  notes?: string;
}

function addToIndex<Value>(index: Map<string, Value[]>, key: string, value: Value): void {
  const values = index.get(key);
  if (values) values.push(value);
  else index.set(key, [value]);
}

function toAmountKey(amount: string | null): number | null {
  return amount === null ? null : Number(amount);
}

/** A job counts by its name, which is part of the title on a bike that lacks the job. */
function getServiceKey(log: ServiceEntry['content'], jobNames: JobNames): string {
  const { date, odometer, engineHours, cost } = log;
  const work = getLogTitle(log, jobNames).split(', ').sort();
  return `service${JSON.stringify([date, odometer, engineHours, toAmountKey(cost), work])}`;
}

function getReadingKey(reading: ReadingEntry['content']): string {
  const { date, odometer, odometerOffset, engineHours, engineHoursOffset } = reading;
  const values = [date, odometer, odometerOffset, engineHours, engineHoursOffset];
  return `reading${JSON.stringify(values)}`;
}

function getRepairKey(repair: RepairEntry['content']): string {
  const { kind, title, status, completedDate, actualCost } = repair;
  return `repair${JSON.stringify([kind, title, status, completedDate, toAmountKey(actualCost)])}`;
}

function getContentKey(entry: ImportEntry, jobNames: JobNames): string {
  if (entry.entity === 'serviceLogs') return getServiceKey(entry.content, jobNames);
  return entry.entity === 'repairItems'
    ? getRepairKey(entry.content)
    : getReadingKey(entry.content);
}

/**
 * Finds the stored record that an entry repeats. Each stored row is claimed once, so two identical
 * rows in a file are duplicates only of two stored records.
 */
export class DuplicateFinder {
  private readonly unclaimedIds = new Set<string>();
  private readonly logIdsByFingerprint = new Map<string, string[]>();
  private readonly recordsByContent = new Map<string, StoredRecord[]>();
  private readonly jobNames: JobNames;

  constructor({ jobs, logs, readings, repairs }: ImportTarget) {
    this.jobNames = indexJobNames(jobs);
    for (const log of logs) {
      this.addRecord(log, getServiceKey(log, this.jobNames));
      // The fingerprint of a row in Tappet's own file is that of its id.
      const fingerprints = [
        createFingerprint([log.id]),
        ...splitFingerprints(log.importFingerprint),
      ];
      for (const fingerprint of fingerprints) {
        addToIndex(this.logIdsByFingerprint, fingerprint, log.id);
      }
    }
    for (const reading of readings) this.addRecord(reading, getReadingKey(reading));
    for (const repair of repairs) this.addRecord(repair, getRepairKey(repair));
  }

  /** Finds the record that came from this row or was exported as it, even if edited since. */
  claimBySource(entry: ImportEntry): string | undefined {
    const recordId =
      entry.entity === 'serviceLogs'
        ? this.logIdsByFingerprint.get(entry.fingerprints[0] ?? '')?.pop()
        : entry.sourceId;
    if (!recordId) return undefined;
    const wasUnclaimed = this.unclaimedIds.delete(recordId);
    return wasUnclaimed || entry.entity === 'serviceLogs' ? recordId : undefined;
  }

  /** Finds an equal record of another origin. Empty notes are equal to any, as exports omit them. */
  claimByContent(entry: ImportEntry): string | undefined {
    const notes = 'notes' in entry.content ? entry.content.notes : '';
    const record = this.recordsByContent
      .get(getContentKey(entry, this.jobNames))
      ?.find((stored) => this.unclaimedIds.has(stored.id) && (!notes || notes === stored.notes));
    if (record) this.unclaimedIds.delete(record.id);
    return record?.id;
  }

  private addRecord(record: StoredRecord, contentKey: string): void {
    this.unclaimedIds.add(record.id);
    addToIndex(this.recordsByContent, contentKey, record);
  }
}
