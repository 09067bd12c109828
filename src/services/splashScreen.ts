import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Without this call, the splash screen ends at the first frame, before any screen has data. */
export function retainSplashScreen(): void {
  void preventAutoHideAsync();
}

/** Waits for the icon font, so that the first screen appears complete. */
export function hideSplashScreen(): void {
  MaterialIcons.loadFont().then(hide, hide);
}
