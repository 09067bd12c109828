import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { indexJobNames } from '@/domain/history/logText';
import type { WorkSummary } from '@/domain/import/planImport';
import { useImportText } from '@/hooks/import/useImportText';
import { spacing } from '@/theme/tokens';

import { JobChoiceSheet } from './JobChoiceSheet';
import { RowList } from './RowList';
import type { Review } from './types';

export function JobMatchList({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { getCountValues } = useImportText();
  const { plan, target, corrections, onCorrect } = review;
  const [openWork, setOpenWork] = useState<WorkSummary | null>(null);
  const jobNames = indexJobNames(target.jobs);

  function renderRow(work: WorkSummary): ReactElement {
    const isMatched = work.jobIds.length > 0;
    const tone = isMatched ? 'ok' : 'neutral';
    const services = t('importing.serviceCount', getCountValues(work.serviceCount));
    const jobs = isMatched
      ? work.jobIds.map((jobId) => jobNames.get(jobId)).join(', ')
      : t('importing.jobs.unmatched');
    return (
      <ListRow
        leading={<IconTile name={isMatched ? 'check' : 'notes'} tone={tone} size={36} />}
        title={work.text}
        aria-label={t('importing.jobs.rowLabel', { text: work.text, services, jobs })}
        onPress={() => setOpenWork(work)}
      >
        <Text variant="detail" tone="neutral">
          <Text variant="detailStrong" tone={tone}>
            {jobs}
          </Text>
          {` · ${services}`}
        </Text>
      </ListRow>
    );
  }

  return (
    <>
      <RowList
        items={plan.work}
        renderRow={renderRow}
        header={
          <Text tone="neutral" style={styles.message}>
            {t('importing.jobs.message')}
          </Text>
        }
      />
      {openWork && (
        <JobChoiceSheet
          work={openWork}
          jobs={target.jobs}
          onChange={(jobIds) =>
            onCorrect({ jobIdsByWork: new Map(corrections.jobIdsByWork).set(openWork.key, jobIds) })
          }
          onClose={() => setOpenWork(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.xs } });
