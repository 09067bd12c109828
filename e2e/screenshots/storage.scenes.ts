import { buildBike, buildStorageSession } from '../../test/builders';
import { buildStoredGarage } from '../../test/reminders';
import { openSignedIn } from '../support/fixtures';
import { defineScene } from '../support/scenes';

function buildGarageWithPastPeriods() {
  const garage = buildStoredGarage();
  garage.session.endedAt = '2026-06-01T12:00:00.000Z';
  const dates = { startedAt: '2024-11-09T12:00:00.000Z', endedAt: '2025-03-22T12:00:00.000Z' };
  garage.changes.storageSessions.push(buildStorageSession({ bikeId: garage.bike.id, ...dates }));
  return garage;
}

defineScene('storage-on-road', async (page) => {
  await openSignedIn(page, buildGarageWithPastPeriods());
  await page.getByText('Past storage').waitFor();
});

defineScene('storage-past-period', async (page) => {
  await openSignedIn(page, buildGarageWithPastPeriods());
  await page.getByRole('button', { name: /3 battery checks/ }).click();
});

defineScene('storage-stored', async (page) => {
  await openSignedIn(page, buildStoredGarage());
  await page.getByRole('heading', { name: 'Battery check in 4 days' }).waitFor();
});

defineScene('storage-first-check-due', async (page) => {
  const garage = buildStoredGarage();
  garage.changes.batteryChecks = [];
  await openSignedIn(page, garage);
  await page.getByText('Time to check the battery').waitFor();
});

defineScene('storage-battery-check', async (page) => {
  await openSignedIn(page, buildStoredGarage());
  await page.getByRole('button', { name: /Apr 17/ }).click();
});

defineScene('storage-checklist', async (page) => {
  const { bike, session, changes } = buildStoredGarage();
  session.checklistState = { wash: true, stabilizeFuel: true, changeOil: true };
  await openSignedIn(page, { changes, path: `/garage/${bike.id}/checklist/storage` });
  await page.getByText('3 of 9 done').waitFor();
});

defineScene('storage-road-checklist', async (page) => {
  const { bike, changes } = buildStoredGarage();
  await openSignedIn(page, { changes, path: `/garage/${bike.id}/checklist/road` });
  await page.getByText('End storage').waitFor();
  for (const item of await page.getByRole('checkbox').all()) await item.dispatchEvent('click');
  await page.getByText('Ready to ride').waitFor();
});

defineScene('storage-checklist-not-stored', async (page) => {
  const bike = buildBike();
  await openSignedIn(page, {
    changes: { bikes: [bike] },
    path: `/garage/${bike.id}/checklist/storage`,
  });
  await page.getByText('This bike is on the road').waitFor();
});
