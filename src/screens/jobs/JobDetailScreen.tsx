import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, CardListItem } from '@/components/Card';
import { contentStyles } from '@/components/contentStyles';
import { IconButton } from '@/components/IconButton';
import { JobHistoryRow } from '@/components/jobs/JobHistoryRow';
import { JobSummaryCard } from '@/components/jobs/JobSummaryCard';
import { LastDoneSection } from '@/components/jobs/LastDoneSection';
import { NextDueSection } from '@/components/jobs/NextDueSection';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section, SectionTitle } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getBikeName } from '@/domain/bikes';
import { type BikeStatus, findJobDue } from '@/domain/bikeStatus';
import { isListed, type JobDue } from '@/domain/due';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useRecord } from '@/hooks/data/useRecord';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useJobLogs } from '@/hooks/jobs/useJobLogs';
import { useJobText } from '@/hooks/jobs/useJobText';
import { spacing } from '@/theme/tokens';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike } from '@/types/records';

function JobDetail({ status, due }: { status: BikeStatus; due: JobDue }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const { job } = due;
  const jobText = useJobText(status.bike);
  const logs = useJobLogs(status, job.id);
  const params = { bikeId: job.bikeId, jobId: job.id };
  // Limits that count from a guess would promise more time than the bike may have.
  const hasDuePoints = isListed(due) && (!due.isUnsure || due.status === 'overdue');
  const editJob = (): void => navigation.navigate('JobEditor', params);

  const overview = (
    <Column style={styles.overview}>
      {!job.active && (
        <Banner
          icon="notifications-off"
          tone="neutral"
          title={t('jobs.detail.off')}
          message={t('jobs.detail.offMessage')}
          action={{
            label: t('jobs.detail.turnOn'),
            onPress: () => saveChanges([{ entity: 'jobs', record: { ...job, active: true } }]),
          }}
        />
      )}
      <JobSummaryCard due={due} jobText={jobText} />
      {hasDuePoints && <NextDueSection status={status} due={due} />}
      {job.note !== '' && (
        <Section title={t('jobs.detail.note')}>
          <Card>
            <Text selectable>{job.note}</Text>
          </Card>
        </Section>
      )}
      <LastDoneSection due={due} jobText={jobText} onEdit={editJob} />
      <SectionTitle title={t('jobs.detail.history')} />
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={job.name}
          subtitle={getBikeName(status.bike)}
          actions={<IconButton icon="edit" label={t('jobs.detail.edit')} onPress={editJob} />}
        />
      }
      footer={
        isListed(due) && (
          <Button
            icon="check"
            label={t('jobs.detail.log')}
            onPress={() => navigation.navigate('LogService', params)}
          />
        )
      }
    >
      <FlatList
        tabIndex={0}
        data={logs}
        contentContainerStyle={[contentStyles.narrow, styles.content]}
        ListHeaderComponent={overview}
        ListEmptyComponent={
          <Card>
            <Text variant="detail" tone="neutral">
              {t('jobs.detail.noHistory')}
            </Text>
          </Card>
        }
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === logs.length - 1}>
            <JobHistoryRow log={item} jobText={jobText} />
          </CardListItem>
        )}
      />
    </Screen>
  );
}

function BikeJobDetail({ bike, jobId }: { bike: Bike; jobId: string }): ReactElement {
  const status = useBikeStatus(bike);
  const due = findJobDue(status, jobId);
  return due ? <JobDetail status={status} due={due} /> : <MissingRecordScreen />;
}

export function JobDetailScreen({ route }: RootScreenProps<'JobDetail'>): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  return bike ? <BikeJobDetail bike={bike} jobId={route.params.jobId} /> : <MissingRecordScreen />;
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
  overview: { paddingBottom: spacing.sm },
});
