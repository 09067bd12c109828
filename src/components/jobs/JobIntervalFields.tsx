import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldLayout';
import { NumberField } from '@/components/form/NumberField';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { tracksDistance, tracksHours } from '@/domain/bikes';
import type { JobTextBike } from '@/i18n/jobText';

/** The fields of useJobIntervalFields. */
export function JobIntervalFields({ bike }: { bike: JobTextBike }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <FieldRow>
        {tracksDistance(bike) && (
          <NumberField
            name="distanceInterval"
            label={t('jobs.intervals.distance')}
            unit={t(`common.unitSymbol.${bike.displayUnit}`)}
          />
        )}
        {tracksHours(bike) && (
          <NumberField
            name="hourInterval"
            label={t('jobs.intervals.hours')}
            unit={t('common.unitSymbol.hours')}
            hasDecimals
          />
        )}
        <NumberField
          name="monthInterval"
          label={t('jobs.intervals.months')}
          unit={t('jobs.intervals.monthUnit')}
        />
      </FieldRow>
      <Text variant="detail" tone="neutral">
        {t('jobs.intervals.hint')}
      </Text>
    </Column>
  );
}
