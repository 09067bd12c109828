import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { isListed, type JobDue } from '@/domain/due';
import { useTextRoom } from '@/hooks/common/useTextRoom';
import type { JobText } from '@/i18n/jobText';
import { spacing } from '@/theme/tokens';

import { JobIcon } from './JobIcon';
import { StatusPill } from './StatusPill';

export function JobSummaryCard({ due, jobText }: { due: JobDue; jobText: JobText }): ReactElement {
  const { t } = useTranslation();
  const { hasRoomForTile } = useTextRoom();
  const { job, status } = due;
  return (
    <Card>
      <Row gap="lg">
        {hasRoomForTile && (
          <JobIcon job={job} size={64} tone={isListed(due) ? status : 'neutral'} />
        )}
        <View style={styles.texts}>
          {isListed(due) && (
            <>
              <StatusPill status={status} />
              <Text variant="title">{jobText.formatStatus(due)}</Text>
            </>
          )}
          {due.isCompleted && <Pill tone="ok" icon="done-all" label={t('jobs.detail.completed')} />}
          <Text tone="neutral">{jobText.formatIntervals(job)}</Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
