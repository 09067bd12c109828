import { useStore } from 'zustand';

import { useSessionManager } from '@/context/SessionContext';
import type { SessionManager, SessionState } from '@/services/session/sessionManager';
import type { User } from '@/types/records';

export type SessionControls = Pick<SessionState, 'status' | 'signedOutReason' | 'lastEmail'> &
  Pick<SessionManager, 'startSession' | 'signOut' | 'deleteAccount'> & { user: User | null };

export function useSession(): SessionControls {
  const { state, startSession, signOut, deleteAccount } = useSessionManager();
  const { status, session, signedOutReason, lastEmail } = useStore(state);
  const user = session?.user ?? null;
  return { status, user, signedOutReason, lastEmail, startSession, signOut, deleteAccount };
}
