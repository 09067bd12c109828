import type { BikeStatus } from '@/domain/bikeStatus';
import { useToday } from '@/hooks/common/useToday';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { usePreferences } from '@/hooks/data/usePreferences';
import type { Bike } from '@/types/records';

import { getCachedBikeStatus } from './bikeStatusCache';

/** The meters, job statuses and storage state of `bike`. Stable until a record or the date changes. */
export function useBikeStatus(bike: Bike): BikeStatus {
  return getCachedBikeStatus({
    bike,
    jobs: useBikeRecords('jobs', bike.id),
    readings: useBikeRecords('odometerReadings', bike.id),
    logs: useBikeRecords('serviceLogs', bike.id),
    sessions: useBikeRecords('storageSessions', bike.id),
    batteryChecks: useBikeRecords('batteryChecks', bike.id),
    preferences: usePreferences(),
    today: useToday(),
  });
}
