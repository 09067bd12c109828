import { buildBike } from '../test/builders';
import { expect, openSignedIn, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('the next sign-in after a sign-out opens the Garage', async ({ page }) => {
  const account = await openSignedIn(page, { path: '/settings' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, account.email);

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});

test('deleting the account clears its other devices', async ({ page, openSecondBrowser }) => {
  const changes = { bikes: [buildBike({ nickname: 'Daily' })] };
  const account = await openSignedIn(page, { path: '/settings', changes });
  const otherPage = await openSecondBrowser();
  await openSignedIn(otherPage, { account });
  await expect(otherPage.getByText('Daily', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(otherPage.getByText('Your account was deleted')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the web app opens offline after one visit', async ({ page, context }) => {
    await openSignedIn(page, { changes: { bikes: [buildBike({ nickname: 'Daily' })] } });
    await expect(page.getByText('Daily', { exact: true })).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await context.setOffline(true);
    await page.reload();

    await expect(page.getByText('Daily', { exact: true })).toBeVisible();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
