import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldLayout';
import { NumberField } from '@/components/form/NumberField';
import { MeterField } from '@/components/odometer/MeterField';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getTrackedMeters, METER_FIELDS } from '@/domain/odometer';
import type { JobTextBike } from '@/i18n/jobText';

/** The fields of useJobIntervalFields. */
export function JobIntervalFields({ bike }: { bike: JobTextBike }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <FieldRow>
        {getTrackedMeters(bike).map((meter) => (
          <MeterField
            key={meter}
            bike={bike}
            meter={meter}
            name={METER_FIELDS[meter].interval}
            label={t(`jobs.intervals.${meter}`)}
          />
        ))}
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
