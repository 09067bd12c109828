import { createEmailAddress, getSignInCode } from '../test/accounts';
import { expect, openSignedOut, test } from './support/fixtures';
import { enterWrongCode, requestCode, signIn } from './support/signIn';

test('an emailed code signs in, and the session survives a reload', async ({ page }) => {
  await openSignedOut(page);
  await signIn(page, createEmailAddress());
  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

test('acceptance 11: five wrong codes require a new code', async ({ page }) => {
  const email = createEmailAddress();
  await openSignedOut(page);
  await requestCode(page, email);

  for (let attempt = 1; attempt <= 5; attempt += 1) await enterWrongCode(page, email);

  await expect(page.getByText('Too many wrong codes. Request a new code.')).toBeVisible();
  await expect(page.getByLabel('Sign-in code')).toBeHidden();
  await page.getByRole('button', { name: 'Request a new code' }).click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await getSignInCode(email));
  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

test('a link opened while signed out leads to its screen after sign-in', async ({ page }) => {
  await openSignedOut(page, { path: '/settings' });

  await signIn(page, createEmailAddress());

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
