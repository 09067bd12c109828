import {
  buildBatteryCheck,
  buildBike,
  buildOdometerReading,
  buildReminderPrefs,
  buildStorageSession,
} from '@test/builders';

import { toLocalDate } from './dates';
import { buildBikeMeters } from './odometer';
import { findOpenSession, getStorageStatus } from './storageStatus';

function toTimestamp(date) {
  return toLocalDate(date).toISOString();
}

function getNextCheckIn(records, today) {
  const defaults = {
    bike: buildBike({ createdAt: toTimestamp('2026-01-05') }),
    meters: buildBikeMeters([buildOdometerReading({ date: '2026-01-10' })], []),
    sessions: [],
    batteryChecks: [],
  };
  return getStorageStatus({ ...defaults, ...records }, buildReminderPrefs(), today).nextCheckIn;
}

const openSession = buildStorageSession({ startedAt: toTimestamp('2026-03-02') });

it.each([
  ['2026-01-23', false],
  ['2026-01-24', true],
])('asks for the odometer 14 days after the last reading: %s gives %s', (today, isDue) => {
  expect(getNextCheckIn({}, today)).toMatchObject({ kind: 'odometer', isDue });
});

it('counts from the creation of a bike without readings', () => {
  const meters = buildBikeMeters([], []);

  expect(getNextCheckIn({ meters }, '2026-01-10').dueDate).toBe('2026-01-19');
});

it('asks for the battery instead of the odometer during storage', () => {
  const actual = getNextCheckIn({ sessions: [openSession] }, '2026-04-01');

  expect(actual).toMatchObject({ kind: 'battery', dueDate: '2026-04-01', isDue: true });
});

it('counts from the latest battery check', () => {
  const batteryChecks = ['2026-04-03', '2026-03-20'].map((date) => buildBatteryCheck({ date }));

  const actual = getNextCheckIn({ sessions: [openSession], batteryChecks }, '2026-04-05');

  expect(actual.dueDate).toBe('2026-05-03');
});

it('ignores battery checks of an earlier storage period', () => {
  const batteryChecks = [buildBatteryCheck({ date: '2025-12-01' })];

  const actual = getNextCheckIn({ sessions: [openSession], batteryChecks }, '2026-03-05');

  expect(actual.dueDate).toBe('2026-04-01');
});

it('restarts the odometer check-in when storage ends', () => {
  const sessions = [{ ...openSession, endedAt: toTimestamp('2026-05-01') }];

  expect(getNextCheckIn({ sessions }, '2026-05-02').dueDate).toBe('2026-05-15');
});

it('takes the earlier of two open sessions', () => {
  const laterSession = buildStorageSession({ startedAt: toTimestamp('2026-03-04') });

  expect(findOpenSession([laterSession, openSession])).toBe(openSession);
});
