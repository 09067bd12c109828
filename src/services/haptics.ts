import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '@/types/haptics';

/** On Android, only the system's own effects obey the rider's touch feedback setting. */
function playEffect(androidEffect: AndroidHaptics, playIosEffect: () => Promise<void>): void {
  const playback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(androidEffect) : playIosEffect();
  // Older versions of Android reject the effects that they lack.
  playback.catch(() => undefined);
}

export const haptics: Haptics = {
  playSuccess: () =>
    playEffect(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
  playSelection: () => playEffect(AndroidHaptics.Clock_Tick, selectionAsync),
};
