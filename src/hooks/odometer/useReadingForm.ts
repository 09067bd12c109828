import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { getTrackedMeters, type Meter } from '@/domain/odometer';
import type { MeterRecords } from '@/domain/readings/meterRecords';
import { toStoredValues } from '@/domain/readings/meterValues';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { type Form, useForm } from '@/hooks/forms/useForm';
import type { OdometerReading } from '@/types/records';

import { type MeterTexts, useMeterFields } from './useMeterFields';
import { type MeterQuestion, useMeterReview } from './useMeterReview';

export interface ReadingForm {
  form: Form<MeterTexts & { date: string }>;
  question: MeterQuestion | null;
}

/** Edits `reading`, which is either stored or new. */
export function useReadingForm(
  records: MeterRecords,
  reading: OdometerReading,
  onSaved: () => void,
): ReadingForm {
  const { t } = useTranslation();
  const { bike } = records;
  const { pastDate } = useFieldSchemas();
  const { schemas, toTexts } = useMeterFields(bike);
  const { question, reviewEntry } = useMeterReview(records);
  const saveChanges = useSaveChanges();

  const createValueSchema = (meter: Meter) =>
    schemas[meter].test(
      'anyValue',
      t(`odometer.${meter}.required`),
      (_value, { parent }) =>
        meter !== getTrackedMeters(bike)[0] || (parent.odometer ?? parent.engineHours) !== null,
    );

  const form = useForm({
    initialValues: { date: reading.date, ...toTexts(reading) },
    schema: object({
      date: pastDate.required(t('common.validation.date')),
      odometer: createValueSchema('distance'),
      engineHours: createValueSchema('hours'),
    }),
    async onSubmit({ date, ...typedValues }) {
      const values = toStoredValues(bike, typedValues, reading);
      const record = { ...reading, ...values, date };
      const changes = await reviewEntry({ entity: 'odometerReadings', record });
      if (changes && (await saveChanges(changes))) onSaved();
    },
  });
  return { form, question };
}
