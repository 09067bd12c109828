import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParamList } from '@/types/navigation';

import { STACK_ROUTES } from './routes';

type Linking = LinkingOptions<RootStackParamList>;

export function createSignedInLinking(): Linking {
  const stackPaths = Object.entries(STACK_ROUTES).map(([name, { path }]) => [name, path]);
  return {
    prefixes: [createURL('/')],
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
    prefixes: [createURL('/')],
    // The wildcard keeps the requested URL, which opens after sign-in.
    config: { screens: { PublicHistory: STACK_ROUTES.PublicHistory.path, SignIn: '*' } },
  };
}
