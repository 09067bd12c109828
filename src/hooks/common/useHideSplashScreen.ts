import { useEffect } from 'react';

import { hideSplashScreen } from '@/services/splashScreen';

/** For a view that can appear instead of the navigator, which normally ends the splash screen. */
export function useHideSplashScreen(): void {
  useEffect(hideSplashScreen, []);
}
