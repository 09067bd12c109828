import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { Column } from '@/components/Stack';
import { tracksDistance, tracksHours } from '@/domain/bikes';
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
          {tracksDistance(bike) && (
            <NumberField
              name="lastDoneOdometer"
              label={t('jobs.lastDone.distance')}
              unit={t(`common.unitSymbol.${bike.displayUnit}`)}
            />
          )}
          {tracksHours(bike) && (
            <NumberField
              name="lastDoneEngineHours"
              label={t('jobs.lastDone.hours')}
              unit={t('common.unitSymbol.hours')}
              hasDecimals
            />
          )}
        </FieldRow>
      )}
    </Column>
  );
}
