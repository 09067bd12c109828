import type { Page } from '@playwright/test';

import { createAccount } from '../../test/accounts';
import { createLink } from '../../test/sharing';
import { openSignedIn, openSignedOut } from './fixtures';

export async function openShareExport(page: Page, changes) {
  const account = await openSignedIn(page, {
    changes,
    path: `/garage/${changes.bikes[0].id}/share`,
  });
  await page.getByRole('button', { name: 'Create link' }).waitFor();
  return account;
}

export async function openServiceBook(page: Page, changes) {
  await openShareExport(page, changes);
  await page.getByRole('button', { name: /^Print or PDF/ }).click();
  await page.getByRole('button', { name: 'Print or save as PDF' }).waitFor();
}

export async function openPublicHistory(page: Page, changes, { hideCosts = true } = {}) {
  const { token } = await createLink(await createAccount(changes), changes.bikes[0].id, hideCosts);
  await openSignedOut(page, { path: `/history/${token}` });
  await page.getByRole('button', { name: 'Print' }).waitFor();
}
