import type { OdometerReading } from '@/types/records';

import type { CalendarDate } from '../dates';
import { closeSession } from '../storage/sessions';
import { deleteEntry, putEntry } from './corrections';
import type { MeterReview } from './meterIssues';
import type { MeterEntry, MeterRecords } from './meterRecords';
import { createReading } from './replacement';

export type MeterAnswer =
  | { kind: 'accept'; issueId: string }
  | { kind: 'replace'; reading: OdometerReading }
  | { kind: 'correct'; entry: MeterEntry }
  | { kind: 'delete'; entryId: string }
  | { kind: 'endStorage' };

export function startReview(
  records: MeterRecords,
  entry: MeterEntry,
  today: CalendarDate,
): MeterReview {
  return { before: records, after: putEntry(records, entry), entry, today, acceptedIssueIds: [] };
}

/** Returns an empty reading that precedes the entry, also when both have the same date. */
export function createReadingBeforeEntry({ entry }: MeterReview, id: string): OdometerReading {
  const { bikeId, date, createdAt } = entry.record;
  return { ...createReading(id, bikeId, date), createdAt };
}

/** The store stamps new records in order, so the replacement goes before the entry. */
function addReplacement(records: MeterRecords, reading: OdometerReading): MeterRecords {
  return { ...records, readings: [reading, ...records.readings] };
}

function endStorage(records: MeterRecords, now: Date): MeterRecords {
  const sessions = records.sessions.map((session) =>
    session.endedAt === null ? closeSession(session, now) : session,
  );
  return { ...records, sessions };
}

export function applyAnswer(review: MeterReview, answer: MeterAnswer, now: Date): MeterReview {
  switch (answer.kind) {
    case 'accept':
      return { ...review, acceptedIssueIds: [...review.acceptedIssueIds, answer.issueId] };
    case 'replace':
      return { ...review, after: addReplacement(review.after, answer.reading) };
    case 'correct':
      return { ...review, after: putEntry(review.after, answer.entry) };
    case 'delete':
      return { ...review, after: deleteEntry(review.after, answer.entryId) };
    case 'endStorage':
      return { ...review, after: endStorage(review.after, now) };
  }
}
