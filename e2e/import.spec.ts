import { buildLongCsv, readSample } from '../test/importing';
import { expect, test } from './support/fixtures';
import { chooseFile, confirmImport, openImport } from './support/importing';

async function countServerLogs(account) {
  return (await account.pullRecords()).serviceLogs?.length ?? 0;
}

test('imports offline, and syncs after reconnecting', async ({ page }) => {
  const { account } = await openImport(page);
  await page.context().setOffline(true);

  await chooseFile(page, readSample('lubelogger-us.csv'));
  await expect(page.getByText('$1,244.50')).toBeVisible();
  await confirmImport(page);
  await expect(page.getByText('3 records added')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => countServerLogs(account)).toBe(3);
});

test('imports and syncs 5,000 rows, drawing its progress on the way', async ({ page }) => {
  test.slow();
  const { account } = await openImport(page);
  await chooseFile(page, buildLongCsv(5000));
  await expect(page.getByText('5,000 records to add')).toBeVisible({ timeout: 30_000 });
  const drawnValues = await page.evaluateHandle(() => {
    const values = new Set();
    (function sampleFrame() {
      values.add(document.querySelector('[role=progressbar]')?.getAttribute('aria-valuenow'));
      requestAnimationFrame(sampleFrame);
    })();
    return values;
  });

  await confirmImport(page);

  await expect(page.getByText('5,000 records added')).toBeVisible({ timeout: 60_000 });
  expect(await drawnValues.evaluate((values) => values.size)).toBeGreaterThan(3);
  await expect.poll(() => countServerLogs(account), { timeout: 60_000 }).toBe(5000);
});

test('undoes a past import after a reload, and imports the file again', async ({ page }) => {
  const { account } = await openImport(page);
  await chooseFile(page, readSample('drivvo.csv'));
  await confirmImport(page);
  await expect.poll(() => countServerLogs(account)).toBe(2);
  await page.reload();

  await page.getByRole('button', { name: /^Undo the import of/ }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect.poll(() => countServerLogs(account)).toBe(0);
  await chooseFile(page, readSample('drivvo.csv'));
  await confirmImport(page);

  await expect.poll(() => countServerLogs(account)).toBe(2);
});

test('refuses a file over the size limit, and names the limit', async ({ page }) => {
  await openImport(page);

  await chooseFile(page, Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));

  await expect(page.getByRole('alert')).toContainText('The limit is 10 MB.');
});
