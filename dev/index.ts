import { registerRootComponent } from 'expo';

import { createApp } from '../App';
import { createId } from '../src/services/createId';
import { pushRegistrar } from '../src/services/notifications/pushRegistrar';
import { getMetroHost } from './metroHost';
import { API_PORT, DEMO_EMAIL } from './settings';

registerRootComponent(
  createApp({
    apiUrl: `http://${getMetroHost()}:${API_PORT}`,
    getCurrentTime: () => new Date(),
    createId,
    pushRegistrar,
    // Only the dev server's Google verifier accepts this token.
    googleSignIn: { requestIdToken: async () => `dev-google:${DEMO_EMAIL}` },
  }),
);
