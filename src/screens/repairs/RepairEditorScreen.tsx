import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { LinkFields } from '@/components/repairs/LinkFields';
import { getBikeName } from '@/domain/bikes';
import { REPAIR_STATUSES } from '@/domain/repairs';
import { useToday } from '@/hooks/common/useToday';
import { useRecord } from '@/hooks/data/useRecord';
import { type RepairFormOptions, useRepairForm } from '@/hooks/repairs/useRepairForm';
import type { RootScreenProps } from '@/types/navigation';

const REPAIR_KINDS = ['repair', 'upgrade'] as const;

export function RepairEditorScreen({ route }: RootScreenProps<'RepairEditor'>): ReactElement {
  const { bikeId, repairId, status } = route.params;
  const bike = useRecord('bikes', bikeId);
  const repair = useRecord('repairItems', repairId);
  if (!bike || (repairId && repair?.bikeId !== bikeId)) return <MissingRecordScreen />;
  return (
    <RepairForm
      bikeId={bikeId}
      bikeName={getBikeName(bike)}
      repair={repair}
      initialStatus={status === 'done' ? status : undefined}
    />
  );
}

function RepairForm({
  bikeName,
  ...options
}: RepairFormOptions & { bikeName: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { form, openServiceLog, confirmDeletion } = useRepairForm(options);
  const { bikeId, repair } = options;
  const logId = repair?.logId;
  const isDone = form.values.status === 'done';
  return (
    <FormScreen
      form={form}
      title={repair ? t(`repairs.form.editTitle.${form.values.kind}`) : t('repairs.form.addTitle')}
      subtitle={bikeName}
      submitLabel={t('common.save')}
    >
      <TextField
        name="title"
        label={t('repairs.form.title')}
        placeholder={t('repairs.form.titlePlaceholder')}
      />
      <SegmentedField
        name="kind"
        label={t('repairs.form.kind')}
        options={REPAIR_KINDS.map((value) => ({ value, label: t(`repairs.kind.${value}`) }))}
      />
      <SegmentedField
        name="status"
        label={t('repairs.form.status')}
        options={REPAIR_STATUSES.map((value) => ({ value, label: t(`repairs.status.${value}`) }))}
      />
      <FieldRow>
        <MoneyField
          name="estimate"
          label={t('repairs.form.estimate')}
          placeholder={t('common.optional')}
        />
        {!logId && (
          <MoneyField
            name="actualCost"
            label={t('repairs.form.actualCost')}
            placeholder={t('common.optional')}
          />
        )}
      </FieldRow>
      {isDone && (
        <DateField name="completedDate" label={t('repairs.form.completedDate')} maxDate={today} />
      )}
      {logId && (
        <Banner
          icon="history"
          title={t('repairs.form.loggedTitle')}
          message={t('repairs.form.loggedMessage')}
          action={{
            label: t('repairs.form.openLog'),
            onPress: () => navigation.navigate('LogService', { bikeId, logId }),
          }}
        />
      )}
      <LinkFields />
      <TextField
        name="notes"
        label={t('repairs.form.notes')}
        hint={t('repairs.form.notesHint')}
        multiline
      />
      {repair?.status === 'done' && !logId && !form.dirty && (
        <Button
          variant="secondary"
          icon="history"
          label={t('repairs.form.addToHistory')}
          onPress={openServiceLog}
        />
      )}
      {repair && (
        <Button variant="dangerText" label={t('repairs.delete.action')} onPress={confirmDeletion} />
      )}
    </FormScreen>
  );
}
