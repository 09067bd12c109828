import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { LIMITS } from '@/domain/limits';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useForm } from '@/hooks/forms/useForm';

import { PresetChips } from './PresetChips';

const PRESET_DAY_COUNTS = [7, 14, 30, 60];

interface DayCountRowProps {
  icon: IconName;
  title: string;
  /** The current value in words. */
  summary: string;
  fieldLabel: string;
  hint: string;
  dayCount: number;
  onSave(dayCount: number): Promise<boolean>;
}

function DayCountSheet(props: DayCountRowProps & { onClose(): void }): ReactElement {
  const { icon, title, fieldLabel, hint, onSave, onClose } = props;
  const { t } = useTranslation();
  const dayCountSchema = useFieldSchemas().createNumber({ min: 1, max: LIMITS.reminderDays });
  const form = useForm({
    initialValues: { dayCount: String(props.dayCount) },
    schema: object({ dayCount: dayCountSchema.required(t('reminders.dayCountRequired')) }),
    onSubmit: async ({ dayCount }) => {
      if (await onSave(dayCount)) onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      submitLabel={t('common.save')}
      icon={icon}
      title={title}
      onClose={onClose}
    >
      <NumberField name="dayCount" label={fieldLabel} unit={t('reminders.dayUnit')} hint={hint} />
      <PresetChips
        name="dayCount"
        presets={PRESET_DAY_COUNTS}
        formatPreset={(count) => t('jobs.duration.days', { count })}
      />
    </FormSheet>
  );
}

/** A setting in days, which a sheet edits. */
export function DayCountRow(props: DayCountRowProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile name={props.icon} size={40} />}
        title={props.title}
        subtitle={props.summary}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DayCountSheet {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
