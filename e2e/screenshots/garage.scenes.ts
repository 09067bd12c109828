import {
  buildBikeChanges,
  buildDailyBike,
  buildStoredBike,
  buildTwoMeterBike,
  mergeChanges,
} from '../../test/garages';
import { getVisibleText, openSignedIn, waitForAllScreens } from '../support/fixtures';
import { defineScene } from '../support/scenes';

const LONG_NAME = 'The long-suffering commuter that has seen all of the weather';

function buildLongNameBike() {
  return buildBikeChanges({
    bike: { nickname: LONG_NAME, make: 'Harley-Davidson', model: 'Electra Glide Ultra Classic' },
    jobs: [{ name: 'Inspect and lubricate the steering head bearings and fork lock' }],
    readings: [
      { odometer: 20_000 },
      { date: '2026-03-01', odometer: 100_000, odometerOffset: 88_000 },
      { date: '2026-06-11', odometer: 128_450 },
    ],
  });
}

async function openBike(page, changes, text, subpath = '') {
  await openSignedIn(page, { changes, path: `/garage/${changes.bikes[0].id}${subpath}` });
  await getVisibleText(page, text).waitFor();
}

async function openJob(page, changes, jobIndex) {
  await openBike(page, changes, 'Last done', `/jobs/${changes.jobs[jobIndex].id}`);
}

defineScene('garage', async (page) => {
  const archivedBike = buildBikeChanges({ bike: { nickname: 'First love', archived: true } });
  const bikes = [buildDailyBike(), buildStoredBike(), buildTwoMeterBike(), archivedBike];
  await openSignedIn(page, { changes: mergeChanges(...bikes) });
  await page.getByText('In storage').waitFor();
});

defineScene('garage-one-bike-offline', async (page) => {
  await openSignedIn(page, { changes: buildDailyBike() });
  await waitForAllScreens(page);
  await page.context().setOffline(true);
  await page.getByText(/^Offline/).waitFor();
});

defineScene('garage-long-name', async (page) => {
  const archivedBike = buildBikeChanges({ bike: { nickname: 'First love', archived: true } });
  await openSignedIn(page, { changes: mergeChanges(buildLongNameBike(), archivedBike) });
  await page.getByText(LONG_NAME).waitFor();
});

defineScene('garage-only-archived', async (page) => {
  await openSignedIn(page, { changes: buildDailyBike({ archived: true }) });
  await page.getByText('No bikes on the road').waitFor();
});

defineScene('garage-empty', async (page) => {
  await openSignedIn(page);
  await page.getByText('Add your first bike').waitFor();
});

defineScene('garage-loading', async (page) => {
  await page.route('**/sync*', () => undefined);
  await openSignedIn(page);
  await page.getByText('Getting your bikes').waitFor();
});

defineScene('garage-first-sync-failed', async (page) => {
  await page.route('**/sync*', (route) => route.fulfill({ status: 500 }));
  await openSignedIn(page);
  await page.getByText('Try again').waitFor();
});

defineScene('bike-due', (page) => openBike(page, buildDailyBike(), 'All good'));

defineScene('bike-due-end', async (page) => {
  await openBike(page, buildDailyBike(), 'All good');
  await page.getByText('All good').hover();
  await page.mouse.wheel(0, 2000);
  await page.getByText('Edit schedule').scrollIntoViewIfNeeded();
});

defineScene('bike-unsynced', async (page) => {
  await openBike(page, buildDailyBike(), 'All good');
  await waitForAllScreens(page);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Log Brake fluid' }).click();
  await page.getByRole('button', { name: 'Save service' }).click();
  await getVisibleText(page, /^Offline/).waitFor();
});

defineScene('bike-hours-only', (page) => {
  const changes = buildBikeChanges({
    bike: { nickname: '', make: 'Kawasaki', model: 'KX450', meterType: 'hours' },
    jobs: [{ hourInterval: 15, baselineEngineHours: 40 }],
    readings: [{ odometer: null, engineHours: 52.5 }],
  });
  return openBike(page, changes, 'Due soon');
});

defineScene('bike-two-meters', (page) => openBike(page, buildTwoMeterBike(), 'Tires'));

defineScene('bike-long-name', (page) => openBike(page, buildLongNameBike(), 'Overdue'));

defineScene('bike-archived-without-jobs', (page) =>
  openBike(page, buildBikeChanges({ bike: { archived: true }, jobs: [] }), 'No jobs to track'),
);

defineScene('bike-deleted', async (page) => {
  await openSignedIn(page, { path: `/garage/${buildDailyBike().bikes[0].id}` });
  await page.getByText("This isn't here anymore").waitFor();
});

defineScene('job', (page) => openJob(page, buildDailyBike(), 0));

defineScene('job-not-sure', (page) => openJob(page, buildDailyBike(), 6));

defineScene('job-off', (page) => openJob(page, buildDailyBike(), 8));

defineScene('job-completed', (page) =>
  openJob(
    page,
    buildBikeChanges({ jobs: [{ name: 'First service', isRecurring: false }], logs: [{}] }),
    0,
  ),
);

defineScene('job-long-name', (page) => openJob(page, buildLongNameBike(), 0));

defineScene('job-editor', async (page) => {
  const changes = buildDailyBike();
  await openBike(page, changes, 'Save job', `/edit-job?jobId=${changes.jobs[3].id}`);
});

defineScene('job-editor-errors', async (page) => {
  await openBike(page, buildTwoMeterBike(), 'Save job', '/edit-job');
  await page.getByText('Save job').click();
  await page.getByText('Enter at least one interval.').waitFor();
});

defineScene('trip-blank', (page) => openBike(page, buildDailyBike(), 'Where to?', '/trip'));

defineScene('trip', async (page) => {
  await openBike(page, buildDailyBike(), 'Where to?', '/trip');
  await page.getByLabel('Trip distance').fill('3200');
  await page.getByText('Due on the way').waitFor();
});

defineScene('trip-clear', async (page) => {
  await openBike(page, buildStoredBike(), 'Where to?', '/trip');
  await page.getByLabel('Trip distance').fill('300');
  await page.getByText('Nothing due so far').waitFor();
  await page.getByLabel('Back on').fill('2026-06-20');
  await page.getByText("You're good to go").waitFor();
});

defineScene('bike-stored', (page) => openBike(page, buildStoredBike(), 'All good'));
