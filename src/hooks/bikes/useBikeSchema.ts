import { useTranslation } from 'react-i18next';
import { object, type ObjectSchema, string } from 'yup';

import { toLocalDate } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import type { Meter } from '@/domain/odometer';
import type { MeterValues } from '@/domain/readings/meterValues';
import { useToday } from '@/hooks/common/useToday';
import { hiddenFieldSchema } from '@/hooks/forms/hiddenFieldSchema';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import type { Bike } from '@/types/records';

/** What decides which meter values a bike form asks for. */
export interface MeterQuestion extends Pick<Bike, 'make' | 'model'> {
  /** Null until the rider chooses. */
  meterType: Bike['meterType'] | null;
}

export type BikeFormValues = MeterQuestion &
  Pick<Bike, 'nickname' | 'displayUnit'> &
  Record<'year' | 'purchaseDate' | keyof MeterValues, string>;

export type BikeFormOutput = MeterQuestion &
  MeterValues &
  Pick<Bike, 'year' | 'nickname' | 'displayUnit' | 'purchaseDate'>;

/** The rules of both bike forms. A meter outside `listAskedMeters` is hidden and becomes null. */
export function useBikeSchema(
  listAskedMeters: (question: MeterQuestion) => Meter[],
): ObjectSchema<BikeFormOutput> {
  const { t } = useTranslation();
  const fields = useFieldSchemas();
  const yearRange = { min: LIMITS.minimumYear, max: toLocalDate(useToday()).getFullYear() + 1 };
  const yearMessage = t('bikes.yearRange', yearRange);

  function createMeterSchema(meter: Meter, name: keyof MeterValues): typeof fields.odometer {
    return fields[name].when(['make', 'model', 'meterType'], ([make, model, meterType], schema) =>
      listAskedMeters({ make, model, meterType }).includes(meter)
        ? schema.required(t(`bikes.${name}Required`))
        : hiddenFieldSchema,
    );
  }

  return object({
    make: fields.name.required(t('bikes.makeRequired')),
    model: fields.name.required(t('bikes.modelRequired')),
    year: fields
      .createNumber(yearRange)
      .typeError(yearMessage)
      .min(yearRange.min, yearMessage)
      .max(yearRange.max, yearMessage)
      .required(yearMessage),
    odometer: createMeterSchema('distance', 'odometer'),
    engineHours: createMeterSchema('hours', 'engineHours'),
    displayUnit: string<Bike['displayUnit']>().required(),
    meterType: string<Bike['meterType']>().nullable().defined(),
    nickname: fields.name,
    purchaseDate: fields.pastDate,
  });
}
