import { useTranslation } from 'react-i18next';

import type { BikeStatus } from '@/domain/bikeStatus';
import { getTrackedMeters, type Meter } from '@/domain/odometer';
import { toDisplayDistance } from '@/domain/units';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useJobText } from '@/hooks/jobs/useJobText';

export interface MeterDisplays {
  /** The odometer, or the hour meter of a bike without one. */
  primaryMeter: Meter;
  /** The primary meter's dash value without its unit: "9,600". */
  value: string;
  unit: string;
  /** The hours of a bike that has both meters: "52.5 h". */
  secondaryValue: string | null;
  /** The totals of the replaced meters: "18,600 mi in total". */
  total: string | null;
}

export function useMeterDisplays({ bike, meters }: BikeStatus): MeterDisplays {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatMeterValue } = useJobText(bike);
  const trackedMeters = getTrackedMeters(bike);
  const [primaryMeter = 'distance', secondaryMeter] = trackedMeters;
  const isDistance = primaryMeter === 'distance';
  const { dashValue } = meters[primaryMeter];
  const hours = meters.hours.dashValue;
  const totals = trackedMeters.flatMap((meter) => {
    const { total, offset } = meters[meter];
    return total === null || offset === 0 ? [] : [formatMeterValue(meter, total)];
  });

  return {
    primaryMeter,
    value:
      dashValue === null
        ? t('garage.bike.noValue')
        : formatNumber(isDistance ? toDisplayDistance(dashValue, bike) : dashValue, 1),
    unit: t(`common.unitSymbol.${isDistance ? bike.displayUnit : 'hours'}`),
    secondaryValue: secondaryMeter && hours !== null ? formatMeterValue('hours', hours) : null,
    total:
      totals.length > 0
        ? t('garage.bike.total', { value: totals.join(t('jobs.listSeparator')) })
        : null,
  };
}
