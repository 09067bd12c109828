import { useMemo } from 'react';

import { getTrackedMeters, type Meter } from '@/domain/odometer';
import {
  getMaximumDisplayValue,
  type MeterValues,
  toDisplayValue,
} from '@/domain/readings/meterValues';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { FieldSchemas } from '@/hooks/forms/fieldSchemas';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import type { Bike } from '@/types/records';

export type MeterTexts = Record<keyof MeterValues, string>;

export interface MeterFields {
  /** They parse a typed value. The result is in the display unit. */
  schemas: Record<Meter, FieldSchemas['odometer']>;
  /** The initial text of a field. It is empty for a meter that the bike does not track. */
  toText(meter: Meter, storedValue: number | null): string;
  toTexts(storedValues: MeterValues): MeterTexts;
}

export function useMeterFields(bike: Bike): MeterFields {
  const { createNumber } = useFieldSchemas();
  const { formatInput } = useFormatters();

  return useMemo(() => {
    const createSchema = (meter: Meter, decimalCount: number) =>
      createNumber({ max: getMaximumDisplayValue(meter, bike), decimalCount });

    function toText(meter: Meter, storedValue: number | null): string {
      if (storedValue === null || !getTrackedMeters(bike).includes(meter)) return '';
      return formatInput(toDisplayValue(meter, storedValue, bike));
    }

    return {
      schemas: { distance: createSchema('distance', 0), hours: createSchema('hours', 1) },
      toText,
      toTexts: ({ odometer, engineHours }) => ({
        odometer: toText('distance', odometer),
        engineHours: toText('hours', engineHours),
      }),
    };
  }, [bike, createNumber, formatInput]);
}
