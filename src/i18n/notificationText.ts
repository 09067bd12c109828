import type { TFunction } from 'i18next';

import { getBikeName } from '@/domain/bikes';
import type { JobReminder, PlannedNotification } from '@/domain/reminders/notificationPlan';
import type { LocalNotification } from '@/types/notifications';

const MAX_NAMED_JOB_COUNT = 3;

function formatJobLine(
  t: TFunction,
  jobs: readonly JobReminder[],
  status: JobReminder['status'],
): string {
  const names = jobs.filter((job) => job.status === status).map((job) => job.jobName);
  if (names.length === 0) return '';
  const list = names.slice(0, MAX_NAMED_JOB_COUNT).join(t('jobs.listSeparator'));
  const count = names.length - MAX_NAMED_JOB_COUNT;
  return t(`reminders.notification.${status}`, {
    jobs: count > 0 ? t('reminders.notification.more', { list, count }) : list,
  });
}

function formatCheckInLine(t: TFunction, { bike, checkInKind }: PlannedNotification): string {
  if (checkInKind === null) return '';
  return t(
    `reminders.notification.checkIn.${checkInKind === 'battery' ? checkInKind : bike.meterType}`,
  );
}

export function toLocalNotification(t: TFunction, planned: PlannedNotification): LocalNotification {
  const { bike, jobs, checkInKind, deliveryTime } = planned;
  const lines = [
    formatJobLine(t, jobs, 'overdue'),
    formatJobLine(t, jobs, 'due_soon'),
    formatCheckInLine(t, planned),
  ];
  return {
    id: `${bike.id}/${deliveryTime.getTime()}`,
    bikeId: bike.id,
    tab: checkInKind === 'battery' && jobs.length === 0 ? 'storage' : 'due',
    title: getBikeName(bike),
    body: lines.filter(Boolean).join('\n'),
    deliveryTime,
  };
}
