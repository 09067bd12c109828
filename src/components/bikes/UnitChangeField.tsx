import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { FieldLayout } from '@/components/form/FieldLayout';
import type { UnitChange } from '@/hooks/bikes/useEditBikeForm';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useFormField } from '@/hooks/forms/useFormField';
import type { Bike, DistanceUnit } from '@/types/records';

interface UnitChangeFieldProps {
  bike: Bike;
  odometer: number;
}

/** Asks whether a new unit converts the bike's numbers or relabels them. */
export function UnitChangeField({ bike, odometer }: UnitChangeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { value, setValue } = useFormField<UnitChange>('unitChange');
  const { value: displayUnit } = useFormField<DistanceUnit>('displayUnit');
  const label = t('bikes.unitChange.label');
  const options = [
    { change: 'convert', unit: bike.unit },
    { change: 'relabel', unit: displayUnit },
  ] as const;

  return (
    <FieldLayout label={label}>
      <CardList role="radiogroup" aria-label={label}>
        {options.map(({ change, unit }) => (
          <CheckRow
            key={change}
            role="radio"
            title={t(`bikes.unitChange.${change}`)}
            subtitle={t('bikes.unitChange.preview', {
              before: formatDistance(odometer, bike),
              after: formatDistance(odometer, { unit, displayUnit }),
            })}
            isChecked={value === change}
            onChange={() => setValue(change)}
          />
        ))}
      </CardList>
    </FieldLayout>
  );
}
