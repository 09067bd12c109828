import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/Button';
import { FormPanel } from '@/components/form/FormPanel';
import { Text } from '@/components/Text';
import type { Meter } from '@/domain/odometer';
import { withMeterValue } from '@/domain/readings/corrections';
import type { HigherEntry } from '@/domain/readings/meterIssues';
import type { MeterEntry } from '@/domain/readings/meterRecords';
import { toDisplayValue, toStoredValue } from '@/domain/readings/meterValues';
import { useForm } from '@/hooks/forms/useForm';
import { useJobText } from '@/hooks/jobs/useJobText';
import { useMeterFields } from '@/hooks/odometer/useMeterFields';
import type { Bike } from '@/types/records';

import { MeterField } from './MeterField';

interface CorrectionPanelProps extends HigherEntry {
  bike: Bike;
  meter: Meter;
  description: string;
  onSubmit(correctedEntry: MeterEntry): void;
  onBack(): void;
  onClose(): void;
}

export function CorrectionPanel(props: CorrectionPanelProps): ReactElement {
  const { bike, meter, entry, maximumValue, description, onSubmit, onBack, onClose } = props;
  const { t } = useTranslation();
  const { formatMeterValue } = useJobText(bike);
  const { schemas, toText } = useMeterFields(bike);
  const form = useForm({
    initialValues: { correctedValue: toText(meter, maximumValue) },
    schema: object({
      correctedValue: schemas[meter]
        .required(t('odometer.valueRequired'))
        .max(
          toDisplayValue(meter, maximumValue, bike),
          t('odometer.atMost', { value: formatMeterValue(meter, maximumValue) }),
        ),
    }),
    isGuarded: false,
    async onSubmit({ correctedValue }) {
      onSubmit(
        withMeterValue(entry, meter, toStoredValue(meter, correctedValue, bike, maximumValue)),
      );
    },
  });

  return (
    <FormPanel
      form={form}
      icon="edit"
      title={t('odometer.correction.editTitle')}
      submitLabel={t('odometer.correction.save')}
      secondaryButton={<Button variant="text" label={t('common.back')} onPress={onBack} />}
      onClose={onClose}
    >
      <Text tone="neutral">{description}</Text>
      <MeterField
        autoFocus
        bike={bike}
        meter={meter}
        name="correctedValue"
        label={t('odometer.correction.value')}
        onSubmitEditing={form.submitForm}
      />
    </FormPanel>
  );
}
