import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

const LINKS = [
  { route: 'TripPlanner', icon: 'map', textKey: 'trip' },
  { route: 'AppointmentRequest', icon: 'event', textKey: 'appointment' },
  { route: 'JobEditor', icon: 'add', textKey: 'addJob' },
  { route: 'Schedule', icon: 'checklist', textKey: 'schedule' },
] as const;

export function PlanningLinks({ bikeId }: { bikeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('jobs.dueTab.plan')}>
      <CardList>
        {LINKS.map(({ route, icon, textKey }) => (
          <ListRow
            key={route}
            leading={<IconTile name={icon} />}
            title={t(`jobs.dueTab.${textKey}`)}
            subtitle={t(`jobs.dueTab.${textKey}Detail`)}
            onPress={() => navigation.navigate(route, { bikeId })}
          />
        ))}
      </CardList>
    </Section>
  );
}
