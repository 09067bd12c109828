import { buildOdometerReading } from '@test/builders';
import { buildDueBike } from '@test/logging';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { pickDate, pressButton, typeInField } from '@test/screenActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

function openReadings({ path, changes } = buildDueBike()) {
  return renderApp({ path: `${path}/readings`, changes });
}

test('corrects a reading and the job baselines that were taken from it', async () => {
  const { account } = await openReadings();

  await pressButton(/^4,000 mi, Jan 10, 2026/);
  await typeInField('Odometer', '4500');
  await pressButton('Save');

  await waitFor(async () => {
    const { jobs } = await account.pullRecords();
    expect(new Set(jobs.map((job) => job.baselineOdometer))).toEqual(new Set([4500]));
  });
});

test('deletes a reading', async () => {
  await openReadings();

  await pressButton(/^9,600 mi, May 28, 2026/);
  await pressButton('Delete reading');
  await pressAlertButton('Delete');

  await screen.findByText('Reading deleted');
  expect(screen.queryByRole('button', { name: /^9,600 mi, May 28/ })).toBeNull();
});

test('adds a lower reading for a past date without a question', async () => {
  await openReadings();

  await pressButton('Add a reading');
  await pickDate('Date', '2026-03-01');
  await typeInField('Odometer', '6000');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^6,000 mi, Mar 1, 2026/ })).toBeOnTheScreen();
});

test('adds a past replacement, from the last reading before its date', async () => {
  const dueBike = buildDueBike();
  const reading = buildOdometerReading({
    bikeId: dueBike.bike.id,
    date: '2026-06-05',
    odometer: 50,
  });
  dueBike.changes.odometerReadings.push(reading);
  await openReadings(dueBike);

  await pressButton(/Replaced the odometer/);
  await pickDate('Replaced on', '2026-06-01');
  await pressButton('Save replacement');

  expect(await screen.findByText('50 mi (9,650 mi total)')).toBeOnTheScreen();
});

test("asks before Android's back button discards a changed replacement", async () => {
  await openReadings();
  await pressButton(/Replaced the odometer/);
  await typeInField('New odometer started at', '12');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await pressAlertButton('Keep editing');

  expect(screen.getByLabelText('New odometer started at')).toHaveDisplayValue('12');
});

test('closes the sheet of a reading that another device deletes', async () => {
  const dueBike = buildDueBike();
  const { account } = await openReadings(dueBike);
  await pressButton(/^9,600 mi, May 28, 2026/);
  await screen.findByText('Edit reading');
  const updatedAt = new Date().toISOString();

  await account.pushChanges({
    deletions: [{ entity: 'odometerReadings', id: dueBike.lastReading.id, updatedAt }],
  });

  await waitFor(() => expect(screen.queryByText('Edit reading')).toBeNull());
});
