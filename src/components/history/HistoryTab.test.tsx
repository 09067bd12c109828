import { buildDueBike, buildServicedBike } from '@test/logging';
import { renderApp } from '@test/renderApp';
import { pressButton, typeInField } from '@test/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';

function openHistory({ path, changes } = buildServicedBike()) {
  return renderApp({ path: `${path}?tab=history`, changes });
}

test('offers logging and import while the history is empty', async () => {
  await openHistory(buildDueBike());

  expect(await screen.findByText('No services yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import history' })).toBeOnTheScreen();
});

test('shows the cost per mile', async () => {
  await openHistory();

  // $817.30 over the 7,800 mi since the first record.
  expect(await screen.findByText('$0.10')).toBeOnTheScreen();
});

test('searches regardless of case and accents', async () => {
  await openHistory();

  await typeInField('Search history', 'CAFE');

  expect(await screen.findByText('1 service · $89.00')).toBeOnTheScreen();
  expect(screen.queryByText('Front brake pads')).toBeNull();
});

test('filters by job', async () => {
  await openHistory();

  await pressButton('Filter by job');
  fireEvent.press(screen.getByRole('radio', { name: /Air filter/ }));

  expect(await screen.findByText('1 service · $164.50')).toBeOnTheScreen();
});

test('returns to all services from a search without results', async () => {
  await openHistory();
  await typeInField('Search history', 'turbo');

  await pressButton('Show all services');

  expect(await screen.findByText('Front brake pads')).toBeOnTheScreen();
});
