import { useTranslation } from 'react-i18next';

import { getBikeName } from '@/domain/bikes';
import { buildHistoryCsv, hasPrivateNotes } from '@/domain/export/buildHistoryCsv';
import { useChoice } from '@/hooks/common/useChoice';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useToday } from '@/hooks/common/useToday';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useRecord } from '@/hooks/data/useRecord';
import { shareTextFile } from '@/services/files/shareTextFile';

import { useBikeHistory } from './useBikeHistory';

export interface CsvExport {
  /** Asks about private notes if there are any, then shares the file. It shows its own errors. */
  exportCsv(): void;
  isExporting: boolean;
}

export function useCsvExport(bikeId: string): CsvExport {
  const { t } = useTranslation();
  const showDialog = useChoice();
  const { showError } = useToast();
  const today = useToday();
  const bike = useRecord('bikes', bikeId);
  const jobs = useBikeRecords('jobs', bikeId);
  const history = useBikeHistory(bikeId);

  function askAboutPrivateNotes(): Promise<boolean | null> {
    return showDialog({
      title: t('exporting.privateNotes.title'),
      message: t('exporting.privateNotes.message'),
      options: [
        { label: t('exporting.privateNotes.include'), value: true },
        { label: t('exporting.privateNotes.leaveOut'), value: false },
      ],
    });
  }

  const [exportCsv, isExporting] = useSingleRun(async () => {
    if (!bike) return;
    const includesPrivateNotes = hasPrivateNotes(history) && (await askAboutPrivateNotes());
    if (includesPrivateNotes === null) return;
    try {
      await shareTextFile({
        fileName: `${t('exporting.fileName', { bikeName: getBikeName(bike), date: today })}.csv`,
        mimeType: 'text/csv',
        content: buildHistoryCsv({ bike, jobs, ...history }, { includesPrivateNotes }),
      });
    } catch {
      showError(t('exporting.failure.title'), t('exporting.failure.message'));
    }
  });

  return { exportCsv, isExporting };
}
