import { getDevicePushTokenAsync, getPermissionsAsync } from 'expo-notifications';

import type { PushRegistrar } from '@/types/services';

/** Provides the raw APNs or FCM token, which involves no push vendor. */
export const pushRegistrar: PushRegistrar = {
  async getToken() {
    const { granted } = await getPermissionsAsync();
    if (!granted) return null;
    try {
      const { data } = await getDevicePushTokenAsync();
      return typeof data === 'string' ? data : null;
    } catch {
      // The call throws in Expo Go on Android and in a build without push credentials.
      return null;
    }
  },
};
