import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function saveService(page: Page) {
  await getButton(page, 'Save service').click();
  await getButton(page, 'Save service').waitFor({ state: 'detached' });
}

export async function submitOdometer(page: Page, value: string) {
  await getField(page, 'Odometer').fill(value);
  await getButton(page, 'Save').click();
}
