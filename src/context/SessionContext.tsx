import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

import { subscribeToSession } from '@/services/session/savedSession';
import { createSessionManager, type SessionManager } from '@/services/session/sessionManager';
import { deviceStorage } from '@/services/storage/deviceStorage';

import { useServices } from './ServicesContext';

const SessionContext = createContext<SessionManager | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl } = useServices();
  const [manager] = useState(() => createSessionManager(apiUrl, deviceStorage));

  useEffect(() => {
    void manager.restoreSession();
    return subscribeToSession(manager.restoreSession);
  }, [manager]);

  return <SessionContext value={manager}>{children}</SessionContext>;
}

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionContext);
  if (!manager) throw new Error('useSessionManager requires a SessionProvider.');
  return manager;
}
