import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { BikeStatus } from '@/domain/bikeStatus';
import { countDaysBetween } from '@/domain/dates';
import { findCountdownLimit, type JobDue } from '@/domain/due';
import { useToday } from '@/hooks/common/useToday';
import { useJobText } from '@/hooks/jobs/useJobText';
import { spacing } from '@/theme/tokens';
import type { Bike } from '@/types/records';

function CardLine({ onPress, children }: { onPress(): void; children: ReactNode }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.line}>
      <Row isWrapping style={styles.content}>
        {children}
      </Row>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

export function NextJobLine({ bike, due }: { bike: Bike; due: JobDue }): ReactElement {
  const navigation = useNavigation();
  const { formatLimit, formatRemainder } = useJobText(bike);
  const limit = findCountdownLimit(due);
  return (
    <CardLine
      onPress={() => navigation.navigate('JobDetail', { bikeId: bike.id, jobId: due.job.id })}
    >
      <Text
        variant="detailStrong"
        tone={due.status === 'ok' ? undefined : due.status}
        numberOfLines={2}
        style={styles.text}
      >
        {due.job.name}
      </Text>
      <Text variant="detail" tone="neutral" style={styles.text}>
        {limit ? formatLimit(limit) : formatRemainder(due)}
      </Text>
    </CardLine>
  );
}

export function StorageLine({ status }: { status: BikeStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bike, nextCheckIn } = status;
  const { formatDuration } = useJobText(bike);
  const dayCount = countDaysBetween(useToday(), nextCheckIn.dueDate);
  return (
    <CardLine
      onPress={() => navigation.navigate('BikeDetail', { bikeId: bike.id, tab: 'storage' })}
    >
      <Pill icon="ac-unit" label={t('garage.card.inStorage')} />
      {nextCheckIn.isDue ? (
        <Text variant="detailStrong" tone="due_soon" style={styles.text}>
          {t('garage.card.batteryDue')}
        </Text>
      ) : (
        <Text variant="detail" tone="neutral" style={styles.text}>
          {t('garage.card.batteryIn', { duration: formatDuration(dayCount) })}
        </Text>
      )}
    </CardLine>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, columnGap: 6, rowGap: 2 },
  text: { flexShrink: 1 },
});
