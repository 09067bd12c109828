import { buildBike } from '../../test/builders';
import {
  buildLongRecords,
  buildReplacedMeterRecords,
  buildSaleRecords,
  createLink,
} from '../../test/sharing';
import { openSignedIn, openSignedOut } from '../support/fixtures';
import { defineScene } from '../support/scenes';
import { openPublicHistory, openServiceBook, openShareExport } from '../support/sharing';

defineScene('sharing-links', async (page) => {
  const records = buildSaleRecords();
  const account = await openShareExport(page, records);
  const oldLink = await createLink(account, records.bikes[0].id, false);
  await account.client.post(`/links/${oldLink.id}/revoke`);
  await createLink(account, records.bikes[0].id);
  await page.getByText('Active · costs hidden').waitFor();
});

defineScene('sharing-offline', async (page) => {
  await openShareExport(page, buildSaleRecords());
  await page.context().setOffline(true);
  await page.getByText(/needs a connection/).waitFor();
});

defineScene('sharing-unsynced', async (page) => {
  const changes = buildSaleRecords();
  const bikePath = `/garage/${changes.bikes[0].id}`;
  // The server rejects the service, because its date is in the future.
  await openSignedIn(page, { changes, path: `${bikePath}/log`, today: '2099-01-01' });
  await page.getByRole('textbox', { name: /work/i }).fill('Chain slack');
  await page.getByRole('button', { name: 'Save service' }).click();
  await page.getByRole('button', { name: 'Save service' }).waitFor({ state: 'detached' });
  await page.goto(`${bikePath}/share`);
  await page.getByRole('button', { name: 'Create link' }).click();
  await page.getByRole('button', { name: 'Review changes' }).waitFor();
});

defineScene('sharing-book', (page) => openServiceBook(page, buildSaleRecords()));

defineScene('sharing-book-empty', (page) => openServiceBook(page, { bikes: [buildBike()] }));

defineScene('sharing-public', (page) => openPublicHistory(page, buildSaleRecords()));

defineScene('sharing-public-long', (page) => openPublicHistory(page, buildLongRecords(1000)));

defineScene('sharing-public-replaced', (page) => {
  const records = buildReplacedMeterRecords({
    make: 'Harley-Davidson',
    model: 'Pan America 1250 Special',
  });
  return openPublicHistory(page, records, { hideCosts: false });
});

defineScene('sharing-public-loading', async (page) => {
  await page.route('**/public/*', () => {});
  await openSignedOut(page, { path: '/history/unknown' });
  await page.getByRole('heading', { name: 'Service history' }).waitFor();
});

defineScene('sharing-public-offline', async (page) => {
  await page.route('**/public/*', (route) => route.abort());
  await openSignedOut(page, { path: '/history/unknown' });
  await page.getByText("You're offline").waitFor();
});

defineScene('sharing-public-revoked', async (page) => {
  await openSignedOut(page, { path: '/history/unknown' });
  await page.getByText('This history is no longer shared').waitFor();
});
