import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { openAccount, type Account } from '@/services/session/account';

import { useServices } from './ServicesContext';
import { useSessionManager } from './SessionContext';

const AccountContext = createContext<Account | null>(null);

interface AccountProviderProps {
  renderLoading(): ReactNode;
  renderError(retry: () => void): ReactNode;
  children: ReactNode;
}

/** Loads the signed-in account's data and keeps it in sync. Mount it with the user's id as key. */
export function AccountProvider(props: AccountProviderProps): ReactNode {
  const services = useServices();
  const sessionManager = useSessionManager();
  const client = useStore(sessionManager.state, (state) => state.client);
  const [account, setAccount] = useState<Account | 'loading' | 'failed'>('loading');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const { session } = sessionManager.state.getState();
    if (!session) return undefined;
    let isMounted = true;
    let stopAccount: (() => void) | undefined;
    openAccount({ services, sessionManager, session, client }).then(
      (openedAccount) => {
        if (!isMounted) return;
        stopAccount = openedAccount.start();
        setAccount(openedAccount);
      },
      () => isMounted && setAccount('failed'),
    );
    return () => {
      isMounted = false;
      stopAccount?.();
    };
  }, [services, sessionManager, client, attemptCount]);

  function retry(): void {
    setAccount('loading');
    setAttemptCount(attemptCount + 1);
  }

  if (account === 'loading') return props.renderLoading();
  if (account === 'failed') return props.renderError(retry);
  return <AccountContext value={account}>{props.children}</AccountContext>;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider.');
  return account;
}
