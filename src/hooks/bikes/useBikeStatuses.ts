import { useMemo } from 'react';

import type { BikeStatus } from '@/domain/bikeStatus';
import { useToday } from '@/hooks/common/useToday';
import { NO_RECORDS } from '@/hooks/data/useBikeRecords';
import { usePreferences } from '@/hooks/data/usePreferences';
import { useRecords } from '@/hooks/data/useRecords';
import { useRecordsByBike } from '@/hooks/data/useRecordsByBike';

import { getCachedBikeStatus } from './bikeStatusCache';

/** The status of each bike that is not archived, in creation order. */
export function useBikeStatuses(): BikeStatus[] {
  const bikes = useRecords('bikes');
  const jobs = useRecordsByBike('jobs');
  const readings = useRecordsByBike('odometerReadings');
  const logs = useRecordsByBike('serviceLogs');
  const sessions = useRecordsByBike('storageSessions');
  const batteryChecks = useRecordsByBike('batteryChecks');
  const preferences = usePreferences();
  const today = useToday();
  return useMemo(
    () =>
      bikes
        .filter((bike) => !bike.archived)
        .map((bike) =>
          getCachedBikeStatus({
            bike,
            jobs: jobs.get(bike.id) ?? NO_RECORDS,
            readings: readings.get(bike.id) ?? NO_RECORDS,
            logs: logs.get(bike.id) ?? NO_RECORDS,
            sessions: sessions.get(bike.id) ?? NO_RECORDS,
            batteryChecks: batteryChecks.get(bike.id) ?? NO_RECORDS,
            preferences,
            today,
          }),
        ),
    [bikes, jobs, readings, logs, sessions, batteryChecks, preferences, today],
  );
}
