import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Schemas } from '../../src/types/records';
import { createAccount, type TestAccount, TODAY } from '../../test/accounts';

export { expect };

export interface OpenOptions {
  path?: string;
  today?: string;
}

export interface SignedInOptions extends OpenOptions {
  changes?: Schemas['Changes'];
  account?: TestAccount;
}

const pagesWithAllScreens = new WeakSet<Page>();

/** Opens the app without a session, with the browser's clock at 16:00 UTC on `today`. */
export async function openSignedOut(page: Page, { path = '/', today = TODAY }: OpenOptions = {}) {
  await page.context().clock.setSystemTime(`${today}T16:00:00Z`);
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pagesWithAllScreens.delete(page);
  });
  page.on('requestfinished', (request) => {
    if (request.url().includes('deferredScreens')) pagesWithAllScreens.add(page);
  });
  await page.goto(path);
}

/** Creates an account that holds `changes`, unless one is given, and opens the app signed in. */
export async function openSignedIn(
  page: Page,
  { changes, account, ...options }: SignedInOptions = {},
) {
  const signedInAccount = account ?? (await createAccount(changes));
  await page.addInitScript((session) => {
    // Only the first load signs in, so that a sign-out survives a reload.
    if (localStorage.getItem('test.hasSignedIn')) return;
    localStorage.setItem('test.hasSignedIn', 'true');
    localStorage.setItem('tappet.v1.session', JSON.stringify(session));
  }, signedInAccount.session);
  await openSignedOut(page, options);
  return signedInAccount;
}

/** Waits until the page holds the code of every screen, as it must before going offline. */
export async function waitForAllScreens(page: Page) {
  await expect.poll(() => pagesWithAllScreens.has(page)).toBe(true);
}

/** Finds text on the visible screen. The screens under it in the stack stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export const test = baseTest.extend<{ openSecondBrowser: () => Promise<Page> }>({
  async page({ page }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
  /** A page with its own storage, as on another device. */
  async openSecondBrowser({ browser }, provide) {
    const contexts = [];
    await provide(async () => {
      contexts.push(await browser.newContext());
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
