import { ResponseType } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createId } from '@/services/createId';
import type { GoogleSignIn } from '@/types/services';

import { createGoogleRequest, promptForAccount } from './googleRequest';

/** A browser cannot keep a client secret, so Google returns the ID token directly. */
async function requestIdToken(clientId: string): Promise<string | null> {
  const request = createGoogleRequest({
    clientId,
    redirectUri: window.location.origin,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: createId() },
  });
  return (await promptForAccount(request))?.id_token ?? null;
}

export function createGoogleSignIn(): GoogleSignIn | null {
  const clientId: string | undefined = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!clientId) return null;
  // Google redirects its popup to this app, which hands the response to the opener.
  maybeCompleteAuthSession();
  return { requestIdToken: () => requestIdToken(clientId) };
}
