import { randomUUID } from 'node:crypto';

import { buildBike, buildJob, buildOdometerReading, buildServiceLog } from '../../test/builders';
import { fillBikeForm, openReview } from '../support/bikeForm';
import { openSignedIn } from '../support/fixtures';
import { defineScene } from '../support/scenes';

const MT_07 = { make: 'yamaha', model: 'mt07', year: '2021', odometer: '9000' };

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

async function openAddBike(page) {
  const catalogResponse = page.waitForResponse('**/schedules');
  await openSignedIn(page, { path: '/add-bike' });
  await (await catalogResponse).finished();
  await page.getByRole('textbox', { name: 'Make' }).waitFor();
}

function defineReviewScene(name, bike, interact = async (_page) => {}) {
  defineScene(name, async (page) => {
    await openAddBike(page);
    await openReview(page, bike);
    await interact(page);
  });
}

function buildGarage() {
  const bike = buildBike({ nickname: 'Daily', purchaseDate: '2024-04-20' });
  const bikeId = bike.id;
  const jobs = [
    { key: 'engine_oil', name: 'Engine oil', distanceInterval: 3000 },
    { key: 'chain_lube', name: 'Clean and lube chain', distanceInterval: 500, monthInterval: null },
    {
      key: 'brake_fluid',
      name: 'Brake fluid',
      distanceInterval: null,
      monthInterval: 24,
      isLastDoneUnknown: true,
    },
    { key: 'fork_oil', name: 'Fork oil', distanceInterval: 12000, monthInterval: 48 },
    { key: 'battery_inspect', name: 'Battery check', distanceInterval: null, active: false },
    { name: 'Wash, wax and treat every exposed fastener before the winter', custom: true },
  ].map((job, index) => buildJob({ bikeId, createdAt: `2026-01-10T12:00:0${index}.000Z`, ...job }));
  return {
    bikes: [bike],
    jobs,
    odometerReadings: [buildOdometerReading({ bikeId, odometer: 9600, date: '2026-06-01' })],
    serviceLogs: [buildServiceLog({ bikeId, jobIds: [jobs[0].id], odometer: 8200 })],
  };
}

function defineBikeScene(name, route, interact) {
  defineScene(name, async (page) => {
    const changes = buildGarage();
    const bikeId = changes.bikes[0].id;
    const account = await openSignedIn(page, { changes, path: `/garage/${bikeId}/${route}` });
    await interact(page, account, bikeId);
  });
}

defineScene('add-bike', openAddBike);

defineScene('add-bike-suggestions', async (page) => {
  await openAddBike(page);
  await pressButton(page, 'Honda');
  await page.getByRole('button', { name: 'CB650R' }).waitFor();
});

defineScene('add-bike-details', async (page) => {
  await openAddBike(page);
  await fillBikeForm(page, MT_07);
  await pressButton(page, 'More details');
});

defineScene('add-bike-errors', async (page) => {
  await openAddBike(page);
  await fillBikeForm(page, { make: 'KTM', model: '', year: '21' });
  await pressButton(page, 'Review schedule');
  await page.getByText('Enter the model.').waitFor();
});

defineReviewScene('review-manual', MT_07);
defineReviewScene('review-general', {
  make: 'Ducati',
  model: 'Monster',
  year: '2027',
  odometer: '0',
});
defineReviewScene('review-other-year', { ...MT_07, year: '2018' });
defineReviewScene('review-market', {
  make: 'Suzuki',
  model: 'SV650',
  year: '2022',
  odometer: '50',
});
defineReviewScene('review-hours', {
  make: 'Kawasaki',
  model: 'KX450',
  year: '2024',
  engineHours: '12.5',
});

defineReviewScene(
  'review-family-charts',
  { make: 'Harley-Davidson', model: 'Fat Boy', year: '2023', odometer: '3000' },
  (page) => pressButton(page, 'family charts'),
);

defineReviewScene('review-job', MT_07, async (page) => {
  await pressButton(page, /^Brake check/);
  await page.getByRole('radio', { name: 'I know when' }).click();
});

defineReviewScene('review-last-done', MT_07, async (page) => {
  await pressButton(page, 'Set last done');
  await page.getByRole('checkbox', { name: 'Engine oil' }).click();
});

defineScene('review-without-catalog', async (page) => {
  await page.route('**/schedules', (route) => route.abort());
  await openSignedIn(page, { path: '/add-bike' });
  await openReview(page, MT_07);
});

defineBikeScene('edit-bike', 'edit', (page) => page.getByText('Save changes').waitFor());

defineBikeScene('edit-bike-unit', 'edit', async (page) => {
  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await page.getByText('Meters', { exact: true }).scrollIntoViewIfNeeded();
});

defineBikeScene('edit-bike-meters', 'edit', async (page) => {
  await page.getByRole('radio', { name: 'Hour meter' }).click();
  await page.getByText('Delete bike').scrollIntoViewIfNeeded();
});

defineBikeScene('edit-bike-archive', 'edit', async (page, account, bikeId) => {
  await account.client.post(`/bikes/${bikeId}/links`, { id: randomUUID(), hideCosts: true });
  const pullResponse = page.waitForResponse('**/sync?*');
  await page.reload();
  await (await pullResponse).finished();
  await pressButton(page, 'Archive bike');
  await page.getByText('Archive, stop sharing').waitFor();
});

defineBikeScene('edit-bike-delete', 'edit', (page) => pressButton(page, 'Delete bike'));
defineBikeScene('schedule', 'schedule', (page) => page.getByText('5 jobs').waitFor());

defineBikeScene('schedule-reset', 'reset-schedule', (page) =>
  page.getByText('2021 · United States').waitFor(),
);

defineScene('schedule-empty', async (page) => {
  const bike = buildBike();
  await openSignedIn(page, { changes: { bikes: [bike] }, path: `/garage/${bike.id}/schedule` });
  await page.getByText('No jobs yet').waitFor();
});
