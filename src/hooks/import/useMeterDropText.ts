import { useTranslation } from 'react-i18next';

import type { MeterDrop, MeterPoint } from '@/domain/import/findMeterDrops';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useJobText } from '@/hooks/jobs/useJobText';
import type { Bike } from '@/types/records';

export function useMeterDropText(bike: Bike): (drop: MeterDrop) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatMeterValue } = useJobText(bike);

  return ({ meter, earlier, later }) => {
    const describePoint = ({ value, date, rowNumber }: MeterPoint) => {
      const values = { value: formatMeterValue(meter, value), date: formatDate(date) };
      return rowNumber === null
        ? t('importing.meterDrops.storedPoint', values)
        : t('importing.meterDrops.rowPoint', { ...values, rowNumber });
    };
    return t('importing.meterDrops.change', {
      earlier: describePoint(earlier),
      later: describePoint(later),
    });
  };
}
