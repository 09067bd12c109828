import { useCatalogRefresh } from '@/hooks/schedule/useCatalogRefresh';

/** Keeps the schedule catalog on the device, so that adding a bike works offline. */
export function ScheduleCatalogLoader(): null {
  useCatalogRefresh();
  return null;
}
