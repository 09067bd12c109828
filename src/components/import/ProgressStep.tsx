import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormatters } from '@/hooks/common/useFormatters';

const ICONS = { reading: 'find-in-page', saving: 'playlist-add', undoing: 'undo' } as const;

interface ProgressStepProps {
  action: keyof typeof ICONS;
  doneCount: number;
  totalCount: number;
}

export function ProgressStep({ action, doneCount, totalCount }: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const title = t(`importing.progress.${action}`);
  const counts = { done: formatNumber(doneCount), total: formatNumber(totalCount) };

  return (
    <Screen header={<ScreenHeader title={t('importing.title')} />}>
      <EmptyState
        icon={ICONS[action]}
        title={title}
        message={t('importing.progress.count', counts)}
      >
        <ProgressBar fraction={doneCount / totalCount} label={title} />
      </EmptyState>
    </Screen>
  );
}
