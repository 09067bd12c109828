import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { LIMITS } from '@/domain/limits';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useUnitOptions } from '@/hooks/common/useUnitOptions';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import { useForm } from '@/hooks/forms/useForm';
import type { ReminderSettings } from '@/hooks/reminders/useReminderSettings';

import { PresetChips } from './PresetChips';

const PRESET_DISTANCES = { mi: [250, 500, 1000], km: [400, 800, 1500] };

function SoonDistanceSheet(props: { settings: ReminderSettings; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatDistanceInUnit } = useFormatters();
  const unitOptions = useUnitOptions();
  const { preferences, updatePreferences } = props.settings;
  const distanceSchema = useFieldSchemas().createNumber({ min: 1, max: LIMITS.distanceInterval });
  const form = useForm({
    initialValues: {
      distance: String(preferences.soonDistance),
      unit: preferences.soonDistanceUnit,
    },
    schema: object({ distance: distanceSchema.required(t('reminders.soonDistance.required')) }),
    onSubmit: async ({ distance }, values) => {
      const fields = { soonDistance: distance, soonDistanceUnit: values.unit };
      if (await updatePreferences(fields)) props.onClose();
    },
  });
  const { unit } = form.values;
  return (
    <FormSheet
      form={form}
      submitLabel={t('common.save')}
      icon="route"
      title={t('reminders.soonDistance.title')}
      onClose={props.onClose}
    >
      <SegmentedField name="unit" label={t('reminders.soonDistance.unit')} options={unitOptions} />
      <NumberField
        name="distance"
        label={t('reminders.soonDistance.field')}
        unit={t(`common.unitSymbol.${unit}`)}
        hint={t('reminders.soonDistance.hint')}
      />
      <PresetChips
        name="distance"
        presets={PRESET_DISTANCES[unit]}
        formatPreset={(distance) => formatDistanceInUnit(distance, unit)}
      />
    </FormSheet>
  );
}

export function SoonDistanceRow({ settings }: { settings: ReminderSettings }): ReactElement {
  const { t } = useTranslation();
  const { formatDistanceInUnit } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { soonDistance, soonDistanceUnit } = settings.preferences;
  return (
    <>
      <ListRow
        leading={<IconTile name="route" size={40} />}
        title={t('reminders.soonDistance.title')}
        subtitle={t('reminders.soonDistance.summary', {
          distance: formatDistanceInUnit(soonDistance, soonDistanceUnit),
        })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <SoonDistanceSheet settings={settings} onClose={() => setIsEditing(false)} />}
    </>
  );
}
