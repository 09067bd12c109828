import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildBike } from '@test/builders';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function openSettings(changes = {}) {
  const app = await renderApp({ path: '/settings', changes });
  await screen.findByText('Everything is synced');
  return app;
}

test('syncs the default unit to the account', async () => {
  const { account } = await openSettings();

  fireEvent.press(screen.getByRole('radio', { name: 'Kilometers' }));

  await waitFor(async () => {
    expect((await account.pullRecords()).reminderPrefs[0].unitDefault).toBe('km');
  });
});

test('changes the default currency', async () => {
  await openSettings();

  fireEvent.press(screen.getByLabelText('Currency: USD'));
  fireEvent.press(screen.getByRole('radio', { name: 'EUR' }));

  expect(await screen.findByLabelText('Currency: EUR')).toBeOnTheScreen();
});

test('keeps the theme after a restart', async () => {
  const app = await openSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await screen.findByRole('radio', { name: 'Dark', checked: true });

  app.restart();

  expect(await screen.findByRole('radio', { name: 'Dark', checked: true })).toBeOnTheScreen();
});

test('removes the account from the device at sign-out', async () => {
  const { account } = await openSettings({ bikes: [buildBike()] });

  fireEvent.press(screen.getByText('Sign out'));
  await pressAlertButton('Sign out');

  await screen.findByText('Email me a code');
  await waitFor(async () => {
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.includes(account.session.user.id))).toEqual([]);
  });
});

test('warns about unsynced changes before sign-out', async () => {
  const app = await openSettings();
  await app.setOffline(true);
  fireEvent.press(screen.getByRole('radio', { name: 'Kilometers' }));
  await screen.findAllByText('Offline · 1 change waiting to sync');

  fireEvent.press(screen.getByText('Sign out'));
  const { title } = await pressAlertButton('Cancel');

  expect(title).toBe("1 change hasn't synced");
});

test('deletes the account after a confirmation', async () => {
  const { account } = await openSettings();

  fireEvent.press(screen.getByText('Delete account'));
  await pressAlertButton('Delete everything');

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  await expect(account.client.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('keeps the account when deletion is tried offline', async () => {
  const app = await openSettings();
  await app.setOffline(true);

  fireEvent.press(screen.getByText('Delete account'));
  await pressAlertButton('Delete everything');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText(app.account.email)).toBeOnTheScreen();
});
