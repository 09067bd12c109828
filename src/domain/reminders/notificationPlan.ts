import { setHours } from 'date-fns/setHours';

import type { Bike, ReminderPrefs } from '@/types/records';

import type { BikeStatus } from '../bikeStatus';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
  toLocalDate,
} from '../dates';
import type { JobDue } from '../due';
import type { DueStatus } from '../dueLimits';
import type { CheckIn } from '../storageStatus';

/** iOS keeps only this many pending notifications. */
export const MAX_NOTIFICATION_COUNT = 64;

/** The same local hour as the server's reminders. */
const DELIVERY_HOUR = 8;

/** Bounds the repeats of one check-in, which leaves room for job dates that are further away. */
const CHECK_IN_REPEAT_COUNT = 12;

export interface JobReminder {
  /** Names the job, its status and its service cycle. */
  key: string;
  jobName: string;
  status: Exclude<DueStatus, 'ok'>;
}

/** Everything about one bike on one morning. */
export interface PlannedNotification {
  bike: Bike;
  deliveryTime: Date;
  jobs: JobReminder[];
  checkInKind: CheckIn['kind'] | null;
}

/** The delivery time, in epoch milliseconds, of each job reminder by key. A past one was shown. */
export type DeliveryLog = Record<string, number>;

export interface NotificationPlan {
  /** Soonest first. */
  notifications: PlannedNotification[];
  deliveryLog: DeliveryLog;
}

export interface PlanInputs {
  statuses: readonly BikeStatus[];
  frequencies: Pick<ReminderPrefs, 'odoCheckDays' | 'batteryCheckDays'>;
  /** The log of the previous plan. */
  deliveryLog: DeliveryLog;
  /** False plans no notification and keeps the record of those already shown. */
  isEnabled: boolean;
  now: Date;
}

function getDeliveryTime(date: CalendarDate): Date {
  return setHours(toLocalDate(date), DELIVERY_HOUR);
}

function getReminderKey({ job, lastDone }: JobDue, status: DueStatus): string {
  return [job.id, status, lastDone.date, lastDone.distance?.total, lastDone.hours?.total].join('/');
}

/** Returns the status that `due` will have on `date` if no record changes. */
function getStatusOn({ status, time }: JobDue, date: CalendarDate): DueStatus {
  if (time === null || status === 'overdue') return status;
  if (date >= time.dueDate) return 'overdue';
  return date >= time.dueSoonDate ? 'due_soon' : status;
}

/** Returns the first date, from `firstDate` on, of each status that the job will have. */
function listStatusDates(due: JobDue, firstDate: CalendarDate): Map<DueStatus, CalendarDate> {
  const laterDates = [due.time?.dueSoonDate ?? '', due.time?.dueDate ?? ''].filter(
    (date) => date > firstDate,
  );
  const datesByStatus = new Map<DueStatus, CalendarDate>();
  for (const date of [firstDate, ...laterDates]) {
    const status = getStatusOn(due, date);
    if (!datesByStatus.has(status)) datesByStatus.set(status, date);
  }
  return datesByStatus;
}

function listCheckInDates(
  { dueDate }: CheckIn,
  dayCount: number,
  firstDate: CalendarDate,
): CalendarDate[] {
  const elapsedCount = Math.max(0, Math.ceil(countDaysBetween(dueDate, firstDate) / dayCount));
  return Array.from({ length: CHECK_IN_REPEAT_COUNT }, (_, index) =>
    addCalendarDays(dueDate, (elapsedCount + index) * dayCount),
  );
}

function planBike(
  { bike, activeJobs, nextCheckIn }: BikeStatus,
  frequencies: PlanInputs['frequencies'],
  shownLog: DeliveryLog,
  firstDate: CalendarDate,
): PlannedNotification[] {
  const notificationsByDate = new Map<CalendarDate, PlannedNotification>();
  function getNotification(date: CalendarDate): PlannedNotification {
    const notification = notificationsByDate.get(date) ?? {
      bike,
      deliveryTime: getDeliveryTime(date),
      jobs: [],
      checkInKind: null,
    };
    notificationsByDate.set(date, notification);
    return notification;
  }

  for (const due of activeJobs) {
    for (const [status, date] of listStatusDates(due, firstDate)) {
      const key = getReminderKey(due, status);
      if (status === 'ok' || key in shownLog) continue;
      getNotification(date).jobs.push({ key, jobName: due.job.name, status });
    }
  }
  const dayCount =
    nextCheckIn.kind === 'battery' ? frequencies.batteryCheckDays : frequencies.odoCheckDays;
  for (const date of listCheckInDates(nextCheckIn, dayCount, firstDate)) {
    getNotification(date).checkInKind = nextCheckIn.kind;
  }
  return [...notificationsByDate.values()];
}

/** Keeps the past deliveries that still apply, so that a changed status starts afresh. */
function getShownLog({ statuses, deliveryLog, now }: PlanInputs): DeliveryLog {
  const currentKeys = new Set(
    statuses.flatMap(({ activeJobs }) => activeJobs.map((due) => getReminderKey(due, due.status))),
  );
  return Object.fromEntries(
    Object.entries(deliveryLog).filter(
      ([key, time]) => time <= now.getTime() && currentKeys.has(key),
    ),
  );
}

/**
 * Plans one notification per bike and morning. A status that a reading or an edit has just caused
 * is announced on the next morning, and one that time will cause on its own date.
 */
export function planNotifications(inputs: PlanInputs): NotificationPlan {
  const { statuses, frequencies, isEnabled, now } = inputs;
  const shownLog = getShownLog(inputs);
  if (!isEnabled) return { notifications: [], deliveryLog: shownLog };

  const today = toCalendarDate(now);
  const firstDate = now < getDeliveryTime(today) ? today : addCalendarDays(today, 1);
  const notifications = statuses
    .flatMap((status) => planBike(status, frequencies, shownLog, firstDate))
    .sort((first, second) => first.deliveryTime.getTime() - second.deliveryTime.getTime())
    .slice(0, MAX_NOTIFICATION_COUNT);
  const plannedEntries = notifications.flatMap(({ jobs, deliveryTime }) =>
    jobs.map(({ key }) => [key, deliveryTime.getTime()] as const),
  );
  return { notifications, deliveryLog: { ...shownLog, ...Object.fromEntries(plannedEntries) } };
}
