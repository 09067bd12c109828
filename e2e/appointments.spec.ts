import { readFile } from 'node:fs/promises';

import { createEmailAddress, getMessages } from '../test/accounts';
import { buildShopGarage, CONFIRMED } from '../test/shops';
import { expect, openSignedIn, test, waitForAllScreens } from './support/fixtures';

test('a request reaches a shop that was added offline a moment ago', async ({ page, context }) => {
  const { bike, changes } = buildShopGarage();
  const shopEmail = createEmailAddress();
  await openSignedIn(page, { changes: { ...changes, shops: [] }, path: `/garage/${bike.id}` });
  await page.getByText('Book a shop').click();
  await waitForAllScreens(page);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add a shop' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Hill Street Cycles');
  await page.getByRole('textbox', { name: 'Email' }).fill(shopEmail);
  await page.getByRole('button', { name: 'Save shop' }).click();
  await page.getByRole('button', { name: 'Preview email' }).click();
  await expect(page.getByText(/Your draft is saved/)).toBeVisible();

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('Request sent')).toBeVisible();
  expect((await getMessages(shopEmail))[0].text).toContain('- Brake fluid');
});

test('a retry after a lost response sends no second email', async ({ page }) => {
  const { shop, appointment, changes } = buildShopGarage({ appointment: {} });
  // Without live updates, the device cannot learn of the first send.
  await page.routeWebSocket('**/sync/live', () => undefined);
  await openSignedIn(page, { changes, path: `/appointment/${appointment.id}` });
  await page.route(
    '**/appointments',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();

  const retryResponse = page.waitForResponse('**/appointments');
  await page.getByRole('button', { name: 'Send request' }).click();
  await retryResponse;

  expect(await getMessages(shop.email)).toHaveLength(1);
});

test('markup, quotes, line breaks and emoji stay text in the email', async ({ page }) => {
  const text = '<script>alert("x")</script>\nBcc: other@example.com 🏍️';
  const { shop, appointment, changes } = buildShopGarage({ appointment: { message: text } });
  changes.bikes[0].model = text;
  await openSignedIn(page, { changes, path: `/appointment/${appointment.id}` });

  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Request sent')).toBeVisible();

  const [message] = await getMessages(shop.email);
  expect(message.text.replaceAll('\r\n', '\n')).toContain(text);
  expect(message.html).toBe('');
  expect(Object.keys(message.headers)).not.toContain('Bcc');
});

test('Add to calendar downloads an .ics file', async ({ page }) => {
  const { appointment, changes } = buildShopGarage({ appointment: CONFIRMED });
  await openSignedIn(page, { changes, path: `/appointment/${appointment.id}` });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(/^BEGIN:VCALENDAR\r\n.*DTSTART:20260620T133000Z.*END:VCALENDAR\r\n$/s);
});
