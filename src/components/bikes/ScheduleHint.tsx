import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { fitsMeters, isHourBased } from '@/domain/schedule/intervals';
import { matchTemplates } from '@/domain/schedule/matchTemplates';
import type { BikeFormValues } from '@/hooks/bikes/useBikeSchema';
import { useScheduleCatalog } from '@/hooks/schedule/useScheduleCatalog';
import type { Bike } from '@/types/records';

interface ScheduleHintProps {
  values: BikeFormValues;
  meterType: Bike['meterType'];
}

/** Tells the rider, while they type, that the catalog has their bike. */
export function ScheduleHint({ values, meterType }: ScheduleHintProps): ReactElement | null {
  const { t } = useTranslation();
  const { templates } = useScheduleCatalog();
  const year = Number(values.year);
  const [template] = matchTemplates(templates, { ...values, year }).exactMatches;
  if (template === undefined) return null;

  const { make, model } = template;
  if (!fitsMeters(template, { meterType })) {
    const meter = isHourBased(template) ? 'hours' : 'distance';
    return (
      <Banner
        icon="info"
        title={t(`bikes.scheduleNeedsMeter.${meter}`, { make })}
        message={t('bikes.scheduleNeedsMeterDetail')}
      />
    );
  }
  return (
    <Banner
      icon="check-circle"
      tone="ok"
      title={t('bikes.scheduleFound', { make })}
      message={t('bikes.scheduleFoundDetail', { year, model })}
    />
  );
}
