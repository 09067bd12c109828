import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { truncateText } from '@/domain/import/text';
import type { WorkItem } from '@/domain/import/types';
import type { MaintenanceJob } from '@/types/records';

const MAX_TITLE_LENGTH = 50;

interface JobChoiceSheetProps {
  work: WorkItem;
  jobs: readonly MaintenanceJob[];
  onChange(jobIds: readonly string[]): void;
  onClose(): void;
}

/** Closing it in any way applies the choice. */
export function JobChoiceSheet({
  work,
  jobs,
  onChange,
  onClose,
}: JobChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [jobIds, setJobIds] = useState(work.jobIds);
  const listedJobs = [
    ...jobs.filter((job) => work.jobIds.includes(job.id)),
    ...jobs.filter((job) => job.active && !work.jobIds.includes(job.id)),
  ];

  function applyChoice(): void {
    if (jobIds !== work.jobIds) onChange(jobIds);
    onClose();
  }

  return (
    <Sheet
      title={truncateText(work.text, MAX_TITLE_LENGTH)}
      onClose={applyChoice}
      footer={<Button label={t('common.done')} onPress={applyChoice} />}
    >
      <Text tone="neutral">{t('importing.jobs.sheetMessage')}</Text>
      <View>
        {listedJobs.map(({ id, name }) => (
          <CheckRow
            key={id}
            title={name}
            isChecked={jobIds.includes(id)}
            onChange={(isChecked) =>
              setJobIds(isChecked ? [...jobIds, id] : jobIds.filter((jobId) => jobId !== id))
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
