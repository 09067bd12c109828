import { buildBikeChanges, buildDailyBike, buildStoredBike, mergeChanges } from '@test/garages';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

test('offers the first bike only after the first sync', async () => {
  await renderApp();

  await screen.findByText('Getting your bikes');
  expect(screen.queryByText('No bikes yet')).toBeNull();
  expect(await screen.findByRole('button', { name: 'Add your first bike' })).toBeOnTheScreen();
});

test('loads the garage once the connection returns after a failed first sync', async () => {
  const app = await renderApp({ changes: buildDailyBike() });
  await app.setOffline(true);
  await screen.findByRole('button', { name: 'Try again' });

  await app.setOffline(false);

  expect(await screen.findByText('2021 Yamaha MT-07')).toBeOnTheScreen();
});

test('reports a pull to refresh that cannot reach the server', async () => {
  const app = await renderApp({ changes: buildDailyBike() });
  await screen.findByText('2021 Yamaha MT-07');
  await app.setOffline(true);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('leaves an archived bike out of the counts', async () => {
  const archivedBike = buildDailyBike({ nickname: 'Sold', archived: true });
  await renderApp({ changes: mergeChanges(buildDailyBike(), archivedBike) });

  expect(await screen.findByText('2 jobs overdue, 3 due soon')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Sold/ })).toBeOnTheScreen();
});

test('asks for the odometer 14 days after the last reading', async () => {
  await renderApp({ changes: buildDailyBike() });

  expect(await screen.findByText('Been riding Daily?')).toBeOnTheScreen();
  expect(screen.getByText('Last reading 15 days ago')).toBeOnTheScreen();
});

test('does not invite a ride while every bike is in storage', async () => {
  await renderApp({ changes: buildStoredBike() });

  expect(await screen.findByText('Resting in storage. No jobs due.')).toBeOnTheScreen();
});

test('shows the battery check instead of the odometer check-in for a stored bike', async () => {
  await renderApp({ changes: buildStoredBike() });

  expect(await screen.findByText('Battery check in 4 days')).toBeOnTheScreen();
  expect(screen.queryByText(/Been riding/)).toBeNull();
});

test('refreshes the statuses when the app returns to the foreground on a later date', async () => {
  // The mock still holds the listeners of the apps that earlier tests unmounted.
  jest.mocked(AppState.addEventListener).mockClear();
  let currentTime = new Date('2026-06-12T12:00:00');
  await renderApp({
    changes: buildBikeChanges({ jobs: [{ lastDoneDate: '2025-06-13' }] }),
    services: { getCurrentTime: () => currentTime },
  });
  await screen.findByText('1 job due soon');

  currentTime = new Date('2026-06-13T08:00:00');
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      listener('active');
    }
  });

  expect(screen.getByText('1 job overdue')).toBeOnTheScreen();
});
