import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/common/useToday';
import {
  type BatteryCheckFormOptions,
  useBatteryCheckForm,
} from '@/hooks/storage/useBatteryCheckForm';
import type { Bike } from '@/types/records';

export function BatteryCheckSheet({
  bike,
  ...options
}: BatteryCheckFormOptions & { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, deleteCheck } = useBatteryCheckForm(options);
  return (
    <FormSheet
      form={form}
      submitLabel={t('common.save')}
      icon="battery-charging-full"
      title={t('storage.battery.title')}
      onClose={options.onClose}
    >
      <Text variant="detail" tone="neutral">
        {t(
          bike.engineType === 'electric'
            ? 'storage.battery.electricAdvice'
            : 'storage.battery.advice',
        )}
      </Text>
      <FieldRow>
        <NumberField
          name="voltage"
          label={t('storage.battery.voltage')}
          unit={t('storage.battery.voltUnit')}
          placeholder={t('common.optional')}
          hasDecimals
        />
        <DateField name="date" label={t('storage.battery.date')} maxDate={today} />
      </FieldRow>
      <TextField
        name="note"
        label={t('storage.battery.note')}
        placeholder={t('common.optional')}
        multiline
      />
      {options.check && (
        <Button
          variant="dangerText"
          icon="delete-outline"
          label={t('storage.battery.delete')}
          onPress={deleteCheck}
        />
      )}
    </FormSheet>
  );
}
