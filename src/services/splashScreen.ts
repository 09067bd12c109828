import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { IconSet } from '@/theme/iconSet';

/** Without this call, the splash screen ends at the first frame, before any screen has data. */
export function retainSplashScreen(): void {
  void preventAutoHideAsync();
}

/** Waits for the icon font, so that the first screen appears complete. */
export function hideSplashScreen(): void {
  IconSet.loadFont().then(hide, hide);
}
