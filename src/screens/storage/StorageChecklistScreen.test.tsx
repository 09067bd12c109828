import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount, TODAY } from '@test/accounts';
import { buildBike, buildJob, buildOdometerReading, buildStorageSession } from '@test/builders';
import {
  getScheduledNotifications,
  notificationCenter,
  resetNotificationCenter,
} from '@test/mocks/expoNotifications';
import { buildStoredGarage, pushPreferences, runReminderJob } from '@test/reminders';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

afterEach(resetNotificationCenter);

test('acceptance 7: storage queues a battery reminder and no odometer check-in, while time counts', async () => {
  const bike = buildBike();
  const account = await createAccount({
    bikes: [bike],
    odometerReadings: [buildOdometerReading({ bikeId: bike.id, date: TODAY })],
    jobs: [buildJob({ bikeId: bike.id, monthInterval: 12, lastDoneDate: '2025-08-01' })],
  });
  await pushPreferences(account, { push: true });
  notificationCenter.permission = 'granted';
  const app = await renderApp({ account, path: `/garage/${bike.id}?tab=storage` });

  await pressButton('Start storage');
  await screen.findByRole('heading', { name: 'Storage checklist' });
  await waitFor(() =>
    expect(getScheduledNotifications().slice(0, 2)).toMatchObject([
      { date: new Date('2026-07-02T08:00'), body: 'Due soon: Engine oil' },
      { date: new Date('2026-07-12T08:00'), body: 'Time to check the battery.' },
    ]),
  );
  await waitFor(async () => expect((await account.pullRecords()).storageSessions).toHaveLength(1));
  app.restart({ today: '2026-07-12' });

  expect(await screen.findByText('Time to check the battery')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Due' }));
  expect(await screen.findByText(/20 days/)).toBeOnTheScreen();
  const [{ text }] = await runReminderJob(account, '2026-07-13');
  expect(text).toContain('Check the battery');
  expect(text + JSON.stringify(getScheduledNotifications())).not.toContain('odometer');
});

test('a double tap on Start storage opens one period', async () => {
  const bike = buildBike();
  const app = await renderApp({
    changes: { bikes: [bike] },
    path: `/garage/${bike.id}?tab=storage`,
  });
  const button = await screen.findByRole('button', { name: 'Start storage' });

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(async () =>
    expect((await app.account.pullRecords()).storageSessions).toHaveLength(1),
  );
});

test('items checked in quick succession all survive a restart', async () => {
  const { bike, changes } = buildStoredGarage();
  const app = await renderApp({ changes, path: `/garage/${bike.id}/checklist/storage` });

  fireEvent.press(await screen.findByRole('checkbox', { name: /Wash and dry it/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /Cover it/ }));
  await waitFor(async () => {
    const [{ checklistState }] = (await app.account.pullRecords()).storageSessions;
    expect(checklistState).toEqual({ wash: true, cover: true });
  });
  app.restart();

  expect(await screen.findByText('2 of 9 done')).toBeOnTheScreen();
});

test('going back on the road closes every open period', async () => {
  const { bike, changes, path } = buildStoredGarage();
  changes.storageSessions.push(
    buildStorageSession({ bikeId: bike.id, startedAt: '2026-03-03T12:00:00.000Z' }),
  );
  const { account } = await renderApp({ changes, path });

  await pressButton('Back on the road');
  await pressButton('End storage');

  expect(await screen.findByRole('tab', { name: 'Due', selected: true })).toBeOnTheScreen();
  await waitFor(async () => {
    const { storageSessions } = await account.pullRecords();
    expect(storageSessions.map(({ endedAt }) => endedAt)).toEqual([
      expect.any(String),
      expect.any(String),
    ]);
  });
});

test('a battery check restarts the countdown', async () => {
  await renderApp(buildStoredGarage());
  expect(await screen.findByText('Battery check in 4 days')).toBeOnTheScreen();

  await pressButton('Log battery check');
  fireEvent.changeText(screen.getByLabelText('Voltage'), '12,55');
  await pressButton('Save');

  expect(await screen.findByText('Battery check in 30 days')).toBeOnTheScreen();
  expect(screen.getByText('Last: 12.55 V on Jun 12')).toBeOnTheScreen();
});

test('a battery check can be corrected', async () => {
  await renderApp(buildStoredGarage());

  await pressButton(/May 17/);
  fireEvent.changeText(screen.getByLabelText('Voltage'), '11.8');
  await pressButton('Save');

  expect(await screen.findByText('11.8 V · Very low')).toBeOnTheScreen();
  expect(screen.getByText('After a top-up charge')).toBeOnTheScreen();
});

test('deleting the latest check makes the next one due', async () => {
  await renderApp(buildStoredGarage());

  await pressButton(/May 17/);
  await pressButton('Delete check');
  await pressAlertButton('Delete');

  expect(await screen.findByText('Time to check the battery')).toBeOnTheScreen();
});

test('deleting a period that was started by mistake leaves no trace', async () => {
  await renderApp(buildStoredGarage());

  await pressButton(/Stored since/);
  await pressButton('Delete period');
  await pressAlertButton('Delete');

  expect(await screen.findByRole('button', { name: 'Start storage' })).toBeOnTheScreen();
  expect(screen.queryByText('Past storage')).toBeNull();
});
