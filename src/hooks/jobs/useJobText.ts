import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useFormatters';
import { useToday } from '@/hooks/common/useToday';
import { createJobText, type JobText, type JobTextBike } from '@/i18n/jobText';

/** Describes jobs in the units and meters of a bike. */
export function useJobText({ unit, displayUnit, meterType }: JobTextBike): JobText {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  return useMemo(
    () => createJobText(t, formatters, { unit, displayUnit, meterType }, today),
    [t, formatters, unit, displayUnit, meterType, today],
  );
}
