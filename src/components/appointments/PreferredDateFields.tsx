import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { Column } from '@/components/Stack';
import { LIMITS } from '@/domain/limits';
import { useToday } from '@/hooks/common/useToday';
import { useFormField } from '@/hooks/forms/useFormField';

export function PreferredDateFields(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { value: dates, setValue: setDates } = useFormField<string[]>('preferredDates');
  const canAddDate = !dates.includes('') && dates.length < LIMITS.preferredDateCount;
  return (
    <Column gap="sm">
      <FieldRow>
        {dates.map((_date, index) => (
          <DateField
            key={index}
            name={`preferredDates.${index}`}
            label={
              index === 0
                ? t('appointments.form.firstDate')
                : t('appointments.form.date', { number: index + 1 })
            }
            minDate={today}
            isOptional
          />
        ))}
      </FieldRow>
      {canAddDate && (
        <Button
          variant="text"
          isCompact
          icon="add"
          label={t('appointments.form.addDate')}
          onPress={() => setDates([...dates, ''])}
        />
      )}
    </Column>
  );
}
