import { useTranslation } from 'react-i18next';

import { getBikeName } from '@/domain/bikes';
import { useChoice } from '@/hooks/common/useChoice';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useApiClient } from '@/hooks/data/useApiClient';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useCacheServerRecords } from '@/hooks/data/useCacheServerRecords';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { getFailureText } from '@/i18n/failures';
import { revokeShareLink } from '@/services/api/shareLinks';
import type { Bike } from '@/types/records';

type ArchiveAnswer = 'keepLinks' | 'revokeLinks';

/** Returns the action that archives or restores `bike`. */
export function useArchiveBike(bike: Bike, onDone?: () => void): () => void {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const activeLinks = useBikeRecords('shareLinks', bike.id).filter((link) => link.active);
  const client = useApiClient();
  const cacheServerRecords = useCacheServerRecords();
  const saveChanges = useSaveChanges();
  const showDialog = useChoice();
  const name = getBikeName(bike);

  function askToArchive(): Promise<ArchiveAnswer | null> {
    const title = t('bikes.archive.title', { name });
    const message = t('bikes.archive.message');
    if (activeLinks.length === 0) {
      const options = [{ label: t('bikes.archive.confirm'), value: 'keepLinks' }] as const;
      return showDialog({ title, message, options });
    }
    return showDialog<ArchiveAnswer>({
      title,
      message: `${message}\n\n${t('bikes.archive.linksMessage', { count: activeLinks.length })}`,
      options: [
        { label: t('bikes.archive.revokeLinks'), value: 'revokeLinks' },
        { label: t('bikes.archive.keepLinks'), value: 'keepLinks' },
      ],
    });
  }

  async function revokeLinks(): Promise<boolean> {
    for (const link of activeLinks) {
      const result = await revokeShareLink(client, link.id);
      if (!result.isOk) {
        showError(getFailureText(t, result.error.code), t('bikes.archive.revokeFailed'));
        return false;
      }
      await cacheServerRecords({ shareLinks: [result.value] });
    }
    return true;
  }

  const [toggleArchived] = useSingleRun(async () => {
    const archived = !bike.archived;
    const answer = archived ? await askToArchive() : 'keepLinks';
    if (answer === null || (answer === 'revokeLinks' && !(await revokeLinks()))) return;
    if (!(await saveChanges([{ entity: 'bikes', record: { ...bike, archived } }]))) return;
    showSuccess(t(archived ? 'bikes.archive.done' : 'bikes.unarchive.done', { name }));
    onDone?.();
  });
  return toggleArchived;
}
