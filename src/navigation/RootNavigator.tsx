import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { FailureView } from '@/components/FailureView';
import { LoadingView } from '@/components/LoadingView';
import { AccountProvider } from '@/context/AccountContext';
import { useSession } from '@/hooks/auth/useSession';
import type { RootStackParamList } from '@/types/navigation';

import { createDeferredScreen } from './createDeferredScreen';
import { HomeTabs } from './HomeTabs';
import { createSignedInLinking, createSignedOutLinking } from './linking';
import { STACK_ROUTES, type StackRoute, type StackRouteName } from './routes';
import { renderScreenLayout } from './ScreenLayout';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useRequestedLink } from './useRequestedLink';

const PRESENTATION_OPTIONS: Record<StackRoute['presentation'], NativeStackNavigationOptions> = {
  page: {},
  // A card, not a native modal, so that toasts stay visible above a form.
  form: { animation: 'slide_from_bottom', animationDuration: 250, gestureEnabled: false },
  sheet: {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  },
};

const Stack = createNativeStackNavigator<RootStackParamList>();
const PublicHistoryScreen = createDeferredScreen('PublicHistoryScreen');

const stackScreens = (Object.keys(STACK_ROUTES) as StackRouteName[]).map((name) => (
  <Stack.Screen
    key={name}
    name={name}
    component={createDeferredScreen(`${name}Screen`)}
    layout={renderScreenLayout}
    options={PRESENTATION_OPTIONS[STACK_ROUTES[name].presentation]}
  />
));

/** Sign-in needs the form libraries, which a signed-in start should not wait to evaluate. */
function getSignInScreen(): ComponentType {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- getComponent is synchronous.
  return require('@/screens/auth/SignInScreen').SignInScreen;
}

export function RootNavigator(): ReactElement {
  const { status, user } = useSession();
  const link = useRequestedLink(user?.id);

  if (status === 'loading') return <LoadingView />;
  if (status === 'signedOut' || !user) {
    return (
      <ThemedNavigationContainer createLinking={createSignedOutLinking} initialLink={link}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" getComponent={getSignInScreen} />
          <Stack.Screen name="PublicHistory" component={PublicHistoryScreen} />
        </Stack.Navigator>
      </ThemedNavigationContainer>
    );
  }
  // The key remounts every screen when the account changes.
  return (
    <AccountProvider
      key={user.id}
      renderLoading={() => <LoadingView />}
      renderError={(retry) => <FailureView kind="loadFailure" onRetry={retry} />}
    >
      <ThemedNavigationContainer createLinking={createSignedInLinking} initialLink={link}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeTabs} />
          {stackScreens}
        </Stack.Navigator>
      </ThemedNavigationContainer>
    </AccountProvider>
  );
}
