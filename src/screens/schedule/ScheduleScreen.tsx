import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { CardListItem } from '@/components/Card';
import { contentStyles } from '@/components/contentStyles';
import { EmptyState } from '@/components/EmptyState';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { BulkLastDoneSheet } from '@/components/schedule/BulkLastDoneSheet';
import { JobListTitle } from '@/components/schedule/JobListTitle';
import { ScheduleJobRow } from '@/components/schedule/ScheduleJobRow';
import { SourceBanner } from '@/components/schedule/SourceBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { getBikeName } from '@/domain/bikes';
import { isListed } from '@/domain/due';
import { toServicePoint } from '@/domain/lastDone';
import { useToast } from '@/hooks/common/useToast';
import { useRecord } from '@/hooks/data/useRecord';
import { useJobText } from '@/hooks/jobs/useJobText';
import type { LastDoneJobFields } from '@/hooks/jobs/useLastDoneFields';
import { useBikeSchedule } from '@/hooks/schedule/useBikeSchedule';
import { useBikeTemplate } from '@/hooks/schedule/useBikeTemplate';
import { spacing } from '@/theme/tokens';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike } from '@/types/records';

export function ScheduleScreen({ route }: RootScreenProps<'Schedule'>): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  return bike ? <Schedule bike={bike} /> : <MissingRecordScreen />;
}

function Schedule({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { showSuccess } = useToast();
  const { jobDues, meters, editJobs } = useBikeSchedule(bike);
  const template = useBikeTemplate(bike);
  const jobText = useJobText(bike);
  const [isSettingLastDone, setIsSettingLastDone] = useState(false);
  const bikeId = bike.id;
  const activeJobs = jobDues.filter(isListed).map(({ job }) => job);

  async function saveLastDone(jobIds: string[], lastDone: LastDoneJobFields): Promise<boolean> {
    const isSaved = await editJobs(
      activeJobs.filter(({ id }) => jobIds.includes(id)),
      lastDone,
    );
    if (isSaved) showSuccess(t('schedule.lastDone.saved', { count: jobIds.length }));
    return isSaved;
  }

  const listHeader = (
    <Column gap="sm">
      <SourceBanner
        template={template}
        action={{
          icon: 'restart-alt',
          label: t('schedule.reset.open'),
          onPress: () => navigate('ResetSchedule', { bikeId }),
        }}
      />
      {jobDues.length > 0 && (
        <JobListTitle
          jobCount={activeJobs.length}
          onSetLastDone={() => setIsSettingLastDone(true)}
        />
      )}
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('schedule.title')} subtitle={getBikeName(bike)} />}
      footer={
        <Button
          icon="add"
          label={t('schedule.addJob')}
          onPress={() => navigate('JobEditor', { bikeId })}
        />
      }
    >
      <FlatList
        data={jobDues}
        keyExtractor={({ job }) => job.id}
        initialNumToRender={25}
        contentContainerStyle={[contentStyles.narrow, styles.list]}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="build"
            title={t('schedule.empty.title')}
            message={t('schedule.empty.message')}
          />
        }
        renderItem={({ item: { job, lastDone }, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === jobDues.length - 1}>
            <ScheduleJobRow
              job={job}
              jobText={jobText}
              lastDone={toServicePoint(lastDone)}
              onPress={() => navigate('JobEditor', { bikeId, jobId: job.id })}
              onSwitch={(active) => editJobs([job], { active })}
            />
          </CardListItem>
        )}
      />
      {isSettingLastDone && (
        <BulkLastDoneSheet
          bike={bike}
          meters={meters}
          jobs={activeJobs.filter((job) => job.isRecurring)}
          onSubmit={saveLastDone}
          onClose={() => setIsSettingLastDone(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingTop: spacing.lg, paddingBottom: spacing.xl },
});
