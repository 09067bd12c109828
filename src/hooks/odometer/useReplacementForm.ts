import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type InferType, object } from 'yup';

import { type CalendarDate, isCalendarDate } from '@/domain/dates';
import type { Meter } from '@/domain/odometer';
import type { LowerIssue } from '@/domain/readings/meterIssues';
import { type MeterRecords, withoutEntry } from '@/domain/readings/meterRecords';
import { toDisplayValue, toStoredValue } from '@/domain/readings/meterValues';
import {
  findDashValueBefore,
  findReplacement,
  getTotalWithReading,
  withReplacement,
} from '@/domain/readings/replacement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { type Form, useForm } from '@/hooks/forms/useForm';
import { useJobText } from '@/hooks/jobs/useJobText';
import type { OdometerReading } from '@/types/records';

import { useMeterFields } from './useMeterFields';

export interface ReplacementFormOptions {
  records: MeterRecords;
  meter: Meter;
  /** A stored replacement, or a new reading without values. */
  reading: OdometerReading;
  /** The lower value that the replacement must explain, if that is what opened the form. */
  issue?: LowerIssue;
  onSubmit(reading: OdometerReading): Promise<void> | void;
}

export interface ReplacementForm {
  form: Form<{ date: string; finalValue: string; initialValue: string }>;
  /** The bike's total with the typed values. Null while they are invalid. */
  total: number | null;
  /** Keeps an untouched final value equal to the last reading before `date`. */
  handleDateChange(date: string): void;
  handleFinalValueChange(): void;
}

export function useReplacementForm(options: ReplacementFormOptions): ReplacementForm {
  const { records, meter, reading, issue, onSubmit } = options;
  const { bike } = records;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatMeterValue } = useJobText(bike);
  const { pastDate } = useFieldSchemas();
  const { schemas, toText } = useMeterFields(bike);
  const stored = findReplacement(reading);
  const otherRecords = withoutEntry(records, reading.id);
  const findLastValue = (date: CalendarDate) =>
    findDashValueBefore(otherRecords, meter, { date, createdAt: reading.createdAt });

  const valueSchema = schemas[meter].required(t('odometer.valueRequired'));
  const schema = object({
    date: pastDate.required(t('common.validation.date')).test('order', (date, { createError }) => {
      if (!issue || !date || date >= issue.lastReadingDate) return true;
      const lastDate = formatDate(issue.lastReadingDate);
      return createError({ message: t('odometer.replacement.dateTooEarly', { date: lastDate }) });
    }),
    finalValue: valueSchema.test('minimum', (value, { parent, createError }) => {
      const lastValue = parent.date ? findLastValue(parent.date) : null;
      if (lastValue === null || value >= toDisplayValue(meter, lastValue, bike)) return true;
      const text = formatMeterValue(meter, lastValue);
      return createError({ message: t('odometer.replacement.finalTooLow', { value: text }) });
    }),
    initialValue: valueSchema.test('range', (value, { parent, createError }) => {
      if (issue && value > toDisplayValue(meter, issue.enteredValue, bike)) {
        const text = formatMeterValue(meter, issue.enteredValue);
        return createError({ message: t('odometer.atMost', { value: text }) });
      }
      const message = t('odometer.replacement.sameValue');
      return value !== parent.finalValue || createError({ message });
    }),
  });

  function toReading({ date, finalValue, initialValue }: InferType<typeof schema>) {
    return withReplacement(reading, {
      meter,
      date,
      finalValue: toStoredValue(meter, finalValue, bike, stored?.finalValue ?? findLastValue(date)),
      initialValue: toStoredValue(meter, initialValue, bike, stored?.initialValue),
    });
  }

  const form = useForm({
    initialValues: {
      date: reading.date,
      finalValue: toText(meter, stored?.finalValue ?? findLastValue(reading.date)),
      initialValue: toText(meter, stored?.initialValue ?? 0),
    },
    schema,
    isGuarded: false,
    onSubmit: async (output) => onSubmit(toReading(output)),
  });
  const [isFinalValueTyped, setIsFinalValueTyped] = useState(stored !== null);

  return {
    form,
    total: schema.isValidSync(form.values)
      ? getTotalWithReading(records, toReading(schema.cast(form.values)), meter)
      : null,
    handleDateChange(date) {
      if (isFinalValueTyped || !isCalendarDate(date)) return;
      void form.setValues((values) => ({
        ...values,
        date,
        finalValue: toText(meter, findLastValue(date)),
      }));
    },
    handleFinalValueChange: () => setIsFinalValueTyped(true),
  };
}
