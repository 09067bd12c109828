import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UpcomingAppointments } from '@/components/appointments/UpcomingAppointments';
import { Card } from '@/components/Card';
import { StatusCounts } from '@/components/garage/StatusCounts';
import { PlanningLinks } from '@/components/jobs/PlanningLinks';
import { ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { BikeStatus } from '@/domain/bikeStatus';

/** Stays beside every tab on a wide window. On a phone, the Due tab holds the same parts. */
export function BikeSidebar({ status }: { status: BikeStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.sidebar}>
      <ScrollContent>
        <Section title={t('garage.bike.overview')}>
          <Card>
            <StatusCounts counts={status.counts} />
          </Card>
        </Section>
        <UpcomingAppointments bike={status.bike} />
        <PlanningLinks bikeId={status.bike.id} />
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({ sidebar: { flex: 1 } });
