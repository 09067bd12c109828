import {
  AuthRequest,
  type AuthRequestConfig,
  type DiscoveryDocument,
  Prompt,
} from 'expo-auth-session';

export const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
} satisfies DiscoveryDocument;

export function createGoogleRequest(config: AuthRequestConfig): AuthRequest {
  return new AuthRequest({ ...config, scopes: ['openid', 'email'], prompt: Prompt.SelectAccount });
}

/** Resolves to Google's response parameters, or to null when the rider cancels. */
export async function promptForAccount(
  request: AuthRequest,
): Promise<Record<string, string> | null> {
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'success') return result.params;
  if (result.type !== 'error' || result.params.error === 'access_denied') return null;
  throw result.error ?? new Error('The Google authorization request failed.');
}
