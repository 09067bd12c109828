import type { BatteryCheck, Bike, StorageSession } from '@/types/records';

import { comparePositions } from '../odometer';

export type ChargeLevel = 'good' | 'low' | 'flat';

/** Resting voltages of a 12 V lead-acid battery. */
const GOOD_VOLTAGE = 12.4;
const LOW_VOLTAGE = 12;

/** A voltage outside this range may belong to a 6 V battery or a traction pack. */
const RATED_RANGE = { min: 8, max: 15 };

/** Returns null where the voltage says nothing about a 12 V starter battery. */
export function getChargeLevel(
  voltage: number | null,
  bike: Pick<Bike, 'engineType'>,
): ChargeLevel | null {
  if (voltage === null || bike.engineType === 'electric') return null;
  if (voltage < RATED_RANGE.min || voltage > RATED_RANGE.max) return null;
  if (voltage >= GOOD_VOLTAGE) return 'good';
  return voltage >= LOW_VOLTAGE ? 'low' : 'flat';
}

/** Returns the checks that belong to any of `sessions`, the most recent first. */
export function listSessionChecks(
  checks: readonly BatteryCheck[],
  sessions: readonly StorageSession[],
): BatteryCheck[] {
  const sessionIds = new Set(sessions.map(({ id }) => id));
  return checks
    .filter((check) => sessionIds.has(check.sessionId))
    .sort((first, second) => comparePositions(second, first));
}
