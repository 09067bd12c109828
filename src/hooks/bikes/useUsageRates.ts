import { useMemo } from 'react';

import type { BikeStatus } from '@/domain/bikeStatus';
import { estimateUsageRates, type UsageRates } from '@/domain/forecast';
import { useToday } from '@/hooks/common/useToday';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';

export function useUsageRates({ bike, meters }: BikeStatus): UsageRates {
  const readings = useBikeRecords('odometerReadings', bike.id);
  const logs = useBikeRecords('serviceLogs', bike.id);
  const sessions = useBikeRecords('storageSessions', bike.id);
  const today = useToday();
  return useMemo(
    () => estimateUsageRates({ meters, records: [...readings, ...logs], sessions }, today),
    [meters, readings, logs, sessions, today],
  );
}
