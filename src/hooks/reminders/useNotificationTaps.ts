import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { deviceNotifications } from '@/services/notifications/deviceNotifications';

/** Opens the bike of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      deviceNotifications.subscribeToTaps((target) => navigation.navigate('BikeDetail', target)),
    [navigation],
  );
}
