import {
  buildBikeChanges,
  buildDailyBike,
  buildDueSoonByDistanceBike,
  buildOverdueByTimeBike,
  buildTwoMeterBike,
} from '@test/garages';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function openBike(changes) {
  const app = await renderApp({ changes });
  const name = new RegExp(`^${changes.bikes[0].nickname}`);
  fireEvent.press(await screen.findByRole('button', { name }));
  await screen.findByRole('tab', { name: 'Due' });
  return app;
}

test('acceptance 2: a job last done 13 months ago is overdue without any riding', async () => {
  await openBike(buildOverdueByTimeBike());

  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  expect(screen.getByTestId('job-overdue')).toHaveTextContent(/Engine oil31 days overdue/);
});

test('acceptance 3: a job due at 10,000 mi is due soon at 9,600 mi', async () => {
  await openBike(buildDueSoonByDistanceBike());

  expect(screen.getByRole('heading', { name: 'Due soon' })).toBeOnTheScreen();
  expect(screen.getByTestId('job-due_soon')).toHaveTextContent(/Engine oilin 400 mi \/ 7 months/);
});

test('a bike with both meters shows an hour job and a distance job', async () => {
  await openBike(buildTwoMeterBike());

  expect(screen.getByTestId('job-overdue')).toHaveTextContent(/Engine oil1 h overdue/);
  expect(screen.getByTestId('job-due_soon')).toHaveTextContent(/Tiresin 400 km/);
});

test('forecasts the date of a job whose distance limit comes first', async () => {
  await openBike(buildDailyBike());

  expect(screen.getByRole('button', { name: /^Air filter/ })).toHaveTextContent(/around Jun 17/);
});

test('renders only the first rows of a very long schedule', async () => {
  await openBike(buildBikeChanges({ jobs: Array.from({ length: 200 }, () => ({})) }));

  expect(screen.getAllByTestId('job-ok').length).toBeLessThan(50);
});

test('a swipe selects the next tab', async () => {
  await openBike(buildDailyBike());

  fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position: 1 } });

  expect(await screen.findByRole('tab', { name: 'History', selected: true })).toBeOnTheScreen();
});

test('restores an archived bike', async () => {
  const { account } = await openBike(buildBikeChanges({ bike: { archived: true } }));

  fireEvent.press(screen.getByRole('button', { name: 'Restore' }));

  await waitFor(async () => expect((await account.pullRecords()).bikes[0].archived).toBe(false));
});

test('says so when another device deletes the bike', async () => {
  const changes = buildDailyBike();
  const { account } = await openBike(changes);

  const updatedAt = new Date().toISOString();
  await account.pushChanges({
    deletions: [{ entity: 'bikes', id: changes.bikes[0].id, updatedAt }],
  });

  expect(await screen.findByText("This isn't here anymore")).toBeOnTheScreen();
});
