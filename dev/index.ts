import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '../App';
import { createId } from '../src/services/createId';
import { pushRegistrar } from '../src/services/notifications/pushRegistrar';
import { API_PORT, DEMO_EMAIL } from './settings';

// The dev server runs on the computer that serves the bundle. Only phones get hostUri.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;

registerRootComponent(
  createApp({
    apiUrl: `http://${host}:${API_PORT}`,
    getCurrentTime: () => new Date(),
    createId,
    pushRegistrar,
    // Only the dev server's Google verifier accepts this token.
    googleSignIn: { requestIdToken: async () => `dev-google:${DEMO_EMAIL}` },
  }),
);
