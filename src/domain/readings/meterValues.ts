import type { Bike } from '@/types/records';

import { LIMITS } from '../limits';
import {
  type BikeMeters,
  getTrackedMeters,
  type Meter,
  METER_FIELDS,
  type MeterRecord,
} from '../odometer';
import { type BikeUnits, convertDistance, toDisplayDistance, toStoredDistance } from '../units';

export type MeterValues = Pick<MeterRecord, 'odometer' | 'engineHours'>;

export const METERS: readonly Meter[] = ['distance', 'hours'];

function roundHours(hours: number): number {
  return Math.round(hours * 10) / 10;
}

/** Converts a stored value to what the rider sees: whole display units, or hours in tenths. */
export function toDisplayValue(meter: Meter, storedValue: number, bike: BikeUnits): number {
  return meter === 'hours' ? roundHours(storedValue) : toDisplayDistance(storedValue, bike);
}

/** The inverse of `toDisplayValue`. An unchanged field keeps `previousValue` exactly. */
export function toStoredValue(
  meter: Meter,
  displayValue: number,
  bike: BikeUnits,
  previousValue: number | null = null,
): number {
  if (meter === 'hours') return roundHours(displayValue);
  return toStoredDistance(displayValue, bike, previousValue);
}

/** Returns the highest value that the rider can type, which is also valid once it is stored. */
export function getMaximumDisplayValue(meter: Meter, bike: BikeUnits): number {
  if (meter === 'hours') return LIMITS.engineHours;
  const storageLimit = convertDistance(LIMITS.odometer, bike.unit, bike.displayUnit);
  return Math.min(LIMITS.odometer, Math.floor(storageLimit));
}

/** Returns what the meters that `bike` tracks show now. */
export function getCurrentValues(bike: Bike, meters: BikeMeters): MeterValues {
  const values: MeterValues = { odometer: null, engineHours: null };
  for (const meter of getTrackedMeters(bike)) {
    values[METER_FIELDS[meter].value] = meters[meter].dashValue;
  }
  return values;
}

/**
 * Converts the values of a form that opened with `initialValues`. A meter that `bike` does not
 * track has no field, and keeps its initial value.
 */
export function toStoredValues(
  bike: Bike,
  typedValues: MeterValues,
  initialValues: MeterValues,
): MeterValues {
  const values = { odometer: initialValues.odometer, engineHours: initialValues.engineHours };
  for (const meter of getTrackedMeters(bike)) {
    const field = METER_FIELDS[meter].value;
    const typedValue = typedValues[field];
    values[field] =
      typedValue === null ? null : toStoredValue(meter, typedValue, bike, initialValues[field]);
  }
  return values;
}

export function hasTrackedValue(bike: Bike, values: MeterValues): boolean {
  return getTrackedMeters(bike).some((meter) => values[METER_FIELDS[meter].value] !== null);
}
