import { buildBike, buildOdometerReading } from '@test/builders';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

/** The server rejects work that a device with a wrong date places in the future. */
async function openSyncWithRejectedRepair() {
  const bike = buildBike();
  const changes = { bikes: [bike], odometerReadings: [buildOdometerReading({ bikeId: bike.id })] };
  await renderApp({ changes, path: `/garage/${bike.id}/repair?status=done`, today: '2099-01-01' });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Fork seals');
  fireEvent.press(screen.getByText('Save'));
  await pressAlertButton('Not now');
  fireEvent.press(await screen.findByText('1 change needs your attention'));
  await screen.findByText('Repair or upgrade · Fork seals');
}

test('names the field of a rejected change', async () => {
  await openSyncWithRejectedRepair();

  expect(screen.getByText(/Check the completed date/)).toBeOnTheScreen();
});

test('syncs a rejected change once it is fixed', async () => {
  await openSyncWithRejectedRepair();

  fireEvent.press(screen.getByText('Fix'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Planned' }));
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('discards a rejected change after a confirmation', async () => {
  await openSyncWithRejectedRepair();

  fireEvent.press(screen.getByText('Discard'));
  await pressAlertButton('Discard');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
