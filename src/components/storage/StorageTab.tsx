import type { ReactElement } from 'react';

import { useStorageSessions } from '@/hooks/storage/useStorageSessions';
import type { Bike } from '@/types/records';

import { OnRoadView } from './OnRoadView';
import { StoredView } from './StoredView';

export function StorageTab({ bike }: { bike: Bike }): ReactElement {
  const sessions = useStorageSessions(bike.id);
  return sessions.openSession ? (
    <StoredView bike={bike} session={sessions.openSession} sessions={sessions} />
  ) : (
    <OnRoadView bike={bike} sessions={sessions} />
  );
}
