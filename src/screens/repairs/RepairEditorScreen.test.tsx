import { buildBike, buildOdometerReading, buildRepairItem } from '@test/builders';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { pickDate } from '@test/screenActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';

async function openRepairs(...overrides) {
  const bike = buildBike();
  const changes = {
    bikes: [bike],
    odometerReadings: [buildOdometerReading({ bikeId: bike.id })],
    repairItems: overrides.map((values) =>
      buildRepairItem({ bikeId: bike.id, title: 'Fork seals', status: 'planned', ...values }),
    ),
  };
  return renderApp({ changes, path: `/garage/${bike.id}?tab=repairs` });
}

async function startRepairWithLink(url) {
  fireEvent.press(await screen.findByText('Add repair or upgrade'));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Heated grips');
  fireEvent.press(screen.getByText('Add a product link'));
  fireEvent.changeText(await screen.findByLabelText('Product link 1'), url);
}

test('adds an item and totals its estimate', async () => {
  await openRepairs();
  await startRepairWithLink('parts.example/grips');
  fireEvent.changeText(screen.getByLabelText('Estimate'), '89.90');

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Open estimates')).toBeOnTheScreen();
  expect(screen.getByText('$89.90')).toBeOnTheScreen();
});

test('refuses a link that is not http(s)', async () => {
  await openRepairs();
  await startRepairWithLink('javascript:alert(1)');

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/Enter a web address/)).toBeOnTheScreen();
});

test('opens a product link outside the app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openRepairs({ links: ['https://parts.example/seals'] });

  fireEvent.press(await screen.findByText('parts.example'));

  expect(openUrl).toHaveBeenCalledWith('https://parts.example/seals');
});

test('logs a done item as a service that carries its cost', async () => {
  const { account } = await openRepairs({});
  fireEvent.press(await screen.findByLabelText('Mark Fork seals done'));
  fireEvent.changeText(await screen.findByLabelText('Actual cost'), '240');
  fireEvent.press(screen.getByText('Save'));

  await pressAlertButton('Log service');
  fireEvent.press(await screen.findByText('Save service'));

  await waitFor(async () => {
    const { serviceLogs, repairItems } = await account.pullRecords();
    expect(serviceLogs).toMatchObject([
      { id: repairItems[0].logId, title: 'Fork seals', cost: '240' },
    ]);
  });
});

test('asks before it discards a changed form', async () => {
  await openRepairs();
  await startRepairWithLink('');

  fireEvent.press(screen.getByLabelText('Close'));
  await pressAlertButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Heated grips');
});

test('deletes an item after a confirmation', async () => {
  await openRepairs({});
  fireEvent.press(await screen.findByText('Fork seals'));

  fireEvent.press(await screen.findByText('Delete item'));
  await pressAlertButton('Delete');

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});

test('logs an item that was done earlier', async () => {
  await openRepairs({ status: 'done', completedDate: '2026-04-02' });
  fireEvent.press(await screen.findByText('Fork seals'));

  fireEvent.press(await screen.findByText('Add to service history'));

  expect(await screen.findByLabelText('Work done')).toHaveDisplayValue('Fork seals');
});

test('ignores the hidden completion date of an item that is not done', async () => {
  const { account } = await openRepairs({});
  fireEvent.press(await screen.findByLabelText('Mark Fork seals done'));
  await pickDate('Done on', '2026-07-01');
  fireEvent.press(screen.getByRole('radio', { name: 'Estimated' }));

  fireEvent.press(screen.getByText('Save'));

  await waitFor(async () => {
    expect((await account.pullRecords()).repairItems).toMatchObject([
      { status: 'estimated', completedDate: null },
    ]);
  });
});

test('asks once on a double tap of Delete', async () => {
  await openRepairs({});
  fireEvent.press(await screen.findByText('Fork seals'));
  const button = await screen.findByText('Delete item');

  fireEvent.press(button);
  fireEvent.press(button);

  expect(Alert.alert).toHaveBeenCalledTimes(1);
});
