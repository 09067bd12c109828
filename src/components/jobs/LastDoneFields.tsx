import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { SegmentedField } from '@/components/form/SegmentedField';
import { MeterField } from '@/components/odometer/MeterField';
import { Column } from '@/components/Stack';
import { getTrackedMeters, METER_FIELDS } from '@/domain/odometer';
import { useToday } from '@/hooks/common/useToday';
import { useFormField } from '@/hooks/forms/useFormField';
import { LAST_DONE_MODES, type LastDoneMode } from '@/hooks/jobs/useLastDoneFields';
import type { JobTextBike } from '@/i18n/jobText';

/** The fields of useLastDoneFields. */
export function LastDoneFields({ bike }: { bike: JobTextBike }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { value: mode } = useFormField<LastDoneMode>('lastDoneMode');
  return (
    <Column>
      <SegmentedField
        name="lastDoneMode"
        label={t('jobs.lastDone.label')}
        hint={t(`jobs.lastDone.hint.${mode}`)}
        options={LAST_DONE_MODES.map((value) => ({
          value,
          label: t(`jobs.lastDone.mode.${value}`),
        }))}
      />
      {mode === 'known' && (
        <FieldRow>
          <DateField
            name="lastDoneDate"
            label={t('jobs.lastDone.date')}
            maxDate={today}
            isOptional
          />
          {getTrackedMeters(bike).map((meter) => (
            <MeterField
              key={meter}
              bike={bike}
              meter={meter}
              name={METER_FIELDS[meter].lastDone}
              label={t(`jobs.lastDone.${meter}`)}
            />
          ))}
        </FieldRow>
      )}
    </Column>
  );
}
