import { buildStorageSession } from '@test/builders';
import { buildDueBike } from '@test/logging';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { pressButton, typeInField } from '@test/screenActions';
import { screen, waitFor } from '@testing-library/react-native';

async function submitOdometer(text, { path, changes } = buildDueBike()) {
  const { account } = await renderApp({ path: `${path}/odometer`, changes });
  await typeInField('Odometer', text);
  await pressButton('Save');
  return account;
}

async function expectReadings(account, expected) {
  await screen.findByText('Odometer updated');
  await waitFor(async () => {
    const { odometerReadings } = await account.pullRecords();
    const actual = odometerReadings.map(({ odometer }) => odometer);
    expect(actual.sort((first, second) => first - second)).toEqual(expected);
  });
}

test('acceptance 6: a lower value asks about a replacement and is not saved', async () => {
  await submitOdometer('120');

  expect(await screen.findByText('Odometer replaced?')).toBeOnTheScreen();
  await pressButton('Cancel');

  expect(await screen.findByLabelText('Odometer')).toHaveDisplayValue('120');
  expect(screen.getByText('Last reading: 9,600 mi on May 28, 2026')).toBeOnTheScreen();
});

test('records a replacement with the last reading and 0 as its defaults', async () => {
  const account = await submitOdometer('120');

  await pressButton('Yes, it was replaced');
  expect(await screen.findByText('9,720 mi')).toBeOnTheScreen();
  await pressButton('Save replacement');

  await expectReadings(account, [0, 120, 4000, 9600]);
});

test('refuses a final value below the last reading', async () => {
  await submitOdometer('120');
  await pressButton('Yes, it was replaced');

  await typeInField('Old odometer ended at', '9000');
  await pressButton('Save replacement');

  expect(await screen.findByText('It already showed 9,600 mi by then.')).toBeOnTheScreen();
});

test('saves the value once every higher reading is corrected or deleted', async () => {
  const account = await submitOdometer('960');
  await pressButton('No, the last reading was wrong');

  await pressButton('Delete 9,600 mi');
  await pressAlertButton('Delete');
  await pressButton('Fix 4,000 mi');
  await typeInField('Correct reading', '400');
  await pressButton('Save correction');

  await expectReadings(account, [400, 960]);
});

test('saves a jump of more than 5,000 after a confirmation', async () => {
  const account = await submitOdometer('14601');

  await pressButton("Yes, that's right");

  await expectReadings(account, [4000, 9600, 14_601]);
});

test('ends storage when a higher value means that the bike is back on the road', async () => {
  const dueBike = buildDueBike();
  const storageSessions = [buildStorageSession({ bikeId: dueBike.bike.id })];
  const account = await submitOdometer('9650', {
    ...dueBike,
    changes: { ...dueBike.changes, storageSessions },
  });

  await pressButton('Yes, back on the road');

  await expectReadings(account, [4000, 9600, 9650]);
  expect((await account.pullRecords()).storageSessions[0].endedAt).toMatch(/^2026-06-1/);
});
