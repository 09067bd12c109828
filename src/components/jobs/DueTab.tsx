import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UpcomingAppointments } from '@/components/appointments/UpcomingAppointments';
import { CardSectionList } from '@/components/CardSectionList';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Column } from '@/components/Stack';
import { DUE_STATUSES } from '@/domain/dueLimits';
import { forecastDueDate } from '@/domain/forecast';
import { useUpcomingAppointments } from '@/hooks/appointments/useUpcomingAppointments';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useUsageRates } from '@/hooks/bikes/useUsageRates';
import { useIsWideWindow } from '@/hooks/common/useIsWideWindow';
import { useToday } from '@/hooks/common/useToday';
import { useJobText } from '@/hooks/jobs/useJobText';
import { spacing } from '@/theme/tokens';
import type { Bike } from '@/types/records';

import { DueRow } from './DueRow';
import { PlanningLinks } from './PlanningLinks';

/** Eight rows fill a phone's first frame. The list also counts each section's title and end. */
const INITIAL_ITEM_COUNT = 13;

export function DueTab({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSidebar = useIsWideWindow();
  const hasAppointments = useUpcomingAppointments(bike.id).length > 0;
  const bikeStatus = useBikeStatus(bike);
  const rates = useUsageRates(bikeStatus);
  const jobText = useJobText(bike);
  const today = useToday();
  const { activeJobs, counts } = bikeStatus;
  // Under a long list the footer is off the screen, so it can render after the first frame.
  const isFooterShown = useDeferredValue(true, activeJobs.length < INITIAL_ITEM_COUNT);

  const sections = DUE_STATUSES.filter((status) => counts[status] > 0).map((status) => ({
    key: status,
    title: t(`jobs.dueTab.section.${status}`),
    data: activeJobs.filter((due) => due.status === status).map((due) => ({ id: due.job.id, due })),
  }));
  const footer = (
    <Column style={styles.footer}>
      {activeJobs.length === 0 && (
        <EmptyState
          isCompact
          icon="build"
          title={t('jobs.dueTab.emptyTitle')}
          message={t('jobs.dueTab.emptyMessage')}
        />
      )}
      {!hasSidebar && <PlanningLinks bikeId={bike.id} />}
    </Column>
  );

  return (
    <View style={styles.tab}>
      <CardSectionList
        sections={sections}
        initialItemCount={INITIAL_ITEM_COUNT}
        header={hasAppointments && !hasSidebar ? <UpcomingAppointments bike={bike} /> : undefined}
        footer={isFooterShown ? footer : undefined}
        renderRow={({ due }) => (
          <DueRow due={due} forecastDate={forecastDueDate(due, rates, today)} jobText={jobText} />
        )}
      />
      <FloatingButton
        label={t('jobs.dueTab.logService')}
        onPress={() => navigation.navigate('LogService', { bikeId: bike.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 }, footer: { paddingTop: spacing.lg } });
