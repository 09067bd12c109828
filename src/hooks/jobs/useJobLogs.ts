import { useMemo } from 'react';

import type { BikeStatus } from '@/domain/bikeStatus';
import { sortNewestFirst } from '@/domain/history/order';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import type { ServiceLog } from '@/types/records';

/** The logs that list the job, newest first. */
export function useJobLogs({ bike, meters }: BikeStatus, jobId: string): ServiceLog[] {
  const logs = useBikeRecords('serviceLogs', bike.id);
  return useMemo(() => {
    const jobLogs = logs.filter((log) => log.jobIds.includes(jobId));
    return sortNewestFirst(jobLogs, meters);
  }, [logs, jobId, meters]);
}
