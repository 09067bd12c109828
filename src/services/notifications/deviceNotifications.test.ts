import {
  getScheduledNotifications,
  notificationCenter,
  resetNotificationCenter,
  tapNotification,
} from '@test/mocks/expoNotifications';

import { deviceNotifications } from './deviceNotifications';

const CHANNEL_NAME = 'Reminders';
const TARGET = { bikeId: 'bike', tab: 'due' } as const;

function buildNotification(id: string) {
  return { ...TARGET, id, title: id, body: '', deliveryTime: new Date(2030, 0, 1, 8) };
}

beforeEach(resetNotificationCenter);

test('permission is requestable before the first request', async () => {
  expect(await deviceNotifications.getPermission()).toBe('requestable');
});

test.each(['granted', 'denied'])('a permission request reports the answer %s', async (answer) => {
  notificationCenter.dialogAnswer = answer;

  expect(await deviceNotifications.requestPermission(CHANNEL_NAME)).toBe(answer);
});

test('replaceScheduled leaves only the given notifications', async () => {
  await deviceNotifications.replaceScheduled(['old', 'both'].map(buildNotification), CHANNEL_NAME);

  await deviceNotifications.replaceScheduled(['both', 'new'].map(buildNotification), CHANNEL_NAME);

  expect(getScheduledNotifications().map(({ title }) => title)).toEqual(['both', 'new']);
});

test('a tap reports its bike', () => {
  const listener = jest.fn();
  deviceNotifications.subscribeToTaps(listener);

  tapNotification(TARGET);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('the tap that launched the app is reported to the first subscriber only', () => {
  const listener = jest.fn();
  tapNotification(TARGET);

  deviceNotifications.subscribeToTaps(listener)();
  deviceNotifications.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[TARGET]]);
});
