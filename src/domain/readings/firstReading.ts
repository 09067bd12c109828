import type { Bike, Draft, OdometerReading } from '@/types/records';

import type { CalendarDate } from '../dates';
import type { MeterValues } from './meterValues';
import { toStoredDistance } from '../units';

/** Returns the reading that starts a meter. `values.odometer` is in the bike's display unit. */
export function createFirstReading(
  id: string,
  bike: Draft<Bike>,
  { odometer, engineHours }: MeterValues,
  today: CalendarDate,
): Draft<OdometerReading> {
  return {
    id,
    bikeId: bike.id,
    date: today,
    odometer: odometer === null ? null : toStoredDistance(odometer, bike),
    odometerOffset: 0,
    engineHours,
    engineHoursOffset: 0,
  };
}

/** Returns the reading that was entered first, which is the one from when the bike was added. */
export function findFirstReading(
  readings: readonly OdometerReading[],
): OdometerReading | undefined {
  return [...readings].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  )[0];
}
