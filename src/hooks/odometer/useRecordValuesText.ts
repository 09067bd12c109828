import { useTranslation } from 'react-i18next';

import {
  type BikeMeters,
  buildBikeMeters,
  getTrackedMeters,
  METER_FIELDS,
  type MeterRecord,
  toTotal,
} from '@/domain/odometer';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useJobText } from '@/hooks/jobs/useJobText';
import type { Bike, OdometerReading } from '@/types/records';

const metersByReadings = new WeakMap<readonly OdometerReading[], BikeMeters>();

/** Totals depend only on the replacements, which are readings. All rows share one result. */
function getCachedMeters(readings: readonly OdometerReading[]): BikeMeters {
  const meters = metersByReadings.get(readings) ?? buildBikeMeters(readings, []);
  metersByReadings.set(readings, meters);
  return meters;
}

/** Returns what the dash showed at `record`, per meter, with the total where the two differ. */
export function useRecordValuesText(bike: Bike, record: MeterRecord): string[] {
  const { t } = useTranslation();
  const { formatMeterValue } = useJobText(bike);
  const meters = getCachedMeters(useBikeRecords('odometerReadings', bike.id));

  return getTrackedMeters(bike).flatMap((meter) => {
    const dashValue = record[METER_FIELDS[meter].value];
    if (dashValue === null) return [];
    const value = formatMeterValue(meter, dashValue);
    const total = formatMeterValue(meter, toTotal(meters[meter], dashValue, record));
    return value === total ? value : t('odometer.valueWithTotal', { value, total });
  });
}
