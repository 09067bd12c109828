import { randomUUID } from 'node:crypto';

import { createAccount } from '@test/accounts';
import { buildReminderPrefs } from '@test/builders';
import { readSharedFile } from '@test/files';
import { pressAlertButton, renderApp } from '@test/renderApp';
import { AMOUNT_PATTERN, buildSaleRecords, createLink, requestPublicHistory } from '@test/sharing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import * as shareLinkApi from '@/services/api/shareLinks';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { openAccountStore } from '@/store/accountStore';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function createSaleAccount() {
  const records = buildSaleRecords();
  return { records, bikeId: records.bikes[0].id, account: await createAccount(records) };
}

async function openShareExport({ account, bikeId }) {
  const app = await renderApp({ account, path: `/garage/${bikeId}/share` });
  await screen.findByText('Create link');
  return app;
}

async function openWithLink() {
  const sale = await createSaleAccount();
  const link = await createLink(sale.account, sale.bikeId);
  const app = await openShareExport(sale);
  return { ...app, link, url: `${sale.account.session.user.publicUrl}/history/${link.token}` };
}

/** Leaves an edit in the device's queue, as an earlier launch without a connection would. */
async function queueLogEdit(account, record) {
  const store = await openAccountStore({
    storage: deviceStorage,
    userId: account.session.user.id,
    defaultPreferences: buildReminderPrefs({ id: account.session.user.id }),
    getCurrentTime: () => new Date(),
  });
  await store.saveChanges([{ entity: 'serviceLogs', record }]);
}

function loseNextCreationResponse() {
  const { createShareLink } = shareLinkApi;
  jest.spyOn(shareLinkApi, 'createShareLink').mockImplementationOnce(async (...parameters) => {
    await createShareLink(...parameters);
    return { isOk: false, error: { code: 'offline', message: 'The response was lost.' } };
  });
}

async function pressCreateLink(expectedText: string | RegExp = 'Your link is ready') {
  fireEvent.press(screen.getByText('Create link'));
  await screen.findByText(expectedText);
}

afterEach(() => jest.mocked(shareLinkApi.createShareLink).mockRestore?.());

test('acceptance 8: a link serves the history until it is turned off', async () => {
  const { account } = await openShareExport(await createSaleAccount());
  await pressCreateLink();
  const [{ token }] = (await account.pullRecords()).shareLinks;
  expect((await requestPublicHistory(account, token)).data.services).toHaveLength(4);

  fireEvent(screen.getByLabelText(/^Link is on/), 'valueChange', false);
  await pressAlertButton('Turn off');

  expect(await screen.findByText('Off')).toBeOnTheScreen();
  expect((await requestPublicHistory(account, token)).status).toBe(404);
});

test('acceptance 9: a new link hides costs by default', async () => {
  const { account } = await openShareExport(await createSaleAccount());

  await pressCreateLink();

  const [{ token }] = (await account.pullRecords()).shareLinks;
  const { data } = await requestPublicHistory(account, token);
  expect(JSON.stringify(data)).toContain('New tires');
  expect(JSON.stringify(data)).not.toMatch(AMOUNT_PATTERN);
});

test('refuses a link while the server rejects an edit of the bike', async () => {
  const sale = await createSaleAccount();
  await queueLogEdit(sale.account, {
    ...sale.records.serviceLogs[0],
    id: randomUUID(),
    odometer: -1,
  });
  await openShareExport(sale);

  await pressCreateLink("Some changes to this bike haven't synced");

  expect((await sale.account.pullRecords()).shareLinks ?? []).toEqual([]);
});

test('creates one link when the response is lost and the rider retries', async () => {
  const { account } = await openShareExport(await createSaleAccount());
  loseNextCreationResponse();
  await pressCreateLink("The link couldn't be created.");

  await pressCreateLink();

  expect((await account.pullRecords()).shareLinks).toHaveLength(1);
});

test('follows a change of Hide costs between a lost response and the retry', async () => {
  await openShareExport(await createSaleAccount());
  fireEvent(screen.getByLabelText('Hide costs'), 'valueChange', false);
  loseNextCreationResponse();
  await pressCreateLink("The link couldn't be created.");

  fireEvent(screen.getByLabelText('Hide costs'), 'valueChange', true);
  await pressCreateLink();

  expect(screen.getByText('Active · costs hidden')).toBeOnTheScreen();
});

test('keeps a link on when it cannot be turned off offline', async () => {
  const { setOffline } = await openWithLink();
  await setOffline(true);

  fireEvent(screen.getByLabelText(/^Link is on/), 'valueChange', false);
  await pressAlertButton('Turn off');

  expect(await screen.findByText('The link may still be on. Try again.')).toBeOnTheScreen();
  expect(screen.getByText('Active · costs hidden')).toBeOnTheScreen();
});

test('copies the URL of a link', async () => {
  const { url } = await openWithLink();

  fireEvent.press(screen.getByLabelText('Copy link'));

  await screen.findByText('Link copied');
  expect(setStringAsync).toHaveBeenCalledWith(url);
});

test('passes the URL to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { url } = await openWithLink();

  fireEvent.press(screen.getByText('Share'));

  expect(share.mock.lastCall[0]).toMatchObject(Platform.OS === 'ios' ? { url } : { message: url });
});

test('previews a link while signed in', async () => {
  await openWithLink();

  fireEvent.press(screen.getByText('Preview'));

  expect(await screen.findByText('Front brake pads')).toBeOnTheScreen();
});

test('exports a CSV file without the private notes', async () => {
  await openShareExport(await createSaleAccount());

  fireEvent.press(screen.getByText('Export CSV'));
  await pressAlertButton('Leave them out');

  await waitFor(() => expect(readSharedFile().content).toContain('Fork service'));
  expect(readSharedFile().content).not.toContain('SECRET note');
});
