import { useLanguageTag } from '@/context/LocaleContext';
import { type Formatters, getFormatters } from '@/i18n/formatters';

export function useFormatters(): Formatters {
  return getFormatters(useLanguageTag());
}
