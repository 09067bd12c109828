import { applicationId } from 'expo-application';
import { exchangeCodeAsync } from 'expo-auth-session';
import { Platform } from 'react-native';

import type { GoogleSignIn } from '@/types/services';

import { createGoogleRequest, GOOGLE_ENDPOINTS, promptForAccount } from './googleRequest';

/** Installed apps use the authorization code flow with PKCE. */
async function requestIdToken(clientId: string): Promise<string | null> {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = createGoogleRequest({ clientId, redirectUri });
  const response = await promptForAccount(request);
  if (!response) return null;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: response.code ?? '', extraParams },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error('The Google token response has no id_token.');
  return idToken;
}

export function createGoogleSignIn(): GoogleSignIn | null {
  const clientId: string | undefined =
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  return clientId ? { requestIdToken: () => requestIdToken(clientId) } : null;
}
