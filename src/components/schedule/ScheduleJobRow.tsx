import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobIcon } from '@/components/jobs/JobIcon';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { ServicePoint } from '@/domain/lastDone';
import type { JobDraft } from '@/domain/schedule/types';
import { useTextRoom } from '@/hooks/common/useTextRoom';
import type { JobText } from '@/i18n/jobText';

interface ScheduleJobRowProps {
  job: Omit<JobDraft, 'id'>;
  lastDone: ServicePoint;
  jobText: JobText;
  onPress(): void;
  onSwitch(isActive: boolean): void;
}

export function ScheduleJobRow({
  job,
  lastDone,
  jobText,
  onPress,
  onSwitch,
}: ScheduleJobRowProps): ReactElement {
  const { t } = useTranslation();
  const { hasRoomForTile } = useTextRoom();
  const prompt = t(job.isLastDoneUnknown ? 'schedule.lastDone.unknown' : 'schedule.lastDone.add');
  const lastDoneText = jobText.formatLastDone(lastDone) || (job.isRecurring ? prompt : '');
  const stateText = job.active ? lastDoneText : t('schedule.turnedOff');
  return (
    <SwitchRow
      leading={hasRoomForTile && <JobIcon job={job} tone={job.active ? 'primary' : 'neutral'} />}
      title={job.name}
      titleTone={job.active ? undefined : 'neutral'}
      subtitle={jobText.formatIntervals(job)}
      isOn={job.active}
      onChange={onSwitch}
      onPress={onPress}
    >
      {stateText !== '' && (
        <Text variant="detailStrong" tone={job.active ? 'primary' : 'neutral'}>
          {stateText}
        </Text>
      )}
    </SwitchRow>
  );
}
