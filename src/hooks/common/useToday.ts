import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { type CalendarDate, toCalendarDate } from '@/domain/dates';

/** Polling also follows a change of the device's clock, unlike a midnight timer. */
const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The rider's local date. The component renders again when it changes. */
export function useToday(): CalendarDate {
  const services = useServices();
  const getToday = useCallback(() => toCalendarDate(services.getCurrentTime()), [services]);
  return useSyncExternalStore(subscribeToClock, getToday);
}
