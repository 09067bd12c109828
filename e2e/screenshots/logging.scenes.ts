import { buildOdometerReading, buildStorageSession } from '../../test/builders';
import { buildDueBike, buildServicedBike } from '../../test/logging';
import { openSignedIn } from '../support/fixtures';
import { getButton, getField, saveService, submitOdometer } from '../support/logging';
import { defineScene } from '../support/scenes';

function openPath(page, suffix, { changes, path } = buildServicedBike()) {
  return openSignedIn(page, { changes, path: `${path}${suffix}` });
}

/** Both meters, a replaced odometer, six digits, long names and two currencies. */
function buildDemandingBike() {
  const nickname = 'The long-distance tourer that has crossed three continents';
  const dueBike = buildDueBike({ nickname, meterType: 'both', unit: 'km' });
  const { bike, oil, airFilter, buildLog, changes } = dueBike;
  airFilter.name = 'Clean the air filter element and check the airbox drain hose';
  const buildReading = (values) => buildOdometerReading({ bikeId: bike.id, ...values });
  const odometerReadings = [
    buildReading({ odometer: 4000, engineHours: 80 }),
    buildReading({ date: '2026-02-01', odometer: 0, odometerOffset: 120_400 }),
    buildReading({ date: '2026-05-28', odometer: 184_250, engineHours: 4120.5 }),
  ];
  const jobIds = [oil.id, airFilter.id];
  const placeText = 'Motorradwerkstatt Müller & Söhne am Großglockner';
  const serviceLogs = [
    buildLog({
      date: '2026-05-20',
      odometer: 183_900,
      engineHours: 4110,
      jobIds,
      cost: '12845.5',
      placeText,
    }),
    buildLog({ date: '2026-03-02', odometer: null, cost: '380', currency: 'EUR' }),
  ];
  return { ...dueBike, changes: { ...changes, odometerReadings, serviceLogs } };
}

defineScene('log-service', async (page) => {
  const servicedBike = buildServicedBike();
  await openPath(page, `/log?jobId=${servicedBike.oil.id}`, servicedBike);
  await getField(page, 'Odometer').fill('9700');
  await getField(page, 'Cost').fill('64.50');
  await getButton(page, 'Place: Optional').click();
  await getButton(page, 'My garage').click();
});

defineScene('log-service-errors', async (page) => {
  await openPath(page, '/log');
  await getField(page, 'Odometer').fill('');
  await getField(page, 'Cost').fill('-5');
  await getButton(page, 'Save service').click();
  await page.getByText('Check a job, or say what was done.').waitFor();
});

defineScene('log-service-edit', async (page) => {
  const demandingBike = buildDemandingBike();
  await openPath(page, `/log?logId=${demandingBike.changes.serviceLogs[0].id}`, demandingBike);
  await page.getByText('Edit service').waitFor();
});

defineScene('log-service-past', async (page) => {
  await openPath(page, '/log');
  await getField(page, 'Date').fill('2026-03-01');
  await page.getByText(/distance limits/).waitFor();
});

defineScene('log-service-place', async (page) => {
  await openPath(page, '/log');
  await getButton(page, 'Place: Optional').click();
  await getField(page, 'Shop or place').fill('M');
});

defineScene('history', async (page) => {
  await openPath(page, '?tab=history');
  await page.getByText('Front brake pads').waitFor();
});

defineScene('history-demanding', async (page) => {
  await openPath(page, '?tab=history', buildDemandingBike());
  await page.getByText('Per hour').waitFor();
});

defineScene('history-empty', async (page) => {
  await openPath(page, '?tab=history', buildDueBike());
  await page.getByText('No services yet').waitFor();
});

defineScene('history-months', async (page) => {
  await openPath(page, '?tab=history');
  await getButton(page, 'By month').click();
});

defineScene('history-filtered', async (page) => {
  await openPath(page, '?tab=history');
  await getButton(page, 'Filter by job').click();
  await page.getByRole('radio', { name: 'Engine oil' }).click();
});

defineScene('history-no-results', async (page) => {
  await openPath(page, '?tab=history');
  await getField(page, 'Search history').fill('turbo');
  await page.getByText('No services match').waitFor();
});

defineScene('history-unsynced', async (page) => {
  await openPath(page, '?tab=history', buildDueBike());
  await getButton(page, 'Log service').click();
  await page.getByRole('checkbox', { name: 'Engine oil' }).click();
  await page.context().setOffline(true);
  await saveService(page);
  await page.getByText('Not synced yet').waitFor();
});

async function openUpdateSheet(page, dueBike = buildServicedBike()) {
  await openPath(page, '', dueBike);
  await getButton(page, 'Update odometer').click();
  await getField(page, 'Odometer').waitFor();
}

defineScene('odometer-update', openUpdateSheet);

defineScene('odometer-update-both-meters', (page) => openUpdateSheet(page, buildDemandingBike()));

defineScene('odometer-lower', async (page) => {
  await openUpdateSheet(page);
  await submitOdometer(page, '120');
  await page.getByText('Odometer replaced?').waitFor();
});

defineScene('odometer-replacement', async (page) => {
  await openUpdateSheet(page);
  await submitOdometer(page, '120');
  await getButton(page, 'Yes, it was replaced').click();
});

defineScene('odometer-higher-records', async (page) => {
  await openUpdateSheet(page);
  await submitOdometer(page, '8900');
  await getButton(page, 'No, the last reading was wrong').click();
});

defineScene('odometer-correction', async (page) => {
  await openUpdateSheet(page);
  await submitOdometer(page, '8900');
  await getButton(page, 'No, the last reading was wrong').click();
  await getButton(page, 'Fix 9,600 mi').click();
});

defineScene('odometer-jump', async (page) => {
  await openUpdateSheet(page);
  await submitOdometer(page, '97000');
  await getButton(page, 'Change it').waitFor();
});

defineScene('odometer-storage', async (page) => {
  const dueBike = buildDueBike();
  const storageSessions = [buildStorageSession({ bikeId: dueBike.bike.id })];
  await openUpdateSheet(page, { ...dueBike, changes: { ...dueBike.changes, storageSessions } });
  await submitOdometer(page, '9650');
  await page.getByText('Back on the road?').waitFor();
});

defineScene('readings', async (page) => {
  await openPath(page, '/readings');
  await page.getByText('Front brake pads').waitFor();
});

defineScene('readings-replaced', async (page) => {
  await openPath(page, '/readings', buildDemandingBike());
  await page.getByText('Odometer replaced').waitFor();
});

defineScene('readings-edit', async (page) => {
  await openPath(page, '/readings');
  await getButton(page, /^9,600 mi, May 28/).click();
});

defineScene('readings-empty', async (page) => {
  const dueBike = buildDueBike();
  await openPath(page, '/readings', { ...dueBike, changes: { bikes: [dueBike.bike] } });
  await page.getByText('No readings yet').waitFor();
});
