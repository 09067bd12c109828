import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { MonthlyCost } from '@/domain/history/costs';
import { useFormatters } from '@/hooks/common/useFormatters';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/tokens';

const CHART_HEIGHT = 64;
const MINIMUM_BAR_HEIGHT = 6;

/** One bar per month. It is hidden from screen readers, which get the amounts as a list. */
export function CostChart({ months }: { months: readonly MonthlyCost[] }): ReactElement {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const highestAmount = Math.max(...months.map(({ amount }) => Number(amount)));

  function getBarStyle(amount: number) {
    if (amount === 0) return styles.emptyBar;
    const height = Math.max(MINIMUM_BAR_HEIGHT, (amount / highestAmount) * CHART_HEIGHT);
    return [styles.bar, { height }];
  }

  return (
    <View aria-hidden style={styles.chart}>
      {months.map(({ month, amount }) => (
        <View key={month} style={styles.column}>
          <View style={getBarStyle(Number(amount))} />
          <Text variant="caption" tone="neutral" isCentered maxFontSizeMultiplier={1.3}>
            {formatDate(month, 'monthInitial')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { minHeight: 44, flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  column: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: 5, backgroundColor: colors.primary },
  emptyBar: { height: 3, borderRadius: 2, backgroundColor: colors.border },
}));
