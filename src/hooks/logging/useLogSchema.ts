import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { array, boolean, mixed, object, type ObjectSchema, string } from 'yup';

import type { Place } from '@/domain/logging/places';
import type { Meter } from '@/domain/odometer';
import type { MeterValues } from '@/domain/readings/meterValues';
import { useToday } from '@/hooks/common/useToday';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useMeterFields } from '@/hooks/odometer/useMeterFields';
import type { Bike, ServiceLog } from '@/types/records';

type EditedProperty = 'date' | 'jobIds' | 'title' | 'cost' | 'currency' | 'notes' | 'privateNotes';

/** The parsed form. Its meter values are in the display unit. */
export type LogOutput = Pick<ServiceLog, EditedProperty> & MeterValues & { place: Place };

/** A log dated today needs a value for each meter that has one in `currentValues`. */
export function useLogSchema(bike: Bike, currentValues: MeterValues): ObjectSchema<LogOutput> {
  const { t } = useTranslation();
  const today = useToday();
  const fields = useFieldSchemas();
  const { schemas } = useMeterFields(bike);
  const { odometer, engineHours } = currentValues;

  return useMemo(() => {
    const hasValue = { distance: odometer !== null, hours: engineHours !== null };
    const createValueSchema = (meter: Meter) =>
      schemas[meter].test(
        'requiredToday',
        t(`odometer.${meter}.required`),
        (value, { parent }) => value !== null || parent.date !== today || !hasValue[meter],
      );

    return object({
      date: fields.pastDate.required(t('common.validation.date')),
      odometer: createValueSchema('distance'),
      engineHours: createValueSchema('hours'),
      jobIds: array(string().required()).required(),
      title: fields.name.test(
        'anyWork',
        t('history.form.workRequired'),
        (title, { parent }) => title !== '' || parent.jobIds.length > 0,
      ),
      cost: fields.amount,
      currency: string().required(),
      place: mixed<Place>().required(),
      notes: fields.note,
      privateNotes: boolean().required(),
    });
  }, [t, today, fields, schemas, odometer, engineHours]);
}
