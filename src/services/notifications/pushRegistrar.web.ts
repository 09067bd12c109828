import type { PushRegistrar } from '@/types/services';

/** A browser has no APNs or FCM device token. */
export const pushRegistrar: PushRegistrar = {
  getToken: async () => null,
};
