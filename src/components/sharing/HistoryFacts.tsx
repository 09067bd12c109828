import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { HistoryFact } from '@/i18n/historyText';
import { headerColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

/** The header does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.2;

interface FactsProps {
  facts: readonly HistoryFact[];
}

/** Facts on a gradient header. */
export function FactTiles({ facts }: FactsProps): ReactElement {
  return (
    <Row isWrapping>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.tile}>
          <Text
            variant="bodyStrong"
            color={headerColors.text}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {value}
          </Text>
          <Text
            variant="caption"
            color={headerColors.textSecondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function FactCard({ facts }: FactsProps): ReactElement {
  return (
    <CardList>
      {facts.map(({ label, value }) => (
        <Row key={label} accessible isWrapping style={styles.row}>
          <Text tone="neutral">{label}</Text>
          <Text variant="bodyStrong" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: 10,
    borderRadius: radius.field,
    backgroundColor: headerColors.tile,
  },
  row: { justifyContent: 'space-between', paddingVertical: spacing.md },
  value: { flexShrink: 1 },
});
