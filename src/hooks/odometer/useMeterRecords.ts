import { useMemo } from 'react';

import type { BikeMeters } from '@/domain/odometer';
import type { MeterRecords } from '@/domain/readings/meterRecords';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import type { Bike } from '@/types/records';

export function useMeterRecords(bike: Bike): { records: MeterRecords; meters: BikeMeters } {
  const readings = useBikeRecords('odometerReadings', bike.id);
  const logs = useBikeRecords('serviceLogs', bike.id);
  const jobs = useBikeRecords('jobs', bike.id);
  const sessions = useBikeRecords('storageSessions', bike.id);
  const records = useMemo(
    () => ({ bike, readings, logs, jobs, sessions }),
    [bike, readings, logs, jobs, sessions],
  );
  const { meters } = useBikeStatus(bike);
  return { records, meters };
}
