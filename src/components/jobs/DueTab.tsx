import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UpcomingAppointments } from '@/components/appointments/UpcomingAppointments';
import { CardList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { DUE_STATUSES } from '@/domain/dueLimits';
import { forecastDueDate } from '@/domain/forecast';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useUsageRates } from '@/hooks/bikes/useUsageRates';
import { useIsWideWindow } from '@/hooks/common/useIsWideWindow';
import { useToday } from '@/hooks/common/useToday';
import { useJobText } from '@/hooks/jobs/useJobText';
import { layout, spacing } from '@/theme/tokens';
import type { Bike } from '@/types/records';

import { DueRow } from './DueRow';
import { PlanningLinks } from './PlanningLinks';

export function DueTab({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const hasSidebar = useIsWideWindow();
  const bikeStatus = useBikeStatus(bike);
  const rates = useUsageRates(bikeStatus);
  const jobText = useJobText(bike);
  const today = useToday();
  const { activeJobs, counts } = bikeStatus;

  return (
    <View style={styles.tab}>
      <ScrollContent bottomInset={bottom + layout.floatingButtonClearance - spacing.xl}>
        {!hasSidebar && <UpcomingAppointments bike={bike} />}
        {activeJobs.length === 0 && (
          <EmptyState
            isCompact
            icon="build"
            title={t('jobs.dueTab.emptyTitle')}
            message={t('jobs.dueTab.emptyMessage')}
          />
        )}
        {DUE_STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <Section key={status} title={t(`jobs.dueTab.section.${status}`)}>
            <CardList testID={`jobs-${status}`}>
              {activeJobs
                .filter((due) => due.status === status)
                .map((due) => (
                  <DueRow
                    key={due.job.id}
                    due={due}
                    forecastDate={forecastDueDate(due, rates, today)}
                    jobText={jobText}
                  />
                ))}
            </CardList>
          </Section>
        ))}
        {!hasSidebar && <PlanningLinks bikeId={bike.id} />}
      </ScrollContent>
      <FloatingButton
        label={t('jobs.dueTab.logService')}
        onPress={() => navigation.navigate('LogService', { bikeId: bike.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });
