import type { Page } from '@playwright/test';

import { getInboxClient } from '../../test/accounts';
import { buildServiceLog, buildShop } from '../../test/builders';
import { buildShopGarage, CONFIRMED } from '../../test/shops';
import { getVisibleText, openSignedIn } from '../support/fixtures';
import { defineScene } from '../support/scenes';

const LONG_SHOP_NAME = 'Upper Valley Motorcycle Tire, Suspension and Dyno Specialists';

async function openAppointment(page: Page, appointmentValues = {}) {
  const { shop, appointment, changes } = buildShopGarage({ appointment: appointmentValues });
  await openSignedIn(page, { changes, path: `/appointment/${appointment.id}` });
  await page.getByText('Delete appointment').waitFor();
  return shop;
}

async function openRequestForm(page: Page, shopValues = {}) {
  const { changes } = buildShopGarage({ shop: shopValues });
  await openSignedIn(page, { changes, path: '/request-appointment' });
  await page.getByLabel('Message').waitFor();
}

defineScene('shops-empty', async (page) => {
  await openSignedIn(page, { path: '/shops' });
  await page.getByText('Add your first shop').waitFor();
});

defineScene('shops', async (page) => {
  const { changes } = buildShopGarage({ appointment: CONFIRMED });
  changes.shops.push(buildShop({ name: LONG_SHOP_NAME }));
  await openSignedIn(page, { changes, path: '/shops' });
  await page.getByText('Your shops').waitFor();
});

defineScene('shop-detail', async (page) => {
  const { bike, shop, changes } = buildShopGarage({
    shop: { notes: 'Closed on Mondays.' },
    appointment: {},
  });
  const serviceLogs = [
    buildServiceLog({ bikeId: bike.id, shopId: shop.id, title: 'New tires', cost: '421' }),
  ];
  await openSignedIn(page, { changes: { ...changes, serviceLogs }, path: `/shops/${shop.id}` });
  await getVisibleText(page, 'New tires').waitFor();
});

defineScene('shop-editor', async (page) => {
  await openSignedIn(page, { path: '/edit-shop' });
  await page.getByText('Save shop').waitFor();
});

defineScene('appointment-request', (page) => openRequestForm(page));

defineScene('appointment-request-no-email', (page) => openRequestForm(page, { email: '' }));

defineScene('appointment-draft-offline', async (page) => {
  await openAppointment(page);
  await page.context().setOffline(true);
  await page.getByText(/Your draft is saved/).waitFor();
});

defineScene('appointment-failed', async (page) => {
  const shop = await openAppointment(page);
  await getInboxClient().post('/api/smtp-failures', { to: shop.email, isEnabled: true });
  await page.getByText('Send request').click();
  await page.getByText("The email wasn't sent").waitFor();
});

defineScene('appointment-set-time', async (page) => {
  await openAppointment(page);
  await page.getByText('Set date and time').click();
});

defineScene('appointment-confirmed', (page) => openAppointment(page, CONFIRMED));

defineScene('appointment-sent', async (page) => {
  await openAppointment(page);
  await page.getByText('Send request').click();
  await page.getByText('Request sent').waitFor();
});

defineScene('appointment-today', (page) =>
  openAppointment(page, { ...CONFIRMED, scheduledAt: '2026-06-12T13:30:00.000Z' }),
);

defineScene('appointment-deleted-shop', (page) => openAppointment(page, { shopId: null }));

defineScene('appointment-request-no-shop', async (page) => {
  const { bike } = buildShopGarage();
  await openSignedIn(page, { changes: { bikes: [bike] }, path: '/request-appointment' });
  await page.getByText('Add a shop first').waitFor();
});

defineScene('shop-detail-empty', async (page) => {
  const shop = buildShop({ name: LONG_SHOP_NAME, phone: '', email: '' });
  await openSignedIn(page, { changes: { shops: [shop] }, path: `/shops/${shop.id}` });
  await page.getByText('Add a phone or email').waitFor();
});

defineScene('shops-first-sync-failed', async (page) => {
  await page.route(/\/sync(\?|$)/, (route) => route.fulfill({ status: 500 }));
  await openSignedIn(page, { path: '/shops' });
  await page.getByRole('button', { name: 'Try again' }).filter({ visible: true }).waitFor();
});
