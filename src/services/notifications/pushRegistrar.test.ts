import { notificationCenter, resetNotificationCenter } from '@test/mocks/expoNotifications';

import { pushRegistrar } from './pushRegistrar';

beforeEach(resetNotificationCenter);

test('returns the device token when permission is granted', async () => {
  Object.assign(notificationCenter, { permission: 'granted', pushToken: 'apns-token' });

  expect(await pushRegistrar.getToken()).toBe('apns-token');
});

test('returns null when permission is denied', async () => {
  notificationCenter.permission = 'denied';

  expect(await pushRegistrar.getToken()).toBeNull();
});

test('returns null when the platform provides no token', async () => {
  Object.assign(notificationCenter, { permission: 'granted', pushToken: null });

  expect(await pushRegistrar.getToken()).toBeNull();
});
