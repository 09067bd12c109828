import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBike } from '@test/builders';
import { notificationCenter, resetNotificationCenter } from '@test/mocks/expoNotifications';
import { pullPreferences } from '@test/reminders';
import { renderApp } from '@test/renderApp';

const path = '/settings/reminders';

afterEach(resetNotificationCenter);

test('a typed frequency is saved to the account', async () => {
  const { account } = await renderApp({ path });

  fireEvent.press(await screen.findByText('Every 14 days on the road'));
  fireEvent.changeText(screen.getByLabelText('Ask me every'), '21');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Every 21 days on the road')).toBeOnTheScreen();
  await waitFor(async () => expect((await pullPreferences(account)).odoCheckDays).toBe(21));
});

test('a threshold out of range shows an error and keeps the text', async () => {
  await renderApp({ path });

  fireEvent.press(await screen.findByText('30 days ahead'));
  fireEvent.changeText(screen.getByLabelText('Days ahead'), '400');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a number from 1 to 365.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days ahead')).toHaveDisplayValue('400');
});

test('a denied permission suggests email', async () => {
  notificationCenter.dialogAnswer = 'denied';
  await renderApp({ path });
  fireEvent(await screen.findByLabelText('Email'), 'valueChange', false);

  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', true);
  fireEvent.press(await screen.findByRole('button', { name: 'Use email' }));

  expect(await screen.findByText('Your reminders will come by email instead.')).toBeOnTheScreen();
});

test('a rider who tracks only hours sees no distance setting', async () => {
  await renderApp({ path, changes: { bikes: [buildBike({ meterType: 'hours' })] } });

  expect(await screen.findByText(/last fifth of its interval/)).toBeOnTheScreen();
  expect(screen.queryByText(/distance|odometer/i)).toBeNull();
});
