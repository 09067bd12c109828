import { createAccount } from '../test/accounts';
import { buildOdometerReading, buildReminderPrefs } from '../test/builders';
import { buildDueBike } from '../test/logging';
import { expect, getVisibleText, openSignedIn, test } from './support/fixtures';
import { getButton, getField, saveService, submitOdometer } from './support/logging';

const getJobRow = (page, name) => page.getByRole('checkbox', { name });
const getOilRow = (page) => getButton(page, /^Engine oil.* in /);
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function expectOilDueAt(page, value) {
  await openTab(page, 'Due');
  await getOilRow(page).click();
  await expect(getVisibleText(page, `At ${value}`)).toBeVisible();
  await page.goBack();
}

async function editLog(page, name) {
  await openTab(page, 'History');
  await getButton(page, name).click();
}

test('acceptance 4: logging an oil change at 9,700 makes it OK until 15,700', async ({ page }) => {
  const { changes, path } = buildDueBike();
  await openSignedIn(page, { changes, path });

  await getButton(page, 'Log service').click();
  await getField(page, 'Odometer').fill('9700');
  await getJobRow(page, 'Engine oil').click();
  await saveService(page);

  await getOilRow(page).click();
  await expect(getVisibleText(page, 'At 15,700 mi')).toBeVisible();
  await expect(getVisibleText(page, 'OK')).toBeVisible();
});

test('acceptance 5: checking the oil suggests the air filter, unchecked', async ({ page }) => {
  const { changes, path } = buildDueBike();
  await openSignedIn(page, { changes, path: `${path}/log` });
  await expect(getJobRow(page, 'Air filter')).not.toContainText('Same visit');

  await getJobRow(page, 'Engine oil').click();

  await expect(getJobRow(page, 'Air filter')).toContainText('Same visit');
  await expect(getJobRow(page, 'Air filter')).not.toBeChecked();
});

test('acceptance 6: a lower value asks about a replacement and is not saved', async ({ page }) => {
  const { changes, path } = buildDueBike();
  await openSignedIn(page, { changes, path });

  await getButton(page, 'Update odometer').click();
  await submitOdometer(page, '120');
  await expect(page.getByRole('heading', { name: 'Odometer replaced?' })).toBeVisible();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'All readings').click();
  await getButton(page, 'Discard').click();

  await expect(getButton(page, /mi, .*, Reading/)).toHaveText([/9,600 mi/, /4,000 mi/]);
});

test('acceptance 10: a service logged offline appears in a second browser', async ({
  page,
  openSecondBrowser,
}) => {
  const { changes, path } = buildDueBike();
  const account = await openSignedIn(page, { changes, path: `${path}?tab=history` });
  const secondPage = await openSecondBrowser();
  await openSignedIn(secondPage, { account, path: `${path}?tab=history` });
  await getButton(page, 'Log service').waitFor();

  await page.context().setOffline(true);
  await getButton(page, 'Log service').click();
  await getJobRow(page, 'Engine oil').click();
  await saveService(page);
  await expect(getVisibleText(page, 'Not synced yet')).toBeVisible();
  await expect(getVisibleText(secondPage, 'No services yet')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(secondPage, 'Engine oil, Jun 12, 2026, 9,600 mi')).toBeVisible();
  await expect(getVisibleText(page, 'Not synced yet')).toBeHidden();
});

test('logs a due job in three taps from the Garage, without typing', async ({ page }) => {
  await openSignedIn(page, { changes: buildDueBike().changes });

  await getButton(page, /^Daily/).click();
  await getButton(page, 'Log Engine oil').click();
  await getButton(page, 'Save service').click();

  await expect(getOilRow(page)).toContainText('6,000 mi');
});

test('updates the odometer in two taps and one field from the Garage', async ({ page }) => {
  await openSignedIn(page, { changes: buildDueBike().changes });

  await getButton(page, /Update the reading of Daily/).click();
  await expect(getField(page, 'Odometer')).toBeFocused();
  await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe('9600');
  await page.keyboard.type('9850');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^9,850 mi\. Update/)).toBeVisible();
});

test('keeps a row in place when checking it labels a row above', async ({ page }) => {
  const { changes, path } = buildDueBike();
  await page.setViewportSize({ width: 320, height: 640 });
  await openSignedIn(page, { changes, path: `${path}/log` });
  const expected = (await getJobRow(page, 'Air filter').boundingBox()).y;

  await getJobRow(page, 'Air filter').click();

  await expect(getJobRow(page, 'Engine oil')).toContainText('Same visit');
  expect((await getJobRow(page, 'Air filter').boundingBox()).y).toBe(expected);
});

test('keeps the local date of a service logged west of UTC', async ({ page }) => {
  const { changes, path, oil } = buildDueBike();
  const account = await openSignedIn(page, { changes, path, today: '2026-09-08' });
  // 22:30 on September 8 in the browser's time zone, UTC−4.
  await page.context().clock.setSystemTime('2026-09-09T02:30:00Z');
  await page.goto(`${path}/log?jobId=${oil.id}`);

  await saveService(page);

  await openTab(page, 'History');
  await expect(getButton(page, /^Engine oil, Sep 8, 2026/)).toBeVisible();
  await expect
    .poll(async () => (await account.pullRecords()).serviceLogs?.[0].date)
    .toBe('2026-09-08');
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  for (const [text, expected] of [
    ['572,69', '572.69'],
    ['1.234,56', '1234.56'],
  ]) {
    test(`stores the cost ${text} as ${expected}`, async ({ page }) => {
      const { changes, path, oil } = buildDueBike();
      const account = await openSignedIn(page, { changes, path: `${path}/log?jobId=${oil.id}` });

      await getField(page, 'Cost').fill(text);
      await saveService(page);

      await expect
        .poll(async () => (await account.pullRecords()).serviceLogs?.[0].cost)
        .toBe(expected);
    });
  }
});

