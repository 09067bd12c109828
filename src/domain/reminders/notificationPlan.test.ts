import {
  buildBike,
  buildJob,
  buildOdometerReading,
  buildReminderPrefs,
  buildServiceLog,
  buildStorageSession,
} from '@test/builders';

import { getBikeStatus } from '../bikeStatus';
import { toCalendarDate } from '../dates';
import { planNotifications } from './notificationPlan';

const NOON = '2026-06-12T12:00';
const reading = buildOdometerReading({ date: '2026-06-10', odometer: 10_000 });
const timedJob = buildJob({
  distanceInterval: null,
  monthInterval: 12,
  lastDoneDate: '2025-09-01',
});
const overdueJob = buildJob({
  distanceInterval: 6000,
  monthInterval: null,
  baselineOdometer: 4000,
});

function createPlan({
  time = NOON,
  bikeCount = 1,
  deliveryLog = {},
  isEnabled = true,
  ...records
}) {
  const now = new Date(time);
  const preferences = buildReminderPrefs();
  const statuses = Array.from({ length: bikeCount }, () =>
    getBikeStatus({
      bike: buildBike(),
      jobs: [],
      readings: [reading],
      logs: [],
      sessions: [],
      batteryChecks: [],
      preferences,
      today: toCalendarDate(now),
      ...records,
    }),
  );
  return planNotifications({ statuses, frequencies: preferences, deliveryLog, isEnabled, now });
}

function listJobReminders({ notifications }) {
  return notifications.flatMap(({ jobs, deliveryTime }) =>
    jobs.map(({ status }) => `${toCalendarDate(deliveryTime)} ${status}`),
  );
}

function listCheckIns({ notifications }) {
  return notifications.map(
    ({ checkInKind, deliveryTime }) => `${toCalendarDate(deliveryTime)} ${checkInKind}`,
  );
}

test('a time limit notifies on its due-soon date and on its due date', () => {
  const actual = listJobReminders(createPlan({ jobs: [timedJob] }));

  expect(actual).toEqual(['2026-08-02 due_soon', '2026-09-01 overdue']);
});

test.each([
  ['2026-06-12T07:59', '2026-06-12T08:00'],
  ['2026-06-12T08:00', '2026-06-13T08:00'],
])('a job that is overdue by distance at %s notifies at %s', (time, expected) => {
  const { notifications } = createPlan({ time, jobs: [overdueJob] });

  expect(notifications[0].deliveryTime).toEqual(new Date(expected));
});

test('a job that is due soon by hours notifies on the next morning', () => {
  const plan = createPlan({
    bike: buildBike({ meterType: 'hours' }),
    readings: [buildOdometerReading({ odometer: null, engineHours: 112.5 })],
    jobs: [
      buildJob({
        distanceInterval: null,
        monthInterval: null,
        hourInterval: 15,
        baselineEngineHours: 100,
      }),
    ],
  });

  expect(listJobReminders(plan)).toEqual(['2026-06-13 due_soon']);
});

test('a job that is already due soon by distance skips its due-soon date', () => {
  const jobs = [{ ...timedJob, distanceInterval: 6400 }];

  expect(listJobReminders(createPlan({ jobs }))).toEqual([
    '2026-06-13 due_soon',
    '2026-09-01 overdue',
  ]);
});

test('a pending reminder survives a new plan', () => {
  const { deliveryLog } = createPlan({ jobs: [overdueJob] });

  const plan = createPlan({ time: '2026-06-12T18:00', jobs: [overdueJob], deliveryLog });

  expect(listJobReminders(plan)).toEqual(['2026-06-13 overdue']);
});

test('a reminder that was shown is not planned again, even after push was off', () => {
  const first = createPlan({ jobs: [overdueJob] });
  const second = createPlan({
    time: '2026-06-14T12:00',
    jobs: [overdueJob],
    deliveryLog: first.deliveryLog,
    isEnabled: false,
  });

  const third = createPlan({
    time: '2026-06-15T12:00',
    jobs: [overdueJob],
    deliveryLog: second.deliveryLog,
  });

  expect(listJobReminders(third)).toEqual([]);
});

test('a new service starts afresh', () => {
  const { deliveryLog } = createPlan({ jobs: [overdueJob] });

  const plan = createPlan({
    time: '2026-09-01T12:00',
    jobs: [overdueJob],
    logs: [buildServiceLog({ date: '2026-06-14', odometer: 10_000, jobIds: [overdueJob.id] })],
    readings: [buildOdometerReading({ date: '2026-09-01', odometer: 16_000 })],
    deliveryLog,
  });

  expect(listJobReminders(plan)).toEqual(['2026-09-02 overdue']);
});

test('a missed odometer check-in continues at its frequency', () => {
  const actual = listCheckIns(createPlan({ time: '2026-06-25T12:00' }));

  expect(actual.slice(0, 2)).toEqual(['2026-07-08 odometer', '2026-07-22 odometer']);
});

test('a stored bike gets battery check-ins instead', () => {
  const sessions = [buildStorageSession({ startedAt: new Date(NOON).toISOString() })];

  expect(listCheckIns(createPlan({ sessions })).slice(0, 2)).toEqual([
    '2026-07-12 battery',
    '2026-08-11 battery',
  ]);
});

test('reminders of one bike and morning share a notification', () => {
  const plan = createPlan({
    time: '2026-06-23T12:00',
    jobs: [overdueJob, { ...overdueJob, id: 'second' }],
  });

  expect(plan.notifications[0]).toMatchObject({ jobs: { length: 2 }, checkInKind: 'odometer' });
});

test('only the 64 soonest notifications are planned', () => {
  const actual = listCheckIns(createPlan({ bikeCount: 10 }));

  expect(actual).toHaveLength(64);
  expect(actual.at(-1)).toBe('2026-09-16 odometer');
});

test('a reminder beyond the limit is not logged as delivered', () => {
  const jobs = [{ ...timedJob, lastDoneDate: '2026-06-01' }];

  expect(createPlan({ bikeCount: 10, jobs }).deliveryLog).toEqual({});
});
