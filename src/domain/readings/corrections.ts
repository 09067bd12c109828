import type { MaintenanceJob } from '@/types/records';

import {
  buildMeterTimeline,
  getOffsetAt,
  type Meter,
  METER_FIELDS,
  type MeterRecord,
} from '../odometer';
import { roundDistance } from '../units';
import {
  findEntry,
  type MeterEntry,
  type MeterRecords,
  withEntry,
  withoutEntry,
} from './meterRecords';
import { METERS } from './meterValues';

interface Correction {
  meter: Meter;
  oldRecord: MeterRecord;
  /** Null when the record or its value was deleted. */
  newValue: number | null;
  /** The bike's records after the correction. */
  records: MeterRecords;
}

/** Returns what the dash showed when `job` was added or, without an earlier record, next. */
function findDashValueAtBaseline(job: MaintenanceJob, { meter, records }: Correction) {
  const isEarlier = ({ date }: MeterRecord) => date <= job.baselineDate;
  const { readings, logs } = records;
  const timeline = buildMeterTimeline(meter, readings, logs);
  const { total } = buildMeterTimeline(meter, readings.filter(isEarlier), logs.filter(isEarlier));
  const knownTotal = total ?? timeline.lowestTotal;
  if (knownTotal === null) return null;
  const offset = getOffsetAt(timeline, { date: job.baselineDate, createdAt: job.createdAt });
  return Math.max(0, roundDistance(knownTotal - offset));
}

function getCorrectedBaseline(job: MaintenanceJob, correction: Correction): number | null {
  const { meter, oldRecord, newValue, records } = correction;
  const fields = METER_FIELDS[meter];
  const baseline = job[fields.baseline];
  const oldValue = oldRecord[fields.value];
  if (baseline === null || oldValue === null || job.baselineDate < oldRecord.date) return baseline;
  const isFirstService = !job.isRecurring && baseline === 0;
  if (isFirstService || baseline > oldValue) return baseline;

  const confirmsBaseline = (record: MeterRecord) => {
    const value = record[fields.value];
    if (value === null || record.date > job.baselineDate) return false;
    return baseline === oldValue ? value === baseline : value >= baseline;
  };
  if (records.readings.some(confirmsBaseline) || records.logs.some(confirmsBaseline)) {
    return baseline;
  }

  const dashValue = newValue ?? findDashValueAtBaseline(job, correction);
  const interval = job[fields.interval];
  if (baseline === oldValue || dashValue === null) return dashValue;
  // A baseline below the old value is one of the schedule's own points, a multiple of the interval.
  if (baseline <= dashValue || interval === null) return baseline;
  return roundDistance(Math.floor(dashValue / interval) * interval);
}

function correctBaselines(
  records: MeterRecords,
  oldRecord: MeterRecord,
  newRecord: MeterRecord | null,
): MeterRecords {
  let { jobs } = records;
  for (const meter of METERS) {
    const fields = METER_FIELDS[meter];
    const newValue = newRecord?.[fields.value] ?? null;
    if (newValue === oldRecord[fields.value]) continue;
    jobs = jobs.map((job) => {
      const baseline = getCorrectedBaseline(job, { meter, oldRecord, newValue, records });
      return baseline === job[fields.baseline] ? job : { ...job, [fields.baseline]: baseline };
    });
  }
  return { ...records, jobs };
}

/** Adds or replaces `entry`. Job baselines that were taken from its old values follow it. */
export function putEntry(records: MeterRecords, entry: MeterEntry): MeterRecords {
  const oldEntry = findEntry(records, entry.record.id);
  const newRecords = withEntry(records, entry);
  return oldEntry ? correctBaselines(newRecords, oldEntry.record, entry.record) : newRecords;
}

/** Job baselines that were taken from the deleted record fall back to the remaining records. */
export function deleteEntry(records: MeterRecords, entryId: string): MeterRecords {
  const oldEntry = findEntry(records, entryId);
  if (!oldEntry) return records;
  return correctBaselines(withoutEntry(records, entryId), oldEntry.record, null);
}

/** Sets one meter's value. A replacement keeps the final value of its old meter. */
export function withMeterValue(entry: MeterEntry, meter: Meter, value: number): MeterEntry {
  const fields = METER_FIELDS[meter];
  if (entry.entity === 'serviceLogs') {
    return { ...entry, record: { ...entry.record, [fields.value]: value } };
  }
  const oldOffset = entry.record[fields.offset];
  const finalValue = (entry.record[fields.value] ?? 0) + oldOffset;
  const offset = oldOffset === 0 ? 0 : roundDistance(finalValue - value);
  return { ...entry, record: { ...entry.record, [fields.value]: value, [fields.offset]: offset } };
}
