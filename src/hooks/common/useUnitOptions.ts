import { useTranslation } from 'react-i18next';

import type { DistanceUnit } from '@/types/records';

const UNITS: readonly DistanceUnit[] = ['mi', 'km'];

export function useUnitOptions(): { value: DistanceUnit; label: string }[] {
  const { t } = useTranslation();
  return UNITS.map((value) => ({ value, label: t(`common.unitName.${value}`) }));
}
