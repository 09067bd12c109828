import type { TFunction } from 'i18next';
import { number, type NumberSchema, string, type StringSchema } from 'yup';

import { type CalendarDate, isCalendarDate } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import type { Formatters } from '@/i18n/formatters';

type TextSchema = StringSchema<string, object, string, 'd'>;
type OptionalTextSchema = StringSchema<string | null, object, null, 'd'>;
type OptionalNumberSchema = NumberSchema<number | null, object, null, 'd'>;

export interface NumberRange {
  min?: number;
  max: number;
  decimalCount?: number;
}

/**
 * Schemas for what the form fields hold. All accept a blank, which becomes '' for text and null
 * otherwise. Chain `.required(message)` to refuse it.
 */
export interface FieldSchemas {
  name: TextSchema;
  note: TextSchema;
  email: TextSchema;
  date: OptionalTextSchema;
  pastDate: OptionalTextSchema;
  odometer: OptionalNumberSchema;
  engineHours: OptionalNumberSchema;
  /** A decimal string. The sibling field `currency` decides whether three decimals are valid. */
  amount: OptionalTextSchema;
  createNumber(range: NumberRange): OptionalNumberSchema;
}

const EARLIEST_DATE = `${LIMITS.minimumYear}-01-01`;

function isBlank(input: unknown): boolean {
  return input === null || input === undefined || String(input).trim() === '';
}

function countDecimals(decimal: string | null): number {
  return decimal?.split('.')[1]?.length ?? 0;
}

export function createFieldSchemas(
  t: TFunction,
  formatters: Formatters,
  today: CalendarDate,
): FieldSchemas {
  const { formatNumber, parseInput } = formatters;

  function createText(maxLength: number): TextSchema {
    return (
      string()
        // PostgreSQL cannot store NUL, which pasted text may contain.
        .transform((text: unknown) => (typeof text === 'string' ? text.replaceAll('\0', '') : text))
        .trim()
        .max(maxLength, t('common.validation.tooLong', { max: formatNumber(maxLength) }))
        .defined()
        .default('')
    );
  }

  function createNumber({ min = 0, max, decimalCount = 0 }: NumberRange): OptionalNumberSchema {
    const rangeMessage = t('common.validation.range', {
      min: formatNumber(min, decimalCount),
      max: formatNumber(max),
    });
    const decimalsMessage =
      decimalCount === 0
        ? t('common.validation.wholeNumber')
        : t('common.validation.decimals', { count: decimalCount });
    return number()
      .transform((_value, input: unknown) => {
        if (typeof input === 'number') return input;
        return isBlank(input) ? null : Number(parseInput(String(input)) ?? NaN);
      })
      .typeError(rangeMessage)
      .min(min, rangeMessage)
      .max(max, rangeMessage)
      .test('decimals', decimalsMessage, (_value, { originalValue }) => {
        if (typeof originalValue !== 'string') return true;
        return countDecimals(parseInput(originalValue)) <= decimalCount;
      })
      .nullable()
      .defined()
      .default(null);
  }

  const optionalText = string()
    .transform((text: unknown) => (isBlank(text) ? null : text))
    .nullable()
    .defined()
    .default(null);

  const date = optionalText.test(
    'date',
    t('common.validation.date'),
    (text) => text === null || (isCalendarDate(text) && text >= EARLIEST_DATE),
  );

  const amount = optionalText
    .transform((text: string | null) => (text === null ? null : (parseInput(text) ?? text)))
    .test('amount', (decimal, { parent, createError }) => {
      if (decimal === null) return true;
      if (!/^\d+(\.\d+)?$/.test(decimal) || Number(decimal) > LIMITS.amount) {
        const example = formatters.formatInput('49.50');
        return createError({ message: t('common.validation.amount', { example }) });
      }
      const count = Math.max(2, formatters.getCurrencyDecimalCount(parent?.currency ?? 'USD'));
      if (countDecimals(decimal) <= count) return true;
      return createError({ message: t('common.validation.decimals', { count }) });
    });

  return {
    name: createText(LIMITS.nameLength),
    note: createText(LIMITS.noteLength),
    email: createText(LIMITS.emailLength).matches(/^[^\s@,;<>"]+@[^\s@,;<>"]+\.[^\s@,;<>".]+$/, {
      message: t('common.validation.email'),
      excludeEmptyString: true,
    }),
    date,
    pastDate: date.test(
      'pastDate',
      t('common.validation.futureDate'),
      (text) => text === null || text <= today,
    ),
    odometer: createNumber({ max: LIMITS.odometer }),
    engineHours: createNumber({ max: LIMITS.engineHours, decimalCount: 1 }),
    amount,
    createNumber,
  };
}
