import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { CalendarDate } from '@/domain/dates';
import type { JobDue } from '@/domain/due';
import { useTextRoom } from '@/hooks/common/useTextRoom';
import type { JobText } from '@/i18n/jobText';
import { spacing } from '@/theme/tokens';

import { JobIcon } from './JobIcon';
import { RemainderText } from './RemainderText';

interface DueRowProps {
  due: JobDue;
  forecastDate: CalendarDate | null;
  jobText: JobText;
}

/** A line of text with a caption at its end, which moves below where the two do not fit. */
function CaptionedLine(props: { caption: string | null; children: ReactNode }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.lineText}>{props.children}</View>
      {!!props.caption && (
        <Text variant="caption" tone="neutral">
          {props.caption}
        </Text>
      )}
    </View>
  );
}

export const DueRow = memo(function DueRow({
  due,
  forecastDate,
  jobText,
}: DueRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow, hasRoomForTile } = useTextRoom();
  const { job, status, nearerLimit } = due;
  const params = { bikeId: job.bikeId, jobId: job.id };
  const isCountingFromBaseline = job.isRecurring && !due.hasRecord && !due.isUnsure;
  const isProgressKnown = nearerLimit !== null && nearerLimit.status === status;
  const forecast = forecastDate && jobText.formatForecast(forecastDate);
  const recordNote = isCountingFromBaseline ? t('jobs.noRecord') : null;
  // Without room beside the name, the forecast would separate it from the remainder.
  const nameCaption = isNarrow ? null : forecast;
  const remainderCaption = isNarrow
    ? [forecast, recordNote].filter(Boolean).join(' · ')
    : recordNote;
  return (
    <Row gap="md">
      <Touchable
        testID={`job-${status}`}
        onPress={() => navigation.navigate('JobDetail', params)}
        style={styles.row}
      >
        {hasRoomForTile && <JobIcon job={job} tone={status} />}
        <View style={styles.texts}>
          <CaptionedLine caption={nameCaption}>
            <Text variant="bodyStrong">{job.name}</Text>
          </CaptionedLine>
          <CaptionedLine caption={remainderCaption}>
            <RemainderText due={due} jobText={jobText} />
          </CaptionedLine>
          {isProgressKnown && (
            <View style={styles.progress}>
              <ProgressBar fraction={nearerLimit.progress} tone={status} />
            </View>
          )}
        </View>
      </Touchable>
      {status !== 'ok' && (
        <Button
          variant="secondary"
          isCompact
          label={t('jobs.dueTab.log')}
          accessibilityLabel={t('jobs.dueTab.logJob', { name: job.name })}
          onPress={() => navigation.navigate('LogService', params)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  lineText: { flexShrink: 1 },
  progress: { paddingTop: 6 },
});
