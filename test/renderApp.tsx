import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';

// Loading every screen takes seconds. Here it does not count against a test's timeout.
import '@/navigation/deferredScreens';
import { pushRegistrar } from '@/services/notifications/pushRegistrar';
import { removeSession, saveSession } from '@/services/session/savedSession';
import type { Schemas } from '@/types/records';
import type { AppServices } from '@/types/services';

import { createApp } from '../App';
import { createAccount, type TestAccount, TODAY } from './accounts';
import { startNetworkProxy } from './networkProxy';

interface DeviceOptions {
  /** The deep link that launches the app, such as `/garage/<id>`. */
  path?: string;
  today?: string;
  services?: Partial<AppServices>;
}

const alertSpy = jest.spyOn(Alert, 'alert');
let proxy: Awaited<ReturnType<typeof startNetworkProxy>> | undefined;

afterEach(async () => {
  cleanup();
  proxy?.close();
  alertSpy.mockClear();
  await removeSession();
  await AsyncStorage.clear();
});

/** Renders the whole app on a new device that is not signed in. */
export async function renderSignedOutApp({ path, today = TODAY, services }: DeviceOptions = {}) {
  const network = (proxy = await startNetworkProxy());
  let currentDate = today;
  const App = createApp({
    apiUrl: network.url,
    getCurrentTime: createClock(() => currentDate),
    createId: randomUUID,
    pushRegistrar,
    googleSignIn: null,
    ...services,
  });
  jest.mocked(NetInfo.addEventListener).mockClear();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `tappet://${path}` : null);
  let view = render(<App />);

  return {
    /** Switches airplane mode. */
    async setOffline(isOffline: boolean) {
      network.setConnected(!isOffline);
      await act(async () => {
        for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) {
          listener({ isConnected: !isOffline });
        }
      });
    },
    /** Quits and launches the app with the same storage, optionally on another date. */
    restart(options: { today?: string } = {}) {
      view.unmount();
      currentDate = options.today ?? currentDate;
      jest.mocked(NetInfo.addEventListener).mockClear();
      view = render(<App />);
    },
  };
}

/** Creates an account that holds `changes` and renders the app signed in to it. */
export async function renderApp({
  changes,
  account,
  ...options
}: DeviceOptions & { changes?: Schemas['Changes']; account?: TestAccount } = {}) {
  const signedInAccount = account ?? (await createAccount(changes));
  await saveSession(signedInAccount.session);
  return { account: signedInAccount, ...(await renderSignedOutApp(options)) };
}

/** Waits for a system alert, presses one of its buttons and returns its texts. */
export async function pressAlertButton(label: string) {
  await waitFor(() => expect(alertSpy).toHaveBeenCalled());
  const [title, message, buttons] = alertSpy.mock.lastCall;
  expect(buttons.map(({ text }) => text)).toContain(label);
  alertSpy.mockClear();
  await act(async () => buttons.find(({ text }) => text === label).onPress());
  return { title, message };
}

/** A clock that runs from noon of the given date. */
function createClock(getDate: () => string) {
  const startTime = Date.now();
  return () => new Date(new Date(`${getDate()}T12:00:00`).getTime() + Date.now() - startTime);
}
