import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { User } from '@/types/records';

import { deleteSession, deleteUser, getUser, updateTimeZone, type Session } from '../api/auth';
import { createApiClient, type SessionEndReason } from '../api/client';
import type { ApiResult } from '../api/result';
import { clearLocalReminders } from '../notifications/localReminders';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { clearAccount, rememberExpiredSession } from './previousAccount';
import { loadSession, removeSession, saveSession } from './savedSession';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  session: Session | null;
  signedOutReason: SessionEndReason | null;
  /** The address of the expired session. */
  lastEmail: string | null;
  /** Sends the session's token, if there is one. */
  client: AxiosInstance;
}

export interface SessionManager {
  state: StoreApi<SessionState>;
  /** Adopts the saved session, at the start and after another browser tab changed it. */
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Removes the session and the account's data, including unsynced changes, from the device. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<ApiResult<void>>;
  /** Reads the account, and sets its time zone when it differs from `timeZone`. */
  refreshUser(timeZone: string | null): Promise<void>;
}

export function createSessionManager(apiUrl: string, storage: KeyValueStorage): SessionManager {
  const signedOutState: SessionState = {
    status: 'signedOut',
    session: null,
    signedOutReason: null,
    lastEmail: null,
    client: createApiClient({ apiUrl }),
  };
  const state = createStore<SessionState>(() => ({ ...signedOutState, status: 'loading' }));

  function isCurrent({ token }: Session): boolean {
    return state.getState().session?.token === token;
  }

  function setSignedIn(session: Session): void {
    const onSessionEnd = (reason: SessionEndReason): void => {
      if (!isCurrent(session)) return;
      const ending = reason === 'session_expired' ? expire(session) : clearDevice(session, reason);
      // If storage fails, the session is still saved, and the server ends it again after a restart.
      ending.catch(() => undefined);
    };
    const client = isCurrent(session)
      ? state.getState().client
      : createApiClient({ apiUrl, token: session.token, onSessionEnd });
    state.setState({ ...signedOutState, status: 'signedIn', session, client });
  }

  function setExpired({ email }: User): void {
    state.setState({ ...signedOutState, signedOutReason: 'session_expired', lastEmail: email });
  }

  async function expire(session: Session): Promise<void> {
    setExpired(session.user);
    await rememberExpiredSession(storage, session);
    if (!state.getState().session) await saveSession({ ...session, isExpired: true });
  }

  async function clearDevice(session: Session, reason: SessionEndReason | null): Promise<void> {
    state.setState({ ...signedOutState, signedOutReason: reason });
    await Promise.all([removeSession(), clearAccount(storage, session.user.id)]);
    // Signing out must not depend on the notification module. The next sign-in replaces them too.
    await clearLocalReminders().catch(() => undefined);
  }

  return {
    state,
    async restoreSession() {
      // An unreadable keychain leads to the sign-in screen. The account's data stays.
      const session = await loadSession().catch(() => null);
      if (!session) state.setState(signedOutState);
      else if (session.isExpired) setExpired(session.user);
      else setSignedIn(session);
    },
    async startSession(session) {
      await saveSession(session);
      setSignedIn(session);
    },
    async signOut() {
      const { session, client } = state.getState();
      if (!session) return;
      await clearDevice(session, null);
      // Signing out works offline. The server's session then ends when it expires.
      void deleteSession(client);
    },
    async deleteAccount() {
      const { session, client } = state.getState();
      const result = await deleteUser(client);
      if (result.isOk && session) await clearDevice(session, 'account_deleted');
      return result;
    },
    async refreshUser(timeZone) {
      const { session, client } = state.getState();
      if (!session) return;
      let result = await getUser(client);
      if (result.isOk && timeZone && result.value.timeZone !== timeZone) {
        const updateResult = await updateTimeZone(client, timeZone);
        if (updateResult.isOk) result = updateResult;
      }
      if (!result.isOk || result.value.id !== session.user.id) return;
      if (!isCurrent(session) || shallow(result.value, session.user)) return;
      const refreshedSession = { token: session.token, user: result.value };
      setSignedIn(refreshedSession);
      await saveSession(refreshedSession);
    },
  };
}
