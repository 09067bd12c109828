import { render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { LocaleProvider } from '@/context/LocaleContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { ThemeProvider } from '@/context/ThemeContext';
import '@/i18n/setup';

import { TODAY } from './accounts';

const services = { getCurrentTime: () => new Date(`${TODAY}T12:00:00`) };

function Providers({ children }) {
  return (
    <ServicesProvider services={services}>
      <ThemeProvider>
        <LocaleProvider>
          <View testID="themed-content">{children}</View>
        </LocaleProvider>
      </ThemeProvider>
    </ServicesProvider>
  );
}

/** Renders a primitive without an account or a navigator. */
export async function renderComponent(element: ReactElement) {
  render(element, { wrapper: Providers });
  await waitFor(() => screen.getByTestId('themed-content'));
}

/** Skips a test under the other platform's preset. */
export function testOnPlatform(platform: 'ios' | 'android') {
  return Platform.OS === platform ? test : test.skip;
}
