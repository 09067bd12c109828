import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { CostRate, CostSummary } from '@/domain/history/costs';
import { useFormatters } from '@/hooks/common/useFormatters';
import { layout, spacing } from '@/theme/tokens';
import type { DistanceUnit } from '@/types/records';

import { CostChart } from './CostChart';

/** A smaller rate would round to almost nothing, so it is shown per 1,000 units. */
const SMALLEST_RATE = 0.03;

interface AmountProps {
  label: string;
  amount: string;
}

function HeadlineAmount({ label, amount, isTrailing }: AmountProps & { isTrailing?: boolean }) {
  return (
    <View accessible style={isTrailing && styles.trailing}>
      <Text variant="detail" tone="neutral">
        {label}
      </Text>
      <Text variant="title">{amount}</Text>
    </View>
  );
}

function AmountLine({ label, amount, isMuted }: AmountProps & { isMuted?: boolean }) {
  return (
    <Row accessible isWrapping style={styles.spread}>
      <Text variant="detail" tone="neutral">
        {label}
      </Text>
      <Text variant={isMuted ? 'detail' : 'detailStrong'} tone={isMuted ? 'neutral' : undefined}>
        {amount}
      </Text>
    </Row>
  );
}

interface CostCardProps {
  /** One per currency. */
  summaries: readonly CostSummary[];
  displayUnit: DistanceUnit;
}

export const CostCard = memo(function CostCard({
  summaries,
  displayUnit,
}: CostCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const [selectedCurrency, setSelectedCurrency] = useState<string | null>(null);
  const [isMonthListOpen, setIsMonthListOpen] = useState(false);
  const summary = summaries.find(({ currency }) => currency === selectedCurrency) ?? summaries[0];
  if (!summary) return null;

  const formatAmount = (amount: string | number) =>
    formatMoney({ amount: String(amount), currency: summary.currency });
  function describeRate({ meter, amount }: CostRate): AmountProps {
    const unit = meter === 'hours' ? meter : displayUnit;
    return amount > 0 && amount < SMALLEST_RATE
      ? { label: t(`history.costs.ratePerThousand.${unit}`), amount: formatAmount(amount * 1000) }
      : { label: t(`history.costs.rate.${unit}`), amount: formatAmount(amount) };
  }
  const [firstRate, ...otherRates] = summary.rates.map(describeRate);

  return (
    <Card>
      {summaries.length > 1 && (
        <SegmentedControl
          label={t('common.currency')}
          options={summaries.map(({ currency }) => ({ value: currency, label: currency }))}
          value={summary.currency}
          onChange={setSelectedCurrency}
        />
      )}
      <Row isWrapping style={styles.spread}>
        <HeadlineAmount
          label={t('history.costs.recent')}
          amount={formatAmount(summary.recentAmount)}
        />
        {firstRate && <HeadlineAmount {...firstRate} isTrailing />}
      </Row>
      <CostChart months={summary.months} />
      <Divider />
      {otherRates.map((rate) => (
        <AmountLine key={rate.label} {...rate} />
      ))}
      <Row isWrapping style={[styles.spread, styles.footer]}>
        <AmountLine
          label={t('history.costs.lifetime')}
          amount={formatAmount(summary.lifetimeAmount)}
        />
        <Touchable onPress={() => setIsMonthListOpen(true)} style={styles.link}>
          <Text variant="detailStrong" tone="primary">
            {t('history.costs.byMonth')}
          </Text>
          <Icon name="chevron-right" size={20} tone="primary" />
        </Touchable>
      </Row>
      {isMonthListOpen && (
        <Sheet title={t('history.costs.recent')} onClose={() => setIsMonthListOpen(false)}>
          <Column gap="md">
            {[...summary.months].reverse().map(({ month, amount }) => (
              <AmountLine
                key={month}
                label={formatDate(month, 'monthYear')}
                amount={formatAmount(amount)}
                isMuted={Number(amount) === 0}
              />
            ))}
            <Divider />
            <Text variant="detail" tone="neutral">
              {t('history.costs.footnote')}
            </Text>
          </Column>
        </Sheet>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  trailing: { alignItems: 'flex-end' },
  footer: { marginVertical: -spacing.md, rowGap: 0 },
  link: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.xs,
  },
});
