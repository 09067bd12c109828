import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PlaceField } from '@/components/logging/PlaceField';
import { VisitJobsField } from '@/components/logging/VisitJobsField';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { MeterField } from '@/components/odometer/MeterField';
import { MeterPrompt } from '@/components/odometer/MeterPrompt';
import { SheetModal } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { getBikeName } from '@/domain/bikes';
import { getTrackedMeters, METER_FIELDS } from '@/domain/odometer';
import { useConfirmDeletion } from '@/hooks/common/useConfirmDeletion';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useToast } from '@/hooks/common/useToast';
import { useToday } from '@/hooks/common/useToday';
import { useRecord } from '@/hooks/data/useRecord';
import { type LogFormOptions, useLogForm } from '@/hooks/logging/useLogForm';
import { useDeleteEntry } from '@/hooks/odometer/useDeleteEntry';
import { useMeterRecords } from '@/hooks/odometer/useMeterRecords';
import type { RootScreenProps } from '@/types/navigation';

export function LogServiceScreen({ route }: RootScreenProps<'LogService'>): ReactElement {
  const { bikeId, logId, jobId, repairId, appointmentId } = route.params;
  const bike = useRecord('bikes', bikeId);
  const log = useRecord('serviceLogs', logId);
  const repair = useRecord('repairItems', repairId);
  const appointment = useRecord('appointmentRequests', appointmentId);
  const isSourceMissing =
    (logId && !log) || (repairId && !repair) || (appointmentId && !appointment);
  if (!bike || isSourceMissing) return <MissingRecordScreen />;
  return (
    <LogServiceForm
      key={JSON.stringify(route.params)}
      bike={bike}
      log={log}
      jobId={jobId}
      repair={repair}
      appointment={appointment}
    />
  );
}

function LogServiceForm(options: LogFormOptions) {
  const { bike } = options;
  // A repair has one log. The link that this form's own save adds must not turn it into an editor.
  const [repairLogId] = useState(options.repair?.logId);
  const log = useRecord('serviceLogs', repairLogId) ?? options.log;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const today = useToday();
  const confirmDeletion = useConfirmDeletion();
  const { showSuccess } = useToast();
  const deleteEntry = useDeleteEntry(useMeterRecords(bike).records);
  const { form, visitJobs, question, handleDateChange } = useLogForm({ ...options, log }, () => {
    if (log) goBack();
    else
      navigation.dispatch(StackActions.popTo('BikeDetail', { bikeId: bike.id }, { merge: true }));
    showSuccess(t('history.form.saved'));
  });
  const { values, setFieldValue } = form;
  const { date, jobIds, privateNotes } = values;
  const setJobIds = useCallback(
    (ids: string[]) => void setFieldValue('jobIds', ids),
    [setFieldValue],
  );
  const title = t(log ? 'history.form.editTitle' : 'history.logService');

  async function deleteAfterConfirmation(logId: string): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('history.form.deleteTitle'),
      message: t('history.form.deleteMessage'),
    });
    if (!isConfirmed) return;
    form.allowExit();
    goBack();
    await deleteEntry(logId, t('history.form.deleted'));
  }

  const deleteButton = log && (
    <IconButton
      icon="delete-outline"
      label={t('history.form.delete')}
      onPress={() => void deleteAfterConfirmation(log.id)}
    />
  );

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={getBikeName(bike)}
      actions={deleteButton}
      submitLabel={t('history.form.save')}
    >
      <FieldRow>
        <DateField
          name="date"
          label={t('history.form.date')}
          maxDate={today}
          onChange={handleDateChange}
        />
        {getTrackedMeters(bike).map((meter) => (
          <MeterField
            key={meter}
            bike={bike}
            meter={meter}
            placeholder={date === today ? undefined : t('common.optional')}
            hint={
              date !== today && values[METER_FIELDS[meter].value] === ''
                ? t(`odometer.${meter}.omitted`)
                : undefined
            }
          />
        ))}
      </FieldRow>
      {visitJobs.length > 0 && (
        <VisitJobsField bike={bike} visitJobs={visitJobs} jobIds={jobIds} onChange={setJobIds} />
      )}
      <TextField
        name="title"
        label={t(visitJobs.length > 0 ? 'history.form.otherWork' : 'history.form.onlyWork')}
        placeholder={t('history.form.otherWorkExample')}
      />
      <FieldRow>
        <MoneyField name="cost" label={t('history.form.cost')} placeholder={t('common.optional')} />
        <PlaceField />
      </FieldRow>
      <Column gap="xs">
        <TextField
          multiline
          name="notes"
          label={t('history.form.notes')}
          placeholder={t('history.form.notesExample')}
        />
        <SwitchField
          name="privateNotes"
          title={t('history.form.privateNotes')}
          subtitle={t(
            privateNotes ? 'history.form.privateNotesOn' : 'history.form.privateNotesOff',
          )}
          leading={<Icon name={privateNotes ? 'lock' : 'lock-open'} size={22} />}
        />
      </Column>
      {question && (
        <SheetModal title={title}>
          <MeterPrompt question={question} />
        </SheetModal>
      )}
    </FormScreen>
  );
}
