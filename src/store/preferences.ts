import type { Draft, ReminderPrefs, Schemas } from '@/types/records';

/** Marks preferences that derive from the defaults and not from the server's record. */
export const PLACEHOLDER_TIMESTAMP = new Date(0).toISOString();

/** What screens show until the server's record arrives. */
export function createDefaultPreferences(
  userId: string,
  { unitDefault, currencyDefault }: Schemas['AccountDefaults'],
): ReminderPrefs {
  return {
    id: userId,
    createdAt: PLACEHOLDER_TIMESTAMP,
    updatedAt: PLACEHOLDER_TIMESTAMP,
    push: false,
    email: true,
    soonDistance: unitDefault === 'mi' ? 500 : 800,
    soonDistanceUnit: unitDefault,
    soonDays: 30,
    odoCheckDays: 14,
    batteryCheckDays: 30,
    unitDefault,
    currencyDefault,
  };
}

/** Applies to `current` only the fields in which `edited` differs from `defaults`. */
export function mergePreferences(
  current: ReminderPrefs,
  edited: Draft<ReminderPrefs>,
  defaults: ReminderPrefs,
): ReminderPrefs {
  const changedFields = Object.entries(edited).filter(
    ([field, value]) => value !== defaults[field as keyof ReminderPrefs],
  );
  const merged = { ...current, ...Object.fromEntries(changedFields), createdAt: current.createdAt };
  // The distance means nothing without its unit.
  return edited.soonDistance === defaults.soonDistance
    ? merged
    : { ...merged, soonDistanceUnit: edited.soonDistanceUnit };
}
