import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { SYNC_APPEARANCE } from '@/components/sync/syncAppearance';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type CalendarDate, toLocalDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useIsUnsynced } from '@/hooks/data/useIsUnsynced';
import { spacing } from '@/theme/tokens';

/** The value moves below a title that would be narrower than this. */
const MINIMUM_TITLE_WIDTH = 110;

interface DatedRowProps {
  record: { id: string; date: CalendarDate };
  title: string;
  /** Empty parts are left out. */
  details: readonly string[];
  value?: string;
  note?: string;
  /** For a list that has no year headings. */
  isYearShown?: boolean;
  onPress(): void;
}

/** A record in a list that is ordered by date. */
export function DatedRow({
  record,
  title,
  details,
  value,
  note,
  isYearShown,
  onPress,
}: DatedRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const isUnsynced = useIsUnsynced(record.id);
  const flexBasis = MINIMUM_TITLE_WIDTH * useWindowDimensions().fontScale;
  const detailText = details.filter(Boolean).join(' · ');
  const labelParts = [title, formatDate(record.date), ...details, value];
  if (isUnsynced) labelParts.push(t('history.unsynced'));

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.date}>
        <Text variant="captionStrong" tone="neutral" style={styles.month}>
          {formatDate(record.date, 'month')}
        </Text>
        <Text variant="heading">{formatNumber(toLocalDate(record.date).getDate())}</Text>
        {isYearShown && (
          <Text variant="caption" tone="neutral">
            {record.date.slice(0, 4)}
          </Text>
        )}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={3} style={[styles.title, { flexBasis }]}>
            {title}
          </Text>
          {!!value && <Text variant="bodyStrong">{value}</Text>}
        </View>
        {!!detailText && (
          <Text variant="detail" tone="neutral" numberOfLines={2}>
            {detailText}
          </Text>
        )}
        {!!note && (
          <Text variant="detail" tone="neutral" numberOfLines={1} style={styles.note}>
            {note}
          </Text>
        )}
        {isUnsynced && (
          <Row gap="xs" style={styles.unsynced}>
            <Icon name={SYNC_APPEARANCE.pending.icon} size={14} tone="primary" />
            <Text variant="captionStrong" tone="primary">
              {t('history.unsynced')}
            </Text>
          </Row>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  date: { minWidth: 36, alignItems: 'center', paddingTop: 2 },
  month: { textTransform: 'uppercase' },
  texts: { flex: 1, justifyContent: 'center' },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { fontStyle: 'italic' },
  unsynced: { marginTop: 2 },
});
