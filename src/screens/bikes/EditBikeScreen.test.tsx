import { createAccount } from '@test/accounts';
import { buildBike, buildJob, buildOdometerReading, buildServiceLog } from '@test/builders';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { pressButton, pressRadio } from '@test/screenActions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

async function openEditBike({ bikeOverrides = {}, jobOverrides = {}, isShared = false } = {}) {
  const bike = buildBike({ nickname: 'Daily', ...bikeOverrides });
  const bikeId = bike.id;
  const account = await createAccount({
    bikes: [bike],
    jobs: [buildJob({ bikeId, ...jobOverrides })],
    odometerReadings: [buildOdometerReading({ bikeId })],
    serviceLogs: [buildServiceLog({ bikeId })],
  });
  if (isShared) {
    await account.client.post(`/bikes/${bikeId}/links`, { id: randomUUID(), hideCosts: true });
  }
  const app = await renderApp({ account, path: `/garage/${bikeId}` });
  await pressButton('Edit bike');
  await screen.findByText('Save changes');
  return app;
}

function waitForRecords({ account }, expected) {
  return waitFor(async () => expect(await account.pullRecords()).toMatchObject(expected));
}

test('acceptance 12: switching to kilometers shows 6,000 mi as 9,656 km', async () => {
  const app = await openEditBike();
  await pressRadio('Kilometers');

  await pressButton('Save changes');

  await pressButton(/^Edit schedule/);
  expect(await screen.findByText('Every 9,656 km or 12 months')).toBeOnTheScreen();
  await waitForRecords(app, {
    bikes: [{ unit: 'mi', displayUnit: 'km' }],
    jobs: [{ distanceInterval: 6000 }],
  });
});

test("relabeling keeps the readings and gives a job its schedule's figure in the new unit", async () => {
  const app = await openEditBike({ jobOverrides: { key: 'engine_oil', distanceInterval: 3000 } });
  await pressRadio('Kilometers');
  await pressRadio(/4,000 mi becomes 4,000 km/);

  await pressButton('Save changes');

  await waitForRecords(app, {
    bikes: [{ unit: 'km', displayUnit: 'km' }],
    jobs: [{ distanceInterval: 5000 }],
    odometerReadings: [{ odometer: 4000 }],
  });
});

test("saving keeps another device's edit of a field that the rider did not touch", async () => {
  const app = await openEditBike();
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Commuter');
  const [bike] = (await app.account.pullRecords()).bikes;
  const updatedAt = new Date().toISOString();
  await app.account.pushChanges({ bikes: [{ ...bike, year: 2022, updatedAt }] });
  await screen.findByDisplayValue('2022');

  await pressButton('Save changes');

  await waitForRecords(app, { bikes: [{ nickname: 'Commuter', year: 2022 }] });
});

test('adding an hour meter records its first reading', async () => {
  const app = await openEditBike();
  await pressRadio('Both');
  fireEvent.changeText(screen.getByLabelText('Engine hours'), '31.5');

  await pressButton('Save changes');

  await waitForRecords(app, {
    bikes: [{ meterType: 'both' }],
    odometerReadings: [{ odometer: 4000 }, { odometer: null, engineHours: 31.5 }],
  });
});

test('the first odometer of an hour-only bike is stored in the chosen unit', async () => {
  const bike = buildBike({ meterType: 'hours', unit: 'mi' });
  const app = await renderApp({ changes: { bikes: [bike] }, path: `/garage/${bike.id}/edit` });
  await pressRadio('Odometer');
  await pressRadio('Kilometers');
  fireEvent.changeText(screen.getByLabelText('Odometer'), '1200');

  await pressButton('Save changes');

  await waitForRecords(app, { bikes: [{ unit: 'km' }], odometerReadings: [{ odometer: 1200 }] });
});

test.each([
  ['Archive, stop sharing', false],
  ['Archive, keep sharing', true],
])('"%s" archives the bike and leaves its link with active %s', async (answer, active) => {
  const app = await openEditBike({ isShared: true });
  await pressButton(/^Archive bike/);

  await pressAlertButton(answer);

  await waitForRecords(app, { bikes: [{ archived: true }], shareLinks: [{ active }] });
});

test('offline, a bike whose links cannot be turned off is not archived', async () => {
  const app = await openEditBike({ isShared: true });
  await app.setOffline(true);
  await pressButton(/^Archive bike/);

  await pressAlertButton('Archive, stop sharing');

  expect(await screen.findByText("It's still shared, so it wasn't archived.")).toBeOnTheScreen();
  expect(screen.getByText('Archive bike')).toBeOnTheScreen();
});

test('restores an archived bike', async () => {
  const app = await openEditBike({ bikeOverrides: { archived: true } });

  await pressButton(/^Restore bike/);

  await waitForRecords(app, { bikes: [{ archived: false }] });
});

test('deletes a bike after a confirmation that names what goes', async () => {
  await openEditBike({ isShared: true });
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Unsaved');
  await pressButton(/^Delete bike/);

  const { message } = await pressAlertButton('Delete');

  expect(message).toContain('• 1 logged service\n• 1 shared link');
  expect(await screen.findByText('Add your first bike')).toBeOnTheScreen();
});
