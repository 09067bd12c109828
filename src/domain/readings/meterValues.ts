import { LIMITS } from '../limits';
import type { Meter, MeterRecord } from '../odometer';
import { type BikeUnits, toDisplayDistance, toStoredDistance } from '../units';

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
  return Math.min(LIMITS.odometer, toDisplayDistance(LIMITS.odometer, bike));
}
