import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { useSession } from '@/hooks/auth/useSession';
import { useRecords } from '@/hooks/data/useRecords';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useSyncNow } from '@/hooks/data/useSyncNow';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { useUser } from '@/hooks/data/useUser';
import '@/i18n/setup';
import { getDeviceTimeZone } from '@/services/accountDefaults';
import { loadSession, saveSession } from '@/services/session/savedSession';
import { createAccount, getInboxClient } from '@test/accounts';
import { buildShop } from '@test/builders';
import { startNetworkProxy } from '@test/networkProxy';

import { AccountProvider } from './AccountContext';
import { ServicesProvider } from './ServicesContext';
import { SessionProvider } from './SessionContext';

const WAIT_OPTIONS = { timeout: 20_000 };
let account;
let proxy;
let session;
let data;

function DataProbe({ onRender }) {
  const [shops, user, status] = [useRecords('shops'), useUser(), useSyncStatus()];
  onRender({ shops, user, ...status, saveChanges: useSaveChanges(), syncNow: useSyncNow() });
  return null;
}

function SessionProbe({ onRender, children }) {
  const currentSession = useSession();
  onRender(currentSession);
  if (!currentSession.user) return null;
  return (
    <AccountProvider
      key={currentSession.user.id}
      renderLoading={() => null}
      renderError={() => null}
    >
      {children}
    </AccountProvider>
  );
}

const waitUntil = (assertion) => waitFor(assertion, WAIT_OPTIONS);

function waitUntilSynced({ user }) {
  const expected = { user: { id: user.id }, hasCompletedFirstSync: true, pendingCount: 0 };
  return waitUntil(() => expect(data).toMatchObject({ ...expected, isSyncing: false }));
}

function saveShops(count) {
  const changes = Array.from({ length: count }, () => ({ entity: 'shops', record: buildShop() }));
  return act(() => data.saveChanges(changes));
}

/** Queues `count` shops offline, ends the session on the server, and reconnects. */
async function expireWithQueue(count) {
  proxy.setConnected(false);
  await saveShops(count);
  await account.client.delete('/auth/session');
  proxy.setConnected(true);
  await act(() => data.syncNow());
  await waitUntil(async () => expect((await loadSession()).isExpired).toBe(true));
}

async function signIn(email) {
  const { data: newSession } = await getInboxClient().post('/api/sessions', { email });
  data = undefined;
  await act(() => session.startSession(newSession));
  await waitUntilSynced(newSession);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  [account, proxy] = await Promise.all([createAccount(), startNetworkProxy()]);
  await saveSession(account.session);
  render(
    <ServicesProvider services={{ apiUrl: proxy.url, getCurrentTime: () => new Date() }}>
      <SessionProvider>
        <SessionProbe onRender={(value) => (session = value)}>
          <DataProbe onRender={(value) => (data = value)} />
        </SessionProbe>
      </SessionProvider>
    </ServicesProvider>,
  );
  await waitUntilSynced(account.session);
});
afterEach(() => proxy.close());

test("the account gets the device's time zone", async () => {
  await waitUntil(() => expect(data.user.timeZone).toBe(getDeviceTimeZone()));
  expect((await account.client.get('/me')).data.timeZone).toBe(getDeviceTimeZone());
});

test('a failed save shows a toast and resolves to false', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full.'));
  expect(await saveShops(1)).toBe(false);
  expect(showToast).toHaveBeenCalledWith({ type: 'error', text1: expect.stringMatching(/space/) });
});

test('an expired session keeps a full queue for the next sign-in', async () => {
  await expireWithQueue(1_200);
  expect(session).toMatchObject({ signedOutReason: 'session_expired', lastEmail: account.email });
  await signIn(account.email);
  expect(data.shops).toHaveLength(1_200);
});

test('another account neither sees nor pushes the queue of an expired session', async () => {
  const otherAccount = await createAccount();
  await expireWithQueue(1);
  await signIn(otherAccount.email);
  expect(data.shops).toEqual([]);
  expect((await otherAccount.pullRecords()).shops).toBeUndefined();

  await act(() => session.signOut());
  await signIn(account.email);
  expect(data.shops).toHaveLength(1);
});

test.each([
  ['signing out', () => session.signOut(), null],
  ['deleting the account', () => session.deleteAccount(), 'account_deleted'],
  ['a deletion on another device', () => account.client.delete('/me'), 'account_deleted'],
])('%s clears the device', async (_name, endSession, signedOutReason) => {
  await saveShops(1);
  await act(endSession);
  await waitUntil(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(session).toMatchObject({ status: 'signedOut', signedOutReason });
  expect(await loadSession()).toBeNull();
});