test('shows a cost of 0, unlike a blank cost', async ({ page }) => {
  const { changes, path, buildLog } = buildDueBike();
  await openSignedIn(page, {
    changes: { ...changes, serviceLogs: [buildLog()] },
    path: `${path}/log`,
  });

  await getField(page, 'Other work').fill('Recall work');
  await getField(page, 'Cost').fill('0');
  await saveService(page);

  await openTab(page, 'History');
  await expect(getButton(page, /^Recall work/)).toContainText('$0.00');
  await expect(getButton(page, /^New tires/)).not.toContainText('$');
});

test("labels and stores the odometer in the bike's unit, not the account's", async ({ page }) => {
  const { changes, path, oil } = buildDueBike();
  const account = await createAccount(changes);
  const updatedAt = new Date().toISOString();
  const preferences = buildReminderPrefs({
    id: account.session.user.id,
    unitDefault: 'km',
    updatedAt,
  });
  await account.pushChanges({ reminderPrefs: [preferences] });
  await openSignedIn(page, { account, path: `${path}/log?jobId=${oil.id}` });

  await getField(page, 'Odometer').fill('9700');
  await expect(getVisibleText(page, 'mi')).toBeVisible();
  await saveService(page);

  await expect.poll(async () => (await account.pullRecords()).serviceLogs?.[0].odometer).toBe(9700);
});

test('moves the due point when the latest log is edited and then deleted', async ({ page }) => {
  const { changes, path, oil, buildLog } = buildDueBike();
  const serviceLogs = [
    buildLog({ jobIds: [oil.id], odometer: 4000 }),
    buildLog({ jobIds: [oil.id], odometer: 9700, date: '2026-06-01' }),
  ];
  await openSignedIn(page, { changes: { ...changes, serviceLogs }, path });

  await editLog(page, /^Engine oil, Jun 1/);
  await getField(page, 'Odometer').fill('9200');
  await saveService(page);
  await expectOilDueAt(page, '15,200 mi');

  await editLog(page, /^Engine oil, Jun 1/);
  await getButton(page, 'Delete service').click();
  await getButton(page, 'Delete').click();
  await expectOilDueAt(page, '10,000 mi');
});

test('leaves no offset or overdue job after a mistyped log is corrected', async ({ page }) => {
  const { bike, oil, path, buildLog } = buildDueBike();
  const changes = {
    bikes: [bike],
    jobs: [{ ...oil, baselineOdometer: 15_400 }],
    odometerReadings: [buildOdometerReading({ bikeId: bike.id, odometer: 15_400 })],
    serviceLogs: [buildLog({ odometer: 154_500, date: '2026-06-12' })],
  };
  await openSignedIn(page, { changes, path });

  await editLog(page, /^New tires/);
  await getField(page, 'Odometer').fill('15450');
  await saveService(page);

  await openTab(page, 'Due');
  await expect(getOilRow(page)).toContainText('5,950 mi');
  await expect(getButton(page, /^15,450 mi/)).not.toContainText('total');
});

test('accepts a back-dated lower log without moving the odometer or due point', async ({
  page,
}) => {
  const { changes, path, oil, buildLog } = buildDueBike();
  const serviceLogs = [buildLog({ jobIds: [oil.id], odometer: 12_000, date: '2026-06-01' })];
  await openSignedIn(page, {
    changes: { ...changes, serviceLogs },
    path: `${path}/log?jobId=${oil.id}`,
  });

  await page.getByLabel('Date', { exact: true }).fill('2025-06-01');
  await getField(page, 'Odometer').fill('7000');
  await saveService(page);

  await expect(getButton(page, /^12,000 mi/)).toBeVisible();
  await expectOilDueAt(page, '18,000 mi');
});

test('orders two logs of one date by odometer when the higher was entered first', async ({
  page,
}) => {
  const { changes, path, oil, buildLog } = buildDueBike();
  const serviceLogs = [buildLog({ odometer: 9700, date: '2026-06-12' })];
  await openSignedIn(page, {
    changes: { ...changes, serviceLogs },
    path: `${path}/log?jobId=${oil.id}`,
  });

  await getField(page, 'Odometer').fill('9650');
  await getButton(page, 'Save service').click();
  await getButton(page, 'No, this was earlier today').click();

  await openTab(page, 'History');
  await expect(getButton(page, /, Jun 12, 2026/)).toHaveText([/9,700 mi/, /9,650 mi/]);
});

test('keeps the keyboard focus inside Update odometer, and closes it on Escape', async ({
  page,
}) => {
  const { path, changes } = buildDueBike();
  await openSignedIn(page, { changes, path });
  await getButton(page, 'Update odometer').click();
  await getButton(page, 'All readings').focus();

  await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
