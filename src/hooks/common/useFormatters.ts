import { useLocales } from 'expo-localization';

import { type Formatters, getFormatters } from '@/i18n/formatters';

export function useFormatters(): Formatters {
  return getFormatters(useLocales()[0].languageTag);
}
