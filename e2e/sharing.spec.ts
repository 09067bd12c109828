import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { buildBike, buildOdometerReading } from '../test/builders';
import {
  AMOUNT_PATTERN,
  buildLongRecords,
  buildMarkupRecords,
  buildSaleRecords,
  createLink,
  MARKUP_TEXT,
  PRIVATE_PATTERN,
  requestPublicHistory,
} from '../test/sharing';
import { expect, getVisibleText, openSignedIn, test } from './support/fixtures';
import { openPublicHistory, openServiceBook, openShareExport } from './support/sharing';

async function createLinkUrl(page: Page) {
  await page.getByRole('button', { name: 'Create link' }).click();
  return page.getByText(/\/history\/\w{32}$/).innerText();
}

/** Opens `url` and returns the response that carries the history. */
async function loadHistory(page: Page, url: string) {
  const [response] = await Promise.all([page.waitForResponse('**/public/*'), page.goto(url)]);
  return response;
}

/** Presses a print button and returns the document for which the print dialog opened. */
async function printThroughFrame(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).click();
  const frame = page.frameLocator('#print-frame');
  await expect(frame.locator('html')).toHaveAttribute('data-printed', 'true');
  return frame;
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    window.print = () => document.documentElement.setAttribute('data-printed', 'true');
  });
});

test('acceptance 8: a link shows the history until it is turned off', async ({
  page,
  openSecondBrowser,
}) => {
  await openShareExport(page, buildSaleRecords());
  const url = await createLinkUrl(page);
  const buyerPage = await openSecondBrowser();
  expect((await loadHistory(buyerPage, url)).status()).toBe(200);
  await expect(buyerPage.getByText('Engine oil, Oil filter')).toBeVisible();

  await page.getByRole('switch', { name: /^Link is on/ }).click();
  await page.getByRole('button', { name: 'Turn off' }).click();
  await expect(page.getByText('Off', { exact: true })).toBeVisible();

  expect((await loadHistory(buyerPage, url)).status()).toBe(404);
  await expect(buyerPage.getByText('This history is no longer shared')).toBeVisible();
});

test('acceptance 9: a link that hides costs shows no amount', async ({
  page,
  openSecondBrowser,
}) => {
  await openShareExport(page, buildSaleRecords());
  await expect(page.getByRole('switch', { name: 'Hide costs' })).toBeChecked();
  const buyerPage = await openSecondBrowser();

  const response = await loadHistory(buyerPage, await createLinkUrl(page));

  await expect(buyerPage.getByText('Heated grips')).toBeVisible();
  for (const text of [await response.text(), await buyerPage.locator('#root').innerText()]) {
    expect(text).not.toMatch(AMOUNT_PATTERN);
    expect(text).not.toMatch(PRIVATE_PATTERN);
  }
});

test('syncs a pending edit before it creates a link', async ({ page }) => {
  const changes = buildSaleRecords();
  const account = await openSignedIn(page, {
    changes,
    path: `/garage/${changes.bikes[0].id}?tab=repairs`,
  });
  await page.getByLabel('Mark SECRET plan done').click();
  await page.route('**/sync*', (route) => route.abort());
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: /^Share/ }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  await expect(page.getByText("The link couldn't be created.")).toBeVisible();

  await page.unrouteAll();
  const url = await createLinkUrl(page);

  expect((await requestPublicHistory(account, url.slice(-32))).data.repairs).toHaveLength(3);
});

test('copies a link', async ({ page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openShareExport(page, buildSaleRecords());
  const url = await createLinkUrl(page);

  await page.getByRole('button', { name: 'Copy link' }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);
});

test('names the tab after the bike', async ({ page }) => {
  await openPublicHistory(page, buildSaleRecords());

  await expect(page).toHaveTitle('2021 Yamaha MT-07 service history · Tappet');
});

test('a service logged at UTC−4 keeps its date on the public page', async ({ page }) => {
  const bike = buildBike();
  const changes = { bikes: [bike], odometerReadings: [buildOdometerReading({ bikeId: bike.id })] };
  const account = await openSignedIn(page, {
    changes,
    path: `/garage/${bike.id}/log`,
    today: '2026-09-08',
  });
  // It is 23:30 in New York, and already September 9 in UTC.
  await page.clock.setSystemTime('2026-09-09T03:30:00Z');
  await page.reload();
  await page.getByRole('textbox', { name: /work/i }).fill('Chain slack');
  await page.getByRole('button', { name: 'Save service' }).click();
  await expect.poll(async () => (await account.pullRecords()).serviceLogs?.length).toBe(1);
  const { token } = await createLink(account, bike.id);

  const response = await loadHistory(page, `/history/${token}`);

  expect((await response.json()).services[0].date).toBe('2026-09-08');
  await expect(getVisibleText(page, 'Sep 8, 2026')).toBeVisible();
});

test('keeps markup as text in the page and in print', async ({ page }) => {
  await openPublicHistory(page, buildMarkupRecords());

  const frame = await printThroughFrame(page, 'Print');

  for (const root of [page.locator('#root'), frame.locator('body')]) {
    await expect(root).toContainText('2021 </title><i>Make "Model" 🏍️');
    await expect(root).toContainText(`<u>Job</u>, ${MARKUP_TEXT}`);
    await expect(root.locator('script, img, i, u, s')).toHaveCount(0);
    await expect(root.getByText('First line')).toHaveCSS('white-space', 'pre-wrap');
    expect(await root.getByText('First line').textContent()).toBe(`First line\n${MARKUP_TEXT}`);
  }
});

test("prints the service book offline under the server's content security policy", async ({
  page,
}) => {
  const violations = [];
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text());
  });
  await openServiceBook(page, buildSaleRecords());
  const { headers } = await fetch(page.url(), { headers: { Accept: 'text/html' } });
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  await page.context().setOffline(true);

  const frame = await printThroughFrame(page, 'Print or save as PDF');

  await expect(frame.locator('tbody tr')).toHaveCount(6);
  await expect(frame.locator('h1')).toHaveCSS('font-size', '32px');
  expect(violations).toEqual([]);
});

test("the browser's own Print command prints the whole history", async ({ page }) => {
  await openPublicHistory(page, buildLongRecords(500));
  await expect(page.getByText('Service 1', { exact: true })).toHaveCount(0);

  const pdf = await page.pdf();

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g).length).toBeGreaterThan(20);
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('row', { name: /Service \d+/ })).toHaveCount(500);
  await expect(page.locator('#root')).toBeHidden();
});

test('scrolls to the oldest of 1,000 services', async ({ page }) => {
  test.slow();
  await openPublicHistory(page, buildLongRecords(1000));
  await page.getByText('Service 1000').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByText('Service 1', { exact: true })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
});

test('downloads the CSV file', async ({ page }) => {
  await openShareExport(page, buildSaleRecords());
  await page.getByRole('button', { name: /^Export CSV/ }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Leave them out' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Daily history 2026-06-12.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('Front brake pads');
});
