import { useMemo } from 'react';

import type { BikeHistory } from '@/domain/export/csvFormat';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';

export function useBikeHistory(bikeId: string): BikeHistory {
  const logs = useBikeRecords('serviceLogs', bikeId);
  const readings = useBikeRecords('odometerReadings', bikeId);
  const repairs = useBikeRecords('repairItems', bikeId);
  return useMemo(() => ({ logs, readings, repairs }), [logs, readings, repairs]);
}
