import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { getBikeModelName, getBikeName } from '@/domain/bikes';
import type { Bike } from '@/types/records';

export function ArchivedBikes({ bikes }: { bikes: readonly Bike[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (bikes.length === 0) return null;
  return (
    <Section title={t('garage.archived.title')}>
      <CardList>
        {bikes.map((bike) => (
          <ListRow
            key={bike.id}
            leading={<IconTile name="inventory-2" tone="neutral" />}
            title={getBikeName(bike)}
            subtitle={getBikeModelName(bike)}
            onPress={() => navigation.navigate('BikeDetail', { bikeId: bike.id, tab: 'history' })}
          />
        ))}
      </CardList>
    </Section>
  );
}
