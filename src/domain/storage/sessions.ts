import { setHours } from 'date-fns/setHours';

import type { Draft, StorageSession } from '@/types/records';

import { type CalendarDate, toCalendarDate, toLocalDate } from '../dates';

/** Noon is the same date in most other time zones. */
const EDITED_DATE_HOUR = 12;

export function createSession(id: string, bikeId: string, now: Date): Draft<StorageSession> {
  return { id, bikeId, startedAt: now.toISOString(), endedAt: null, checklistState: {} };
}

/** Another device's clock can be ahead, so the end is clamped to the start. */
export function closeSession(session: StorageSession, endTime: Date): StorageSession {
  const endedAt = new Date(Math.max(endTime.getTime(), Date.parse(session.startedAt)));
  return { ...session, endedAt: endedAt.toISOString() };
}

/** Returns the closed sessions, the most recent first. */
export function listPastSessions(sessions: readonly StorageSession[]): StorageSession[] {
  return sessions
    .filter((session) => session.endedAt !== null)
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}

function moveToDate(timestamp: string, date: CalendarDate): Date {
  const time = new Date(timestamp);
  return toCalendarDate(time) === date ? time : setHours(toLocalDate(date), EDITED_DATE_HOUR);
}

/** An unchanged date keeps its time of day. An open session ignores `endDate`. */
export function withSessionDates(
  session: StorageSession,
  startDate: CalendarDate,
  endDate: CalendarDate | null,
): StorageSession {
  const moved = { ...session, startedAt: moveToDate(session.startedAt, startDate).toISOString() };
  if (session.endedAt === null || endDate === null) return moved;
  return closeSession(moved, moveToDate(session.endedAt, endDate));
}
