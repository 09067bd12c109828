import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createLogDraft, type LogSources } from '@/domain/logging/logDraft';
import { getCurrentValues } from '@/domain/readings/meterValues';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useToday } from '@/hooks/common/useToday';
import { usePreferences } from '@/hooks/data/usePreferences';
import type { Bike, ServiceLog } from '@/types/records';

/** Returns `storedLog`, or else a new log whose meter values follow the bike's for today. */
export function useLogDraft(
  bike: Bike,
  storedLog: ServiceLog | undefined,
  sources: LogSources,
): ServiceLog {
  const { createId } = useServices();
  const today = useToday();
  const { currencyDefault: currency } = usePreferences();
  const { meters, activeJobs } = useBikeStatus(bike);
  const [newLog] = useState(() => {
    const activeJobIds = activeJobs.map(({ job }) => job.id);
    return createLogDraft(
      { id: createId(), bikeId: bike.id, today, currency, activeJobIds },
      sources,
    );
  });
  // A form that stays open past midnight keeps its meter values.
  const [isPrefilled] = useState(newLog.date === today);
  return storedLog ?? (isPrefilled ? { ...newLog, ...getCurrentValues(bike, meters) } : newLog);
}
