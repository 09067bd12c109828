import type { CalendarDate } from '../dates';
import { deleteEntry, putEntry } from './corrections';
import type { MeterReview } from './meterIssues';
import type { MeterEntry, MeterRecords } from './meterRecords';
import { createReading, type Replacement, withReplacement } from './replacement';

export type MeterAnswer =
  | { kind: 'accept'; issueId: string }
  | { kind: 'replace'; replacement: Replacement }
  | { kind: 'correct'; entry: MeterEntry }
  | { kind: 'delete'; entryId: string }
  | { kind: 'endStorage' };

export interface AnswerContext {
  createId: () => string;
  now: Date;
}

export function startReview(
  records: MeterRecords,
  entry: MeterEntry,
  today: CalendarDate,
): MeterReview {
  return { before: records, after: putEntry(records, entry), entry, today, acceptedIssueIds: [] };
}

/** The replacement precedes the entry, also when both have the same date. */
function addReplacement(review: MeterReview, replacement: Replacement, id: string): MeterRecords {
  const { after, entry } = review;
  const reading = {
    ...withReplacement(createReading(id, after.bike.id, replacement.date), replacement),
    createdAt: entry.record.createdAt,
  };
  return { ...after, readings: [reading, ...after.readings] };
}

function endStorage(records: MeterRecords, now: Date): MeterRecords {
  const sessions = records.sessions.map((session) =>
    session.endedAt === null ? { ...session, endedAt: now.toISOString() } : session,
  );
  return { ...records, sessions };
}

export function applyAnswer(
  review: MeterReview,
  answer: MeterAnswer,
  { createId, now }: AnswerContext,
): MeterReview {
  switch (answer.kind) {
    case 'accept':
      return { ...review, acceptedIssueIds: [...review.acceptedIssueIds, answer.issueId] };
    case 'replace':
      return { ...review, after: addReplacement(review, answer.replacement, createId()) };
    case 'correct':
      return { ...review, after: putEntry(review.after, answer.entry) };
    case 'delete':
      return { ...review, after: deleteEntry(review.after, answer.entryId) };
    case 'endStorage':
      return { ...review, after: endStorage(review.after, now) };
  }
}
