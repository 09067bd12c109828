import type { CalendarDate } from '../dates';
import { buildBikeMeters, getTrackedMeters, type Meter, METER_FIELDS } from '../odometer';
import { findOpenSession, getSessionDates } from '../storageStatus';
import { roundDistance } from '../units';
import {
  findEntry,
  getRecordTotal,
  listMeterEntries,
  type MeterEntry,
  type MeterRecords,
  withoutEntry,
} from './meterRecords';
import { toDisplayValue } from './meterValues';

/** A larger increase, in display units or hours, is more often a typing error than a ride. */
const JUMP_THRESHOLDS: Record<Meter, number> = { distance: 5000, hours: 100 };

/** An unsaved entry, with the rider's answers so far. */
export interface MeterReview {
  /** The stored records. */
  before: MeterRecords;
  /** The records with `entry` and the changes that the answers make. */
  after: MeterRecords;
  entry: MeterEntry;
  today: CalendarDate;
  /** The ids of the issues that the rider accepted without a change. */
  acceptedIssueIds: readonly string[];
}

export interface HigherEntry {
  entry: MeterEntry;
  /** The highest value of `entry` that does not exceed the entered one. */
  maximumValue: number;
}

interface IssueValues {
  id: string;
  meter: Meter;
  enteredValue: number;
  /** What the meter of the entered value showed before. */
  lastValue: number;
}

export interface LowerIssue extends IssueValues {
  kind: 'lower';
  /** Highest first. */
  higherEntries: HigherEntry[];
  lastReadingDate: CalendarDate;
  /** The entry is a log, and only records of the same day are higher. */
  couldBeEarlierToday: boolean;
}

export interface IncreaseIssue extends IssueValues {
  kind: 'jump' | 'storage';
}

export type MeterIssue = LowerIssue | IncreaseIssue;

function findIssues({ before, after, entry, today }: MeterReview, meter: Meter): MeterIssue[] {
  const { record } = entry;
  const valueField = METER_FIELDS[meter].value;
  const enteredValue = record[valueField];
  const oldRecord = findEntry(before, record.id)?.record;
  const isUnchanged = oldRecord?.[valueField] === enteredValue && oldRecord.date === record.date;
  if (enteredValue === null || isUnchanged) return [];

  const others = withoutEntry(after, record.id);
  const meters = buildBikeMeters(others.readings, others.logs);
  const { total: lastTotal, lastReadingDate } = meters[meter];
  const enteredTotal = getRecordTotal(record, meter, meters);
  if (enteredTotal === null || lastTotal === null || lastReadingDate === null) return [];

  // Differences are rounded as the rider sees them, so a unit conversion cannot raise an issue.
  const getExcess = (total: number) => toDisplayValue(meter, total - enteredTotal, after.bike);
  const toDashValue = (total: number) => roundDistance(enteredValue + total - enteredTotal);

  if (getExcess(lastTotal) > 0) {
    if (record.date < today) return [];
    const higherEntries = listMeterEntries(others)
      .map((other) => ({ other, total: getRecordTotal(other.record, meter, meters) }))
      .flatMap(({ other, total }) =>
        total !== null && getExcess(total) > 0 ? { other, total } : [],
      )
      .sort((first, second) => second.total - first.total)
      .map(({ other, total }) => ({
        entry: other,
        maximumValue: roundDistance((other.record[valueField] ?? 0) - total + enteredTotal),
      }));
    const couldBeEarlierToday =
      entry.entity === 'serviceLogs' &&
      higherEntries.every((higher) => higher.entry.record.date === record.date);
    const values = { meter, enteredValue, lastValue: toDashValue(lastTotal), lastReadingDate };
    return [{ id: `lower:${meter}`, kind: 'lower', ...values, higherEntries, couldBeEarlierToday }];
  }

  // The old value of an edited record was accepted when it was saved.
  const oldTotal = oldRecord ? getRecordTotal(oldRecord, meter, meters) : null;
  const acceptedTotal = Math.max(lastTotal, oldTotal ?? lastTotal);
  const increase = -getExcess(acceptedTotal);
  const values = { meter, enteredValue, lastValue: toDashValue(acceptedTotal) };
  const openSession = findOpenSession(after.sessions);
  const isDuringStorage = openSession && record.date >= getSessionDates(openSession).startDate;
  const issues: MeterIssue[] = [];
  if (increase > JUMP_THRESHOLDS[meter])
    issues.push({ id: `jump:${meter}`, kind: 'jump', ...values });
  if (increase > 0 && isDuringStorage) issues.push({ id: 'storage', kind: 'storage', ...values });
  return issues;
}

/** Returns the next question for the rider, or null when the entry can be saved. */
export function findNextIssue(review: MeterReview): MeterIssue | null {
  const issues = getTrackedMeters(review.after.bike)
    .flatMap((meter) => findIssues(review, meter))
    .filter(({ id }) => !review.acceptedIssueIds.includes(id));
  // The storage question comes last, once all values are confirmed.
  return issues.find(({ kind }) => kind !== 'storage') ?? issues[0] ?? null;
}
