import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { FormPanel } from '@/components/form/FormPanel';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useToday } from '@/hooks/common/useToday';
import { useGuardedClose } from '@/hooks/forms/useGuardedClose';
import { useJobText } from '@/hooks/jobs/useJobText';
import {
  type ReplacementFormOptions,
  useReplacementForm,
} from '@/hooks/odometer/useReplacementForm';

import { MeterField } from './MeterField';
import { PromptMessage } from './PromptMessage';

interface ReplacementPanelProps extends ReplacementFormOptions {
  onClose(): void;
  secondaryButton?: ReactNode;
}

export function ReplacementPanel({
  onClose,
  secondaryButton,
  ...options
}: ReplacementPanelProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { records, meter, issue } = options;
  const { formatMeterValue } = useJobText(records.bike);
  const { form, total, handleDateChange, handleFinalValueChange } = useReplacementForm(options);
  const requestClose = useGuardedClose(form, onClose);
  useAndroidBack(requestClose);
  const summary =
    total === null
      ? t('odometer.replacement.message')
      : t('odometer.replacement.total', { value: formatMeterValue(meter, total) });

  return (
    <FormPanel
      form={form}
      icon="swap-horiz"
      title={t(`odometer.${meter}.replaced`)}
      submitLabel={t('odometer.replacement.save')}
      secondaryButton={secondaryButton}
      onClose={requestClose}
    >
      <DateField
        name="date"
        label={t('odometer.replacement.date')}
        minDate={issue?.lastReadingDate}
        maxDate={today}
        onChange={handleDateChange}
      />
      <FieldRow>
        <MeterField
          bike={records.bike}
          meter={meter}
          name="finalValue"
          label={t(`odometer.${meter}.finalValue`)}
          onChangeText={handleFinalValueChange}
        />
        <MeterField
          bike={records.bike}
          meter={meter}
          name="initialValue"
          label={t(`odometer.${meter}.initialValue`)}
        />
      </FieldRow>
      <PromptMessage text={summary} />
    </FormPanel>
  );
}
