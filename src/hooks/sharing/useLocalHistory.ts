import { useMemo } from 'react';

import { buildPublicHistory, type PublicHistory } from '@/domain/sharing/publicHistory';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useBikeHistory } from '@/hooks/export/useBikeHistory';
import type { Bike } from '@/types/records';

/** What a buyer may see of `bike`, built from the records on this device. */
export function useLocalHistory(bike: Bike, hideCosts: boolean): PublicHistory {
  const jobs = useBikeRecords('jobs', bike.id);
  const records = useBikeHistory(bike.id);
  return useMemo(
    () => buildPublicHistory({ bike, jobs, ...records }, { hideCosts }),
    [bike, jobs, records, hideCosts],
  );
}
