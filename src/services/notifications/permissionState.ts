import { createStore } from 'zustand/vanilla';

import type { NotificationPermission } from '@/types/notifications';

import { deviceStorage } from '../storage/deviceStorage';
import { deviceNotifications } from './deviceNotifications';

const KEY_PREFIX = 'tappet/v1/notifications/flags/';

/** `offer` invites the rider to turn notifications on, and `denial` suggests email instead. */
export type PermissionBannerKind = 'offer' | 'denial';

type Flag = 'wasRefused' | `${PermissionBannerKind}Dismissed`;

export interface PermissionState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  dismissedBanners: readonly PermissionBannerKind[];
}

export const permissionState = createStore<PermissionState>(() => ({
  permission: null,
  dismissedBanners: [],
}));

/** Call it at launch and on each return to the foreground, since system settings can change it. */
export async function refreshPermissionState(): Promise<void> {
  const [permission, keys] = await Promise.all([
    deviceNotifications.getPermission(),
    deviceStorage.getKeys(KEY_PREFIX),
  ]);
  const hasFlag = (flag: Flag): boolean => keys.includes(KEY_PREFIX + flag);
  permissionState.setState({
    // After one refusal, Android reports the same state as before the first request.
    permission: permission === 'requestable' && hasFlag('wasRefused') ? 'denied' : permission,
    dismissedBanners: (['offer', 'denial'] as const).filter((kind) => hasFlag(`${kind}Dismissed`)),
  });
}

/** If the device cannot store `flag`, its only effect is that a banner appears again. */
function saveFlag(flag: Flag): Promise<void> {
  return deviceStorage.setItem(KEY_PREFIX + flag, 'true').catch(() => undefined);
}

export async function requestPermission(channelName: string): Promise<void> {
  const permission = await deviceNotifications.requestPermission(channelName);
  if (permission === 'requestable') await saveFlag('wasRefused');
  permissionState.setState({ permission: permission === 'requestable' ? 'denied' : permission });
}

export function dismissBanner(kind: PermissionBannerKind): Promise<void> {
  permissionState.setState(({ dismissedBanners }) => ({
    dismissedBanners: [...dismissedBanners, kind],
  }));
  return saveFlag(`${kind}Dismissed`);
}
