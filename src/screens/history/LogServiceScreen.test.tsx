import {
  buildAppointmentRequest,
  buildOdometerReading,
  buildRepairItem,
  buildShop,
} from '@test/builders';
import { buildDueBike } from '@test/logging';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { pickDate, pressButton, typeInField } from '@test/screenActions';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

async function openForm({ path, changes }, query = '', extraChanges = {}) {
  const app = await renderApp({
    path: `${path}/log?${query}`,
    changes: { ...changes, ...extraChanges },
  });
  await screen.findByRole('button', { name: 'Save service' });
  return app;
}

async function saveAndPull(account) {
  await pressButton('Save service');
  await screen.findByText('Service saved');
  return waitFor(async () => {
    const records = await account.pullRecords();
    expect(records.serviceLogs?.length).toBeGreaterThan(0);
    return records;
  });
}

const getJobRow = (name) => screen.getByRole('checkbox', { name: new RegExp(name) });

test('acceptance 4: logging an oil change at 9,700 makes it OK until 15,700', async () => {
  const dueBike = buildDueBike();
  await openForm(dueBike, `jobId=${dueBike.oil.id}`);

  await typeInField('Odometer', '9700');
  expect(await screen.findByText('Next at 15,700 mi or Jun 2027')).toBeOnTheScreen();
  await pressButton('Save service');

  await screen.findByText('Service saved');
  await pressButton(/^Engine oil/);
  expect(await screen.findByText('At 15,700 mi')).toBeOnTheScreen();
  expect(screen.getByText('OK')).toBeOnTheScreen();
});

test('acceptance 5: checking the oil suggests the air filter, unchecked', async () => {
  await openForm(buildDueBike());
  expect(screen.queryByText('Same visit')).toBeNull();

  fireEvent.press(getJobRow('Engine oil'));

  expect(await within(getJobRow('Air filter')).findByText('Same visit')).toBeOnTheScreen();
  expect(getJobRow('Air filter')).not.toBeChecked();
});

test('acceptance 10: a service logged offline reaches the server after reconnecting', async () => {
  const dueBike = buildDueBike();
  const app = await openForm(dueBike, `jobId=${dueBike.oil.id}`);
  await app.setOffline(true);

  await pressButton('Save service');
  fireEvent.press(await screen.findByRole('tab', { name: 'History' }));
  await screen.findByText('Not synced yet');
  await app.setOffline(false);

  await waitFor(() => expect(screen.queryByText('Not synced yet')).toBeNull());
  expect((await app.account.pullRecords()).serviceLogs).toMatchObject([
    { date: '2026-06-12', odometer: 9600, jobIds: [dueBike.oil.id], cost: null },
  ]);
});

test('saves once on a double tap', async () => {
  const dueBike = buildDueBike();
  const { account } = await openForm(dueBike, `jobId=${dueBike.oil.id}`);

  fireEvent.press(screen.getByRole('button', { name: 'Save service' }));

  expect((await saveAndPull(account)).serviceLogs).toHaveLength(1);
});

