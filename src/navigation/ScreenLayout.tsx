import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeferredUpdates } from '@/context/DeferredUpdatesContext';

function ScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <DeferredUpdates isHidden={!useIsFocused()}>{children}</DeferredUpdates>;
}

/** A navigator's `layout` that defers the store updates of a screen while another covers it. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
