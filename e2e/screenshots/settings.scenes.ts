import type { Page } from '@playwright/test';

import { buildBike } from '../../test/builders';
import { getVisibleText, openSignedIn } from '../support/fixtures';
import { defineScene } from '../support/scenes';

async function openSettings(page: Page) {
  await openSignedIn(page, { path: '/settings' });
  await getVisibleText(page, 'Everything is synced').waitFor();
}

defineScene('settings', openSettings);

defineScene('settings-currency', async (page) => {
  await openSettings(page);
  await page.getByLabel('Currency: USD').click();
});

defineScene('settings-delete-account', async (page) => {
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
});

defineScene('sync-offline', async (page) => {
  await openSettings(page);
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await page.getByRole('button', { name: /^Sync/ }).click();
  await page.getByText('Sync now').waitFor();
});

defineScene('missing-record', async (page) => {
  await openSignedIn(page, { path: '/garage/00000000-0000-4000-8000-000000000000' });
  await page.getByText("This isn't here anymore").waitFor();
});

defineScene('sync-rejected', async (page) => {
  const bike = buildBike();
  const path = `/garage/${bike.id}/repair?status=done`;
  await openSignedIn(page, { changes: { bikes: [bike] }, path, today: '2099-01-01' });
  await page.getByRole('textbox', { name: 'Title' }).fill('Fork seals');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: '1 change needs your attention' }).click();
  await page.getByText('Not accepted').waitFor();
});
