import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { getChecklistItems, getChecklistProgress } from '@/domain/storage/checklists';
import { getSessionDates } from '@/domain/storageStatus';
import { useTextRoom } from '@/hooks/common/useTextRoom';
import { useStorageText } from '@/hooks/storage/useStorageText';
import type { Bike, StorageSession } from '@/types/records';

import { StoragePeriodSheet } from './StoragePeriodSheet';

export function CurrentPeriodCard({
  bike,
  session,
}: {
  bike: Bike;
  session: StorageSession;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useStorageText();
  const { hasRoomForTile } = useTextRoom();
  const [isEditing, setIsEditing] = useState(false);
  const progress = getChecklistProgress(getChecklistItems('storage', bike), session.checklistState);
  return (
    <>
      <CardList>
        <ListRow
          leading={hasRoomForTile && <Icon name="checklist" tone="primary" />}
          title={t('storage.checklist.storage.title')}
          value={t('storage.checklist.count', { ...progress })}
          onPress={() =>
            navigation.navigate('StorageChecklist', { bikeId: bike.id, kind: 'storage' })
          }
        />
        <ListRow
          leading={hasRoomForTile && <Icon name="event" tone="primary" />}
          title={t('storage.period.since')}
          value={formatDay(getSessionDates(session).startDate)}
          onPress={() => setIsEditing(true)}
        />
      </CardList>
      {isEditing && (
        <StoragePeriodSheet bike={bike} session={session} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
