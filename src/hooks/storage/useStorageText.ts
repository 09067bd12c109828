import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToday } from '@/hooks/common/useToday';

export interface StorageText {
  /** "May 17", with the year unless it is the current one. */
  formatDay(date: CalendarDate): string;
  /** "12.6 V" */
  formatVoltage(voltage: number): string;
}

export function useStorageText(): StorageText {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const currentYear = useToday().slice(0, 4);
  return {
    formatDay: (date) => formatDate(date, date.startsWith(currentYear) ? 'monthDay' : 'full'),
    formatVoltage: (voltage) => t('storage.battery.volts', { value: formatNumber(voltage, 2) }),
  };
}
