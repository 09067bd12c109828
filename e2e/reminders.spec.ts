import { createAccount, TODAY } from '../test/accounts';
import { buildBike, buildJob, buildOdometerReading } from '../test/builders';
import { buildStoredGarage, pullPreferences, runReminderJob } from '../test/reminders';
import { expect, getVisibleText, openSignedIn, openSignedOut, test } from './support/fixtures';

test('acceptance 7: storage queues a battery reminder and no odometer check-in, while time counts', async ({
  page,
}) => {
  const bike = buildBike();
  const path = `/garage/${bike.id}`;
  const changes = {
    bikes: [bike],
    odometerReadings: [buildOdometerReading({ bikeId: bike.id, date: TODAY })],
    jobs: [buildJob({ bikeId: bike.id, monthInterval: 12, lastDoneDate: '2025-08-01' })],
  };
  const account = await openSignedIn(page, { changes, path });
  await expect(getVisibleText(page, /50 days \/ 6,000 mi/)).toBeVisible();

  await page.getByRole('tab', { name: 'Storage' }).click();
  await page.getByRole('button', { name: 'Start storage' }).click();
  await expect(page.getByRole('heading', { name: 'Storage checklist' })).toBeVisible();
  await expect.poll(async () => (await account.pullRecords()).storageSessions).toHaveLength(1);
  await openSignedOut(page, { path, today: '2026-07-12' });

  await expect(getVisibleText(page, /20 days \/ 6,000 mi/)).toBeVisible();
  await page.getByRole('tab', { name: 'Storage' }).click();
  await expect(getVisibleText(page, 'Time to check the battery')).toBeVisible();
  const emails = await runReminderJob(account, '2026-07-12');
  expect(emails).toHaveLength(1);
  expect(emails[0].text).toContain('Check the battery');
  expect(emails[0].text).not.toContain('odometer');
});

test('the link in a reminder opens its bike', async ({ page }) => {
  const account = await createAccount(buildStoredGarage().changes);
  const [{ html }] = await runReminderJob(account, '2026-06-20');
  await openSignedIn(page, { account });

  await page.setContent(html);
  await page.getByRole('link', { name: 'Open Big Red' }).click();

  await expect(page.getByRole('tab', { name: 'Storage' })).toBeVisible();
});

test('unsubscribing turns the email setting off', async ({ page }) => {
  const account = await createAccount(buildStoredGarage().changes);
  const [{ html }] = await runReminderJob(account, '2026-06-20');
  await openSignedIn(page, { account });
  await page.setContent(html);

  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await page.getByRole('link', { name: 'Reminder settings' }).click();

  await expect(page.getByRole('switch', { name: 'Email' })).not.toBeChecked();
});

test('a distance threshold is saved with its unit', async ({ page }) => {
  const account = await openSignedIn(page, { path: '/settings/reminders' });

  await page.getByRole('button', { name: /By distance/ }).click();
  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await page.getByRole('checkbox', { name: '1,500 km' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => pullPreferences(account))
    .toMatchObject({ soonDistance: 1500, soonDistanceUnit: 'km' });
});

test('a past period refuses an end before its start', async ({ page }) => {
  const garage = buildStoredGarage();
  garage.session.endedAt = '2026-06-01T12:00:00.000Z';
  await openSignedIn(page, garage);

  await page.getByRole('button', { name: /3 battery checks/ }).click();
  await page.getByLabel('Back on the road').fill('2026-03-01');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText("This can't be before the day it was stored.")).toBeVisible();
});

test('closing a changed battery check asks first', async ({ page }) => {
  await openSignedIn(page, buildStoredGarage());
  await page.getByRole('button', { name: 'Log battery check' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Topped up');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Topped up');
});
