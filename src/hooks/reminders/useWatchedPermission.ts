import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { permissionState, refreshPermissionState } from '@/services/notifications/permissionState';
import type { NotificationPermission } from '@/types/notifications';

/** Keeps the shared permission state current while mounted. Null until the first read. */
export function useWatchedPermission(): NotificationPermission | null {
  useEffect(() => {
    // A failed read leaves the previous state until the next return to the foreground.
    const refresh = (): void => void refreshPermissionState().catch(() => undefined);
    refresh();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refresh();
    });
    return () => {
      subscription.remove();
      permissionState.setState(permissionState.getInitialState());
    };
  }, []);
  return useStore(permissionState, (state) => state.permission);
}
