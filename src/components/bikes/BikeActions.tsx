import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useArchiveBike } from '@/hooks/bikes/useArchiveBike';
import { useDeleteBike } from '@/hooks/bikes/useDeleteBike';
import type { Bike } from '@/types/records';

interface BikeActionsProps {
  bike: Bike;
  /** Lets the form close without asking about its changes. */
  allowExit(): void;
}

export function BikeActions({ bike, allowExit }: BikeActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showGarage = (): void =>
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Garage' }));
  const toggleArchived = useArchiveBike(bike, showGarage);
  const deleteBike = useDeleteBike(bike, () => {
    allowExit();
    showGarage();
  });
  const archiveAction = bike.archived ? 'unarchive' : 'archive';

  return (
    <CardList>
      <ListRow
        leading={<IconTile name="checklist" />}
        title={t('bikes.schedule')}
        subtitle={t('bikes.scheduleDetail')}
        onPress={() => navigation.navigate('Schedule', { bikeId: bike.id })}
      />
      <ListRow
        leading={<IconTile name={archiveAction} />}
        title={t(`bikes.${archiveAction}.action`)}
        subtitle={t(`bikes.${archiveAction}.detail`)}
        trailing={null}
        onPress={toggleArchived}
      />
      <ListRow
        leading={<IconTile name="delete" tone="overdue" />}
        title={t('bikes.delete.action')}
        titleTone="overdue"
        subtitle={t('bikes.delete.detail')}
        trailing={null}
        onPress={deleteBike}
      />
    </CardList>
  );
}
