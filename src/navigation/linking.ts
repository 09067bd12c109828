import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { RootStackParamList } from '@/types/navigation';

import { STACK_ROUTES } from './routes';

type Linking = LinkingOptions<RootStackParamList>;

/** `tappet://` in a build, and the project's `exp://` URL in Expo Go. */
function getLinkPrefix(): string {
  return createURL('/', { scheme: 'tappet' });
}

/** False for the redirect that ends a Google sign-in, which has the app's other scheme. */
export function isAppLink(url: string): boolean {
  return url.split(':')[0] === getLinkPrefix().split(':')[0];
}

export function createSignedInLinking(): Linking {
  const stackPaths = Object.entries(STACK_ROUTES).map(([name, { path }]) => [name, path]);
  return {
    prefixes: [getLinkPrefix()],
    config: {
      // A link to an inner screen gets the tabs under it, so that Back has a target.
      initialRouteName: 'Home',
      screens: {
        Home: { screens: { Garage: '', Shops: 'shops', Settings: 'settings' } },
        ...Object.fromEntries(stackPaths),
      },
    },
  };
}

export function createSignedOutLinking(): Linking {
  return {
    prefixes: [getLinkPrefix()],
    config: {
      // A phone has no address bar, so a shared history needs a screen to go back to.
      initialRouteName: Platform.OS === 'web' ? undefined : 'SignIn',
      // The wildcard keeps the requested URL, which opens after sign-in.
      screens: { PublicHistory: STACK_ROUTES.PublicHistory.path, SignIn: '*' },
    },
  };
}
