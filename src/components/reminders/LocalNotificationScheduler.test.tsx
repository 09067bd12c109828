import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount, TODAY } from '@test/accounts';
import { buildBike, buildJob, buildOdometerReading } from '@test/builders';
import {
  getScheduledNotifications,
  notificationCenter,
  resetNotificationCenter,
  tapNotification,
} from '@test/mocks/expoNotifications';
import { buildStoredGarage, getPushes, pushPreferences, runReminderJob } from '@test/reminders';
import { pressAlertButton, renderApp } from '@test/renderApp';
import * as authApi from '@/services/api/auth';
import { permissionState } from '@/services/notifications/permissionState';

afterEach(resetNotificationCenter);

/** Creates an account whose bike, Daily, has one overdue job. */
async function createOverdueAccount() {
  const bike = buildBike({ nickname: 'Daily' });
  const account = await createAccount({
    bikes: [bike],
    odometerReadings: [buildOdometerReading({ bikeId: bike.id, date: TODAY })],
    jobs: [buildJob({ bikeId: bike.id, lastDoneDate: '2025-01-01' })],
  });
  return { account, bike };
}

async function renderWithNotifications(options = {}) {
  const { account, bike } = await createOverdueAccount();
  await pushPreferences(account, { push: true });
  notificationCenter.permission = 'granted';
  const app = await renderApp({ account, ...options });
  await waitFor(() => expect(getScheduledNotifications()).not.toEqual([]));
  return { ...app, bike };
}

test('accepting the offer in the Garage schedules notifications', async () => {
  const { account, bike } = await createOverdueAccount();
  await renderApp({ account });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() =>
    expect(getScheduledNotifications()[0]).toMatchObject({
      title: 'Daily',
      body: 'Overdue: Engine oil',
      date: new Date('2026-06-13T08:00'),
      data: { bikeId: bike.id },
    }),
  );
  expect(screen.queryByText('Never miss a service')).toBeNull();
});

test('a refusal that Android would ask about again still shows the email banner', async () => {
  notificationCenter.dialogAnswer = 'undetermined';
  const app = await renderApp(await createOverdueAccount());
  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));
  await screen.findByText('Notifications are blocked');

  app.restart();

  expect(await screen.findByText('Notifications are blocked')).toBeOnTheScreen();
});

test('a dismissed banner stays away after a restart', async () => {
  const app = await renderApp(await createOverdueAccount());
  await screen.findByText('Never miss a service');
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  app.restart();

  await screen.findByText('Daily');
  await waitFor(() => expect(permissionState.getState().permission).toBe('requestable'));
  expect(screen.queryByText('Never miss a service')).toBeNull();
});

test('a notification that was shown is not scheduled again at the next launch', async () => {
  const app = await renderWithNotifications();

  app.restart({ today: '2026-06-14' });

  await waitFor(() =>
    expect(getScheduledNotifications()[0].body).toBe('Been riding? Update the odometer.'),
  );
});

test('a tap opens the bike', async () => {
  const { bike } = await renderWithNotifications();

  act(() => tapNotification({ bikeId: bike.id }));

  expect(await screen.findByRole('tab', { name: 'Due' })).toBeOnTheScreen();
});

test('a tap on a battery check-in opens the Storage tab', async () => {
  const account = await createAccount(buildStoredGarage().changes);
  await pushPreferences(account, { push: true });
  notificationCenter.permission = 'granted';
  await renderApp({ account });
  await waitFor(() => expect(getScheduledNotifications()).not.toEqual([]));

  act(() => tapNotification(getScheduledNotifications()[0].data));

  expect(await screen.findByRole('tab', { name: 'Storage', selected: true })).toBeOnTheScreen();
});

test('a tap that launches the app opens the bike', async () => {
  const { account, bike } = await createOverdueAccount();
  tapNotification({ bikeId: bike.id });

  await renderApp({ account });

  expect(await screen.findByRole('tab', { name: 'Due' })).toBeOnTheScreen();
});

test('the push token reaches the server', async () => {
  const token = (notificationCenter.pushToken = randomUUID());
  const { account } = await renderWithNotifications();

  await waitFor(async () => {
    await runReminderJob(account, TODAY);
    expect(await getPushes(token)).toMatchObject([{ title: 'Daily: Engine oil overdue' }]);
  });
});

test('local notifications stop once the server delivers push', async () => {
  const app = await renderWithNotifications();
  const user = { ...app.account.session.user, isPushDeliveryEnabled: true };
  const spies = ['getUser', 'updateTimeZone'].map((name) =>
    jest.spyOn(authApi, name).mockResolvedValue({ isOk: true, value: user }),
  );

  app.restart();

  await waitFor(() => expect(getScheduledNotifications()).toEqual([]));
  spies.forEach((spy) => spy.mockRestore());
});

test('signing out cancels every notification', async () => {
  await renderWithNotifications({ path: '/settings' });

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await pressAlertButton('Sign out');

  await waitFor(() => expect(getScheduledNotifications()).toEqual([]));
});
