import type { Page } from '@playwright/test';

import { getSignInCode } from '../../test/accounts';
import { expect } from './fixtures';

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
}

export async function enterWrongCode(page: Page, email: string) {
  const code = (await getSignInCode(email)) === '000000' ? '111111' : '000000';
  const response = page.waitForResponse('**/auth/verify');
  await page.getByLabel('Sign-in code').fill(code);
  await response;
  await expect(page.getByRole('alert')).toBeVisible();
}

export async function signIn(page: Page, email: string) {
  await requestCode(page, email);
  await page.getByLabel('Sign-in code').fill(await getSignInCode(email));
}
