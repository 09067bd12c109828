import type { Session } from '../api/auth';
import { parseJson } from '../storage/parseJson';
import { deleteSecret, readSecret, subscribeToSecret, writeSecret } from '../storage/secretStorage';

const SESSION_KEY = 'tappet.v1.session';

/** An expired session stays saved, so that the sign-in screen can explain it after a restart. */
export type SavedSession = Session & { isExpired?: boolean };

export function parseSession(text: string | null): SavedSession | null {
  return parseJson<SavedSession>(text, ({ token, user }) => Boolean(token && user?.id));
}

export async function loadSession(): Promise<SavedSession | null> {
  return parseSession(await readSecret(SESSION_KEY));
}

export function saveSession(session: SavedSession): Promise<void> {
  return writeSecret(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(): Promise<void> {
  return deleteSecret(SESSION_KEY);
}

/** Calls `listener` when another browser tab signs in or out. */
export function subscribeToSession(listener: () => void): () => void {
  return subscribeToSecret(SESSION_KEY, listener);
}
