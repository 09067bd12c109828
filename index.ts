import { registerRootComponent } from 'expo';

import { getApiUrl } from '@/services/apiUrl';
import { createId } from '@/services/createId';
import { createGoogleSignIn } from '@/services/google/googleSignIn';
import { pushRegistrar } from '@/services/notifications/pushRegistrar';
import { registerServiceWorker } from '@/services/serviceWorker';

import { createApp } from './App';

registerRootComponent(
  createApp({
    apiUrl: getApiUrl(),
    getCurrentTime: () => new Date(),
    createId,
    pushRegistrar,
    googleSignIn: createGoogleSignIn(),
  }),
);

registerServiceWorker();