test('asks what was done, and keeps the typed values', async () => {
  await openForm(buildDueBike());
  await typeInField('Cost', '64.50');

  await pressButton('Save service');

  expect(await screen.findByText('Check a job, or say what was done.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('64.50');
});

test('clears the prefilled odometer for a past date, and restores it for today', async () => {
  await openForm(buildDueBike());

  await pickDate('Date', '2026-03-01');
  await waitFor(() => expect(screen.getByLabelText('Odometer')).toHaveDisplayValue(''));
  await pickDate('Date', '2026-06-12');

  await waitFor(() => expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('9600'));
});

test('saves a replacement together with a log on the new odometer', async () => {
  const dueBike = buildDueBike();
  await openForm(dueBike, `jobId=${dueBike.oil.id}`);
  await typeInField('Odometer', '120');

  await pressButton('Save service');
  await pressButton('Yes, it was replaced');
  await pressButton('Save replacement');
  fireEvent.press(await screen.findByRole('tab', { name: 'History' }));

  expect(await screen.findByText('120 mi (9,720 mi total)')).toBeOnTheScreen();
});

test('logs the engine hours of a bike without an odometer', async () => {
  const dueBike = buildDueBike({ meterType: 'hours' });
  const reading = buildOdometerReading({
    bikeId: dueBike.bike.id,
    odometer: null,
    engineHours: 40,
  });
  const { account } = await openForm(dueBike, `jobId=${dueBike.oil.id}`, {
    odometerReadings: [reading],
  });
  expect(screen.queryByLabelText('Odometer')).toBeNull();

  await typeInField('Engine hours', '42.5');

  const { serviceLogs } = await saveAndPull(account);
  expect(serviceLogs).toMatchObject([{ odometer: null, engineHours: 42.5 }]);
});

test('saves a typed place as a shop', async () => {
  const dueBike = buildDueBike();
  const { account } = await openForm(dueBike, `jobId=${dueBike.oil.id}`);

  await pressButton('Place: Optional');
  await typeInField('Shop or place', 'Hill Moto ');
  await pressButton(/Save “Hill Moto” as a shop/);

  const { shops, serviceLogs } = await saveAndPull(account);
  expect(shops).toMatchObject([{ name: 'Hill Moto' }]);
  expect(serviceLogs).toMatchObject([
    { shopId: shops[0].id, shopName: 'Hill Moto', placeText: '' },
  ]);
});

test('prefills a done repair and links it to the log', async () => {
  const dueBike = buildDueBike();
  const values = {
    status: 'done',
    actualCost: '180.5',
    currency: 'EUR',
    completedDate: '2026-06-01',
  };
  const repair = buildRepairItem({ bikeId: dueBike.bike.id, ...values });
  const { account } = await openForm(dueBike, `repairId=${repair.id}`, { repairItems: [repair] });

  const { serviceLogs, repairItems } = await saveAndPull(account);

  expect(serviceLogs).toMatchObject([
    { title: 'Fork seals', date: '2026-06-01', odometer: null, currency: 'EUR' },
  ]);
  expect(Number(serviceLogs[0].cost)).toBe(180.5);
  expect(repairItems[0].logId).toBe(serviceLogs[0].id);
});

test("prefills an appointment's shop and jobs", async () => {
  const dueBike = buildDueBike();
  const shop = buildShop();
  const values = { shopId: shop.id, jobIds: [dueBike.brakeFluid.id] };
  const appointment = buildAppointmentRequest({ bikeId: dueBike.bike.id, ...values });
  const extraChanges = { shops: [shop], appointmentRequests: [appointment] };
  const { account } = await openForm(dueBike, `appointmentId=${appointment.id}`, extraChanges);

  expect((await saveAndPull(account)).serviceLogs).toMatchObject([values]);
});

test('deletes a log after a confirmation', async () => {
  const dueBike = buildDueBike();
  const log = dueBike.buildLog();
  const { account } = await openForm(dueBike, `logId=${log.id}`, { serviceLogs: [log] });

  await pressButton('Delete service');
  await pressAlertButton('Delete');

  await waitFor(async () => {
    expect((await account.pullRecords()).deletions).toMatchObject([{ id: log.id }]);
  });
});

test("dates the log of a past appointment on the appointment's day", async () => {
  const dueBike = buildDueBike();
  const appointment = buildAppointmentRequest({
    bikeId: dueBike.bike.id,
    shopId: null,
    jobIds: [dueBike.oil.id],
    scheduledAt: new Date('2026-06-09T09:00').toISOString(),
  });
  const { account } = await openForm(dueBike, `appointmentId=${appointment.id}`, {
    appointmentRequests: [appointment],
  });

  expect((await saveAndPull(account)).serviceLogs).toMatchObject([{ date: '2026-06-09' }]);
});

test('says what a past log without an odometer leaves unchanged', async () => {
  await openForm(buildDueBike());

  await pickDate('Date', '2026-03-01');

  expect(await screen.findByText(/distance limits don't restart/)).toBeOnTheScreen();
});

test("keeps another device's edit of a field that the rider did not touch", async () => {
  const dueBike = buildDueBike();
  const log = dueBike.buildLog({ cost: '10' });
  const { account } = await openForm(dueBike, `logId=${log.id}`, { serviceLogs: [log] });
  await typeInField('Notes', 'Balanced');
  const updatedAt = new Date().toISOString();
  await account.pushChanges({ serviceLogs: [{ ...log, cost: '421', updatedAt }] });
  await screen.findByDisplayValue('421');

  await pressButton('Save service');

  await waitFor(async () => {
    expect((await account.pullRecords()).serviceLogs).toMatchObject([
      { notes: 'Balanced', cost: '421' },
    ]);
  });
});

test('prefills the reading that another device adds while the form is open', async () => {
  const dueBike = buildDueBike();
  const { account } = await openForm(dueBike);
  const reading = buildOdometerReading({
    bikeId: dueBike.bike.id,
    date: '2026-06-11',
    odometer: 9800,
  });

  await account.pushChanges({ odometerReadings: [reading] });

  await waitFor(() => expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('9800'));
});

test('edits the log of a repair that has one, instead of adding a second', async () => {
  const dueBike = buildDueBike();
  const log = dueBike.buildLog();
  const repair = buildRepairItem({ bikeId: dueBike.bike.id, status: 'done', logId: log.id });

  await openForm(dueBike, `repairId=${repair.id}`, { serviceLogs: [log], repairItems: [repair] });

  expect(screen.getByText('Edit service')).toBeOnTheScreen();
});
