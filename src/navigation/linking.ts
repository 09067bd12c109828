import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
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

/** Puts a bike's own screen under its inner screens, so that Back and Save return to the bike. */
const getStateWithBike: Linking['getStateFromPath'] = (path, options) => {
  const state = getStateFromPath(path, options);
  const [homeRoute, route] = state?.routes ?? [];
  const { bikeId }: { bikeId?: string } = route?.params ?? {};
  if (!homeRoute || !route || !bikeId || route.name === 'BikeDetail') return state;
  return { index: 2, routes: [homeRoute, { name: 'BikeDetail', params: { bikeId } }, route] };
};

export function createSignedInLinking(): Linking {
  const stackPaths = Object.entries(STACK_ROUTES).map(([name, { path }]) => [name, path]);
  return {
    prefixes: [getLinkPrefix()],
    getStateFromPath: getStateWithBike,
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
