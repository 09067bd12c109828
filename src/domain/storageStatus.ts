import type { BatteryCheck, Bike, ReminderPrefs, StorageSession } from '@/types/records';

import { addCalendarDays, type CalendarDate, findLatestDate, toCalendarDate } from './dates';
import { type BikeMeters, getLastReadingDate } from './odometer';

export interface StorageRecords {
  bike: Pick<Bike, 'createdAt' | 'meterType'>;
  meters: BikeMeters;
  sessions: readonly StorageSession[];
  batteryChecks: readonly BatteryCheck[];
}

export interface CheckIn {
  /** A stored bike checks in its battery, and any other bike its meters. */
  kind: 'odometer' | 'battery';
  /** The date that the frequency counts from. */
  startDate: CalendarDate;
  dueDate: CalendarDate;
  isDue: boolean;
}

export interface StorageStatus {
  /** Null while the bike is on the road. */
  openSession: StorageSession | null;
  nextCheckIn: CheckIn;
}

/** Two offline devices can each open a session. The one that started first stands for both. */
export function findOpenSession(sessions: readonly StorageSession[]): StorageSession | null {
  const openSessions = sessions
    .filter((session) => session.endedAt === null)
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
  return openSessions[0] ?? null;
}

/** Returns the local dates of a session. `endDate` is null while it is open. */
export function getSessionDates(session: StorageSession): {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
} {
  return {
    startDate: toCalendarDate(new Date(session.startedAt)),
    endDate: session.endedAt === null ? null : toCalendarDate(new Date(session.endedAt)),
  };
}

/** Battery check-ins count from the start of storage or the latest check since. */
function getBatteryStartDate(
  openSession: StorageSession,
  batteryChecks: readonly BatteryCheck[],
): CalendarDate {
  const { startDate } = getSessionDates(openSession);
  return findLatestDate([startDate, ...batteryChecks.map((check) => check.date)]) ?? startDate;
}

/** Odometer check-ins count from the latest reading or the end of storage, whichever is later. */
function getOdometerStartDate({ bike, meters, sessions }: StorageRecords): CalendarDate {
  const endDates = sessions.map((session) => getSessionDates(session).endDate);
  return (
    findLatestDate([getLastReadingDate(bike, meters), ...endDates]) ??
    toCalendarDate(new Date(bike.createdAt))
  );
}

export function getStorageStatus(
  records: StorageRecords,
  frequencies: Pick<ReminderPrefs, 'odoCheckDays' | 'batteryCheckDays'>,
  today: CalendarDate,
): StorageStatus {
  const openSession = findOpenSession(records.sessions);
  const startDate = openSession
    ? getBatteryStartDate(openSession, records.batteryChecks)
    : getOdometerStartDate(records);
  const dayCount = openSession ? frequencies.batteryCheckDays : frequencies.odoCheckDays;
  const dueDate = addCalendarDays(startDate, dayCount);
  const kind = openSession ? 'battery' : 'odometer';
  return { openSession, nextCheckIn: { kind, startDate, dueDate, isDue: today >= dueDate } };
}
