/** Input limits. The server enforces the same values, declared in server/openapi.yaml. */
export const LIMITS = {
  nameLength: 200,
  noteLength: 10_000,
  urlLength: 2_000,
  emailLength: 254,
  odometer: 2_000_000,
  engineHours: 100_000,
  distanceInterval: 200_000,
  monthInterval: 120,
  hourInterval: 10_000,
  amount: 999_999_999_999,
  minimumYear: 1900,
  reminderDays: 365,
  voltage: 1_000,
  linkCount: 20,
  preferredDateCount: 10,
} as const;
