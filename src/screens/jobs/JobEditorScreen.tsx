import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { JobIntervalFields } from '@/components/jobs/JobIntervalFields';
import { LastDoneFields } from '@/components/jobs/LastDoneFields';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Text } from '@/components/Text';
import { getBikeName } from '@/domain/bikes';
import { findJobDue } from '@/domain/bikeStatus';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useToast } from '@/hooks/common/useToast';
import { useRecord } from '@/hooks/data/useRecord';
import { useDeleteJob } from '@/hooks/jobs/useDeleteJob';
import { useJobForm } from '@/hooks/jobs/useJobForm';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike, MaintenanceJob } from '@/types/records';

function DeleteJobButton(props: { job: MaintenanceJob; allowExit(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteJob = useDeleteJob(props.job, () => {
    props.allowExit();
    const isAboveJobDetail = navigation.getState()?.routes.at(-2)?.name === 'JobDetail';
    navigation.dispatch(StackActions.pop(isAboveJobDetail ? 2 : 1));
  });
  return (
    <Button
      variant="dangerText"
      icon="delete-outline"
      label={t('jobs.editor.delete')}
      onPress={deleteJob}
    />
  );
}

function JobEditor({ bike, job }: { bike: Bike; job: MaintenanceJob | undefined }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showSuccess } = useToast();
  const status = useBikeStatus(bike);
  const form = useJobForm(status, job, () => {
    showSuccess(t('jobs.editor.saved'));
    goBack();
  });
  const isLogged = findJobDue(status, job?.id)?.lastDone.isLogged ?? false;
  // Logs replace the typed values, but values that are already there must stay correctable.
  const hasLastDoneFields = !isLogged || form.initialValues.lastDoneMode === 'known';

  return (
    <FormScreen
      form={form}
      title={t(job ? 'jobs.editor.editTitle' : 'jobs.editor.addTitle')}
      subtitle={getBikeName(bike)}
      submitLabel={t('jobs.editor.save')}
    >
      <TextField
        name="name"
        label={t('jobs.editor.name')}
        placeholder={t('jobs.editor.namePlaceholder')}
        autoCapitalize="sentences"
      />
      <JobIntervalFields bike={bike} />
      {hasLastDoneFields && <LastDoneFields bike={bike} />}
      <TextField
        name="note"
        label={t('jobs.editor.note')}
        placeholder={t('jobs.editor.notePlaceholder')}
        multiline
      />
      <CardList>
        <SwitchField
          name="isRecurring"
          title={t('jobs.editor.recurring')}
          subtitle={t('jobs.editor.recurringDetail')}
        />
        {job && (
          <SwitchField
            name="active"
            title={t('jobs.editor.active')}
            subtitle={t('jobs.editor.activeDetail')}
          />
        )}
      </CardList>
      {job && !isLogged && <DeleteJobButton job={job} allowExit={form.allowExit} />}
      {isLogged && (
        <Text variant="detail" tone="neutral" isCentered>
          {t('jobs.editor.hasHistory')}
        </Text>
      )}
    </FormScreen>
  );
}

export function JobEditorScreen({ route }: RootScreenProps<'JobEditor'>): ReactElement {
  const { bikeId, jobId } = route.params;
  const bike = useRecord('bikes', bikeId);
  const job = useRecord('jobs', jobId);
  if (!bike || (jobId !== undefined && job?.bikeId !== bikeId)) return <MissingRecordScreen />;
  return <JobEditor key={jobId} bike={bike} job={job} />;
}
