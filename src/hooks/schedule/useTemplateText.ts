import { useTranslation } from 'react-i18next';

import type { ScheduleTemplate } from '@/domain/schedule/types';

interface TemplateText {
  /** "Yamaha MT-07" */
  getName(template: ScheduleTemplate): string;
  getMarket(template: ScheduleTemplate): string;
  /** "2021 · United States" */
  getEdition(template: ScheduleTemplate): string;
}

export function useTemplateText(): TemplateText {
  const { t } = useTranslation();

  function getYears({ yearFrom, yearTo }: ScheduleTemplate): string {
    if (yearFrom === null || yearTo === null) return t('schedule.source.undated');
    if (yearFrom === yearTo) return String(yearFrom);
    return t('schedule.source.yearRange', { from: yearFrom, to: yearTo });
  }

  function getMarket({ market }: ScheduleTemplate): string {
    if (market === null) return t('schedule.source.anyMarket');
    return t(`schedule.market.${market}`, { defaultValue: market });
  }

  return {
    getName: ({ make, model, isFamilyChart }) =>
      t(`schedule.source.${isFamilyChart ? 'familyName' : 'name'}`, { make, model }),
    getMarket,
    getEdition: (template) =>
      t('schedule.source.edition', { years: getYears(template), market: getMarket(template) }),
  };
}
