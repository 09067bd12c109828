import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldLayout } from '@/components/form/FieldLayout';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { MeterField } from '@/components/odometer/MeterField';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Meter } from '@/domain/odometer';
import { useToday } from '@/hooks/common/useToday';
import { useUnitOptions } from '@/hooks/common/useUnitOptions';
import { useFormField } from '@/hooks/forms/useFormField';
import type { Bike, DistanceUnit } from '@/types/records';

// The fields that Add Bike and Edit Bike share.

const METER_TYPES = ['distance', 'hours', 'both'] as const;

export function NicknameField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="nickname"
      label={t('bikes.nickname')}
      placeholder={t('common.optional')}
      autoCapitalize="words"
      autoComplete="off"
    />
  );
}

export function PurchaseDateField(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <DateField name="purchaseDate" label={t('bikes.purchaseDate')} maxDate={today} isOptional />
  );
}

export function UnitField(): ReactElement {
  const { t } = useTranslation();
  const options = useUnitOptions();
  return <SegmentedField name="displayUnit" label={t('bikes.unit')} options={options} />;
}

/** Shows `value`, which can be a default while the form's `meterType` is still null. */
export function MeterTypeField({ value }: { value: Bike['meterType'] }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormField<Bike['meterType']>('meterType');
  const label = t('bikes.meters');
  const options = METER_TYPES.map((type) => ({ value: type, label: t(`bikes.meterType.${type}`) }));
  return (
    <FieldLayout label={label}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </FieldLayout>
  );
}

export function FirstReadingField(props: { meter: Meter } & Partial<TextFieldProps>): ReactElement {
  const { value: displayUnit } = useFormField<DistanceUnit>('displayUnit');
  return <MeterField {...props} bike={{ displayUnit }} />;
}
