import { useMemo } from 'react';

import type { Meter } from '@/domain/odometer';
import { toDisplayValue } from '@/domain/readings/meterValues';
import type { BikeUnits } from '@/domain/units';
import { useFormatters } from '@/hooks/common/useFormatters';

export interface MeterText {
  /** "9,600 mi" or "12.5 h" */
  formatValue(meter: Meter, storedValue: number): string;
  /** The initial text of a field. */
  formatFieldValue(meter: Meter, storedValue: number | null): string;
}

export function useMeterText(bike: BikeUnits): MeterText {
  const { formatDistance, formatHours, formatInput } = useFormatters();
  return useMemo(
    () => ({
      formatValue: (meter, value) =>
        meter === 'hours' ? formatHours(value) : formatDistance(value, bike),
      formatFieldValue: (meter, value) =>
        formatInput(value === null ? null : toDisplayValue(meter, value, bike)),
    }),
    [bike, formatDistance, formatHours, formatInput],
  );
}
