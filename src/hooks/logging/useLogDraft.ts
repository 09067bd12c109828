import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createLogDraft, type LogSources } from '@/domain/logging/logDraft';
import { getCurrentValues } from '@/domain/readings/meterValues';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useToday } from '@/hooks/common/useToday';
import { usePreferences } from '@/hooks/data/usePreferences';
import type { Bike, ServiceLog } from '@/types/records';

/** Returns the log that the form opened with. A later sync does not change it. */
export function useLogDraft(
  bike: Bike,
  storedLog: ServiceLog | undefined,
  sources: LogSources,
): ServiceLog {
  const { createId } = useServices();
  const today = useToday();
  const { currencyDefault } = usePreferences();
  const { meters, activeJobs } = useBikeStatus(bike);
  const [draft] = useState(() => {
    if (storedLog) return storedLog;
    const defaults = {
      id: createId(),
      bikeId: bike.id,
      today,
      currency: currencyDefault,
      currentValues: getCurrentValues(bike, meters),
      activeJobIds: activeJobs.map(({ job }) => job.id),
    };
    return createLogDraft(defaults, sources);
  });
  return draft;
}
