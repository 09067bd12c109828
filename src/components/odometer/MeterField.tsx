import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/form/NumberField';
import type { TextFieldProps } from '@/components/form/TextField';
import { type Meter, METER_FIELDS } from '@/domain/odometer';
import type { Bike } from '@/types/records';

interface MeterFieldProps extends Partial<TextFieldProps> {
  bike: Pick<Bike, 'displayUnit'>;
  meter: Meter;
}

/** A value of `meter` in the bike's display unit, named like the record property by default. */
export function MeterField({ bike, meter, ...props }: MeterFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NumberField
      name={METER_FIELDS[meter].value}
      label={t(`odometer.${meter}.label`)}
      unit={t(`common.unitSymbol.${meter === 'hours' ? meter : bike.displayUnit}`)}
      hasDecimals={meter === 'hours'}
      {...props}
    />
  );
}
