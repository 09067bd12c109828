import { useMemo } from 'react';

import type { ImportTarget } from '@/domain/import/types';
import { useToday } from '@/hooks/common/useToday';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { usePreferences } from '@/hooks/data/usePreferences';
import { useRecords } from '@/hooks/data/useRecords';
import { useBikeHistory } from '@/hooks/export/useBikeHistory';
import type { Bike } from '@/types/records';

export function useImportTarget(bike: Bike): ImportTarget {
  const history = useBikeHistory(bike.id);
  const jobs = useBikeRecords('jobs', bike.id);
  const shops = useRecords('shops');
  const defaultCurrency = usePreferences().currencyDefault;
  const today = useToday();
  return useMemo(
    () => ({ ...history, bike, jobs, shops, defaultCurrency, today }),
    [history, bike, jobs, shops, defaultCurrency, today],
  );
}
