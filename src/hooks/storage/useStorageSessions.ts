import { useServices } from '@/context/ServicesContext';
import { closeSession, createSession, listPastSessions } from '@/domain/storage/sessions';
import { findOpenSession } from '@/domain/storageStatus';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import type { StorageSession } from '@/types/records';

export interface StorageSessions {
  /** The session that stands for all of `openSessions`, or null on the road. */
  openSession: StorageSession | null;
  openSessions: StorageSession[];
  pastSessions: StorageSession[];
  /** Resolves to false when nothing was saved. */
  startStorage(): Promise<boolean>;
  /** Closes every open session. `editedSession` is a newer version of one of them. */
  endStorage(editedSession: StorageSession): Promise<boolean>;
}

export function useStorageSessions(bikeId: string): StorageSessions {
  const services = useServices();
  const saveChanges = useSaveChanges();
  const sessions = useBikeRecords('storageSessions', bikeId);
  const openSessions = sessions.filter((session) => session.endedAt === null);

  function startStorage(): Promise<boolean> {
    const record = createSession(services.createId(), bikeId, services.getCurrentTime());
    return saveChanges([{ entity: 'storageSessions', record }]);
  }

  function endStorage(editedSession: StorageSession): Promise<boolean> {
    const now = services.getCurrentTime();
    return saveChanges(
      openSessions.map((session) => ({
        entity: 'storageSessions',
        record: closeSession(session.id === editedSession.id ? editedSession : session, now),
      })),
    );
  }

  return {
    openSession: findOpenSession(sessions),
    openSessions,
    pastSessions: listPastSessions(sessions),
    startStorage,
    endStorage,
  };
}
