import type { Bike, DistanceUnit } from '@/types/records';

const KILOMETERS_PER_MILE = 1.609344;

export type BikeUnits = Pick<Bike, 'unit' | 'displayUnit'>;

/** Rounds to the three decimals that distances are stored with. */
export function roundDistance(distance: number): number {
  return Math.round(distance * 1000) / 1000;
}

export function convertDistance(distance: number, from: DistanceUnit, to: DistanceUnit): number {
  if (from === to) return distance;
  return roundDistance(
    to === 'km' ? distance * KILOMETERS_PER_MILE : distance / KILOMETERS_PER_MILE,
  );
}

/** Converts a stored distance to the whole number that the rider sees. */
export function toDisplayDistance(storedDistance: number, bike: BikeUnits): number {
  return Math.round(convertDistance(storedDistance, bike.unit, bike.displayUnit));
}

/**
 * Converts a typed distance to the bike's storage unit. When it equals the display of
 * `previousDistance`, that value is kept, so that saving an unchanged field cannot shift it.
 */
export function toStoredDistance(
  displayDistance: number,
  bike: BikeUnits,
  previousDistance: number | null = null,
): number {
  if (previousDistance !== null && toDisplayDistance(previousDistance, bike) === displayDistance) {
    return previousDistance;
  }
  return roundDistance(convertDistance(displayDistance, bike.displayUnit, bike.unit));
}
