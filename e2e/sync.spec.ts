import type { Page } from '@playwright/test';

import { buildBike } from '../test/builders';
import { expect, getVisibleText, openSignedIn, test } from './support/fixtures';

const getLogButton = (page: Page) => page.getByRole('button', { name: 'Log service', exact: true });
const getSaveButton = (page: Page) => page.getByRole('button', { name: 'Save service' });

/** Opens a new bike's history in two tabs of one browser. */
async function openTwoTabs(page: Page) {
  const bike = buildBike();
  const path = `/garage/${bike.id}?tab=history`;
  const account = await openSignedIn(page, { changes: { bikes: [bike] }, path });
  const secondTab = await page.context().newPage();
  await secondTab.goto(path);
  const tabs = [page, secondTab];
  for (const tab of tabs) await getLogButton(tab).first().waitFor();
  return { account, tabs };
}

async function fillService(tab: Page, title: string) {
  await getLogButton(tab).first().click();
  await tab.getByLabel('Odometer').filter({ visible: true }).last().fill('4000');
  await tab.getByLabel('Work done').fill(title);
}

async function getServerTitles(account) {
  const { serviceLogs = [] } = await account.pullRecords();
  return serviceLogs.map(({ title }) => title).sort();
}

test("two offline tabs see each other's saves, and both reach the server", async ({ page }) => {
  const { account, tabs } = await openTwoTabs(page);
  await page.context().setOffline(true);
  await fillService(tabs[0], 'Front tire');
  await fillService(tabs[1], 'Rear tire');

  await Promise.all(tabs.map((tab) => getSaveButton(tab).click()));

  for (const tab of tabs) {
    await expect(getVisibleText(tab, 'Front tire')).toBeVisible();
    await expect(getVisibleText(tab, 'Rear tire')).toBeVisible();
  }
  await page.context().setOffline(false);
  await expect.poll(() => getServerTitles(account)).toEqual(['Front tire', 'Rear tire']);
});

test('a tab pushes the save of another tab that closed while offline', async ({ page }) => {
  const { account, tabs } = await openTwoTabs(page);
  await page.context().setOffline(true);
  await fillService(tabs[1], 'Rear tire');
  await getSaveButton(tabs[1]).click();
  await getVisibleText(tabs[1], 'Service saved').waitFor();

  await tabs[1].close();
  await page.context().setOffline(false);

  await expect.poll(() => getServerTitles(account)).toEqual(['Rear tire']);
});

test('signing out in one tab signs the other tab out', async ({ page }) => {
  const { tabs } = await openTwoTabs(page);
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(tabs[1].getByLabel('Email')).toBeVisible();
});
