import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { HistoryEntryText } from '@/i18n/historyText';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

interface TimelineRowProps {
  entry: HistoryEntryText;
  isFirst: boolean;
  isLast: boolean;
}

export function TimelineRow({ entry, isFirst, isLast }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const details = [entry.shopName, entry.total, entry.cost].filter(Boolean).join(' · ');
  return (
    <View accessible style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.lineAbove, !isFirst && styles.line]} />
        <View style={styles.marker} />
        <View style={[styles.lineBelow, !isLast && styles.line]} />
      </View>
      <View style={styles.texts}>
        <Row gap="xs" isWrapping style={styles.firstLine}>
          <Text variant="detail" tone="neutral">
            {entry.date}
          </Text>
          {entry.readings.length > 0 && (
            <Text variant="detailStrong">{entry.readings.join(' · ')}</Text>
          )}
        </Row>
        <Text variant="bodyStrong">{entry.title}</Text>
        {!!details && (
          <Text variant="detail" tone="neutral">
            {details}
          </Text>
        )}
        {!!entry.notes && (
          <Text variant="detail" style={styles.notes}>
            {entry.notes}
          </Text>
        )}
      </View>
      {!!entry.kind && (
        <View style={styles.kind}>
          <Pill label={entry.kind} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  lineAbove: { height: spacing.lg },
  lineBelow: { flex: 1 },
  line: { width: 2, backgroundColor: colors.border },
  marker: { width: 12, height: 12, borderRadius: radius.round, backgroundColor: colors.primary },
  texts: { flex: 1, paddingVertical: spacing.md },
  firstLine: { justifyContent: 'space-between' },
  notes: {
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.tones.neutral.tint,
  },
  kind: { justifyContent: 'center' },
}));
