import type { Page } from '@playwright/test';

import { createAccount, TODAY } from '../../test/accounts';
import { buildBike, buildJob, buildOdometerReading } from '../../test/builders';
import { buildStoredGarage, runReminderJob } from '../../test/reminders';
import { openSignedIn } from '../support/fixtures';
import { defineScene } from '../support/scenes';

const path = '/settings/reminders';

async function openEmail(page: Page, changes: object, date = TODAY) {
  const [{ html }] = await runReminderJob(await createAccount(changes), date);
  await page.setContent(html);
}

function openBatteryEmail(page: Page) {
  return openEmail(page, buildStoredGarage().changes, '2026-06-20');
}

defineScene('reminder-settings', async (page) => {
  await openSignedIn(page, { path });
  await page.getByText('Check-ins').waitFor();
});

defineScene('reminder-settings-all-off', async (page) => {
  await openSignedIn(page, { path, changes: { bikes: [buildBike({ meterType: 'hours' })] } });
  await page.getByRole('switch', { name: 'Email' }).click();
});

defineScene('reminder-settings-distance', async (page) => {
  await openSignedIn(page, { path });
  await page.getByRole('button', { name: /By distance/ }).click();
});

defineScene('reminder-settings-invalid-days', async (page) => {
  await openSignedIn(page, { path });
  await page.getByRole('button', { name: /Battery/ }).click();
  await page.getByRole('textbox', { name: 'Ask me every' }).fill('0');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Enter a number from 1 to 365.').waitFor();
});

defineScene('reminder-email-jobs', async (page) => {
  const bike = buildBike({ nickname: 'Daily' });
  const bikeId = bike.id;
  await openEmail(page, {
    bikes: [bike],
    odometerReadings: [buildOdometerReading({ bikeId, date: '2026-05-28', odometer: 9600 })],
    jobs: [
      buildJob({ bikeId }),
      buildJob({ bikeId, name: 'Brake fluid', distanceInterval: null, lastDoneDate: '2025-05-31' }),
      buildJob({
        bikeId,
        name: 'Clean and lube chain',
        distanceInterval: 500,
        lastDoneOdometer: 9020,
      }),
    ],
  });
});

defineScene('reminder-email-two-bikes', async (page) => {
  const { changes } = buildStoredGarage();
  const nickname = 'The orange one that lives at the back of the shed in winter';
  const bike = buildBike({ nickname, make: 'KTM', model: '300 EXC', meterType: 'hours' });
  const bikeId = bike.id;
  changes.bikes.push(bike);
  changes.odometerReadings.push(
    buildOdometerReading({ bikeId, date: '2026-06-18', odometer: null, engineHours: 112.5 }),
  );
  const jobs = [
    buildJob({
      bikeId,
      distanceInterval: null,
      monthInterval: null,
      hourInterval: 15,
      baselineEngineHours: 100,
    }),
  ];
  await openEmail(page, { ...changes, jobs }, '2026-06-20');
});

defineScene('reminder-email-battery', openBatteryEmail);

defineScene('unsubscribe-question', async (page) => {
  await openBatteryEmail(page);
  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await page.getByRole('heading', { name: 'Stop reminder emails?' }).waitFor();
});

defineScene('unsubscribe-done', async (page) => {
  await openBatteryEmail(page);
  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await page.getByRole('heading', { name: 'Reminder emails are off' }).waitFor();
});

defineScene('unsubscribe-unknown', (page) => page.goto('/unsubscribe/unknown'));
