import { useTranslation } from 'react-i18next';

import { parseDateCell } from '@/domain/import/cells/dateCells';
import type { ImportSettings } from '@/domain/import/settings';
import type { ImportCorrections } from '@/domain/import/types';
import { useFormatters } from '@/hooks/common/useFormatters';

export type ChoiceName = 'vehicle' | 'unit' | 'dateOrder' | 'decimalSeparator';

export interface SettingOption {
  value: string;
  label: string;
  /** What the file's own example means with this option. */
  description?: string;
  correction: ImportCorrections;
}

/** The options of each setting that is a choice from a short list. */
export function useSettingChoices(settings: ImportSettings): Record<ChoiceName, SettingOption[]> {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const digits = settings.ambiguousNumber ?? '';

  function describeNumber(separator: string): string {
    if (!digits.includes(separator)) {
      return t('importing.settings.groupedNumber', { digits: digits.replace(/\D/, '') });
    }
    const low = parseInt(digits, 10);
    return t('importing.settings.fractionalNumber', { low, high: low + 1 });
  }

  return {
    vehicle: settings.vehicles.map((vehicle) => ({
      value: vehicle,
      label: vehicle,
      correction: { vehicle },
    })),
    unit: (['mi', 'km'] as const).map((unit) => ({
      value: unit,
      label: t(`common.unitName.${unit}`),
      correction: { unit },
    })),
    dateOrder: (['dayFirst', 'monthFirst'] as const).map((dateOrder) => {
      const date = parseDateCell(settings.ambiguousDate ?? '', dateOrder);
      return {
        value: dateOrder,
        label: t(`importing.settings.${dateOrder}`),
        description: date ? formatDate(date) : undefined,
        correction: { dateOrder },
      };
    }),
    decimalSeparator: (['.', ','] as const).map((decimalSeparator) => ({
      value: decimalSeparator,
      label: t(`importing.settings.${decimalSeparator === '.' ? 'decimalPoint' : 'decimalComma'}`),
      description: describeNumber(decimalSeparator),
      correction: { decimalSeparator },
    })),
  };
}
