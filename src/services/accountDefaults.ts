import { getCalendars, getLocales } from 'expo-localization';

import type { Schemas } from '@/types/records';

const REGIONS_WITH_MILES = ['US', 'GB', 'LR', 'MM', 'PR', 'GU', 'VI'];

/** The device's IANA time zone, or null when the system does not report one. */
export function getDeviceTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/** The settings of a new account, from the device's locale. */
export function getAccountDefaults(): Schemas['AccountDefaults'] {
  const { regionCode, currencyCode } = getLocales()[0];
  return {
    timeZone: getDeviceTimeZone() ?? 'UTC',
    unitDefault: REGIONS_WITH_MILES.includes(regionCode ?? 'US') ? 'mi' : 'km',
    currencyDefault: currencyCode ?? 'USD',
  };
}
