import { Children, type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { contentStyles } from '@/components/contentStyles';
import { EmptyState } from '@/components/EmptyState';
import { GradientHeader } from '@/components/GradientHeader';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { groupByYear } from '@/domain/history/order';
import type { PublicHistory } from '@/domain/sharing/publicHistory';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useIsWideWindow } from '@/hooks/common/useIsWideWindow';
import { useDocumentTitle } from '@/hooks/sharing/useDocumentTitle';
import { createHistoryText } from '@/i18n/historyText';
import { spacing } from '@/theme/tokens';

import { FactCard, FactTiles } from './HistoryFacts';
import { Timeline, type TimelineSection } from './Timeline';

/** The number of facts that fit in a phone's header. The others go in a card. */
const PHONE_TILE_COUNT = 3;

interface HistoryViewProps {
  history: PublicHistory;
  subtitle: string;
  onBack?(): void;
  headerActions?: ReactNode;
  /** Shown before the history. */
  options?: ReactNode;
  footer?: ReactNode;
}

/** The screen that a buyer reads, both behind a link and as the service book's preview. */
export function HistoryView({
  history,
  subtitle,
  onBack,
  headerActions,
  options,
  footer,
}: HistoryViewProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isWide = useIsWideWindow();
  const { bottom } = useSafeAreaInsets();
  const text = useMemo(() => createHistoryText(history, formatters), [history, formatters]);
  useDocumentTitle(text.documentTitle);

  const serviceSections: TimelineSection[] = groupByYear(history.services).map(
    ({ year, data }) => ({ key: year, title: t('sharing.history.servicesInYear', { year }), data }),
  );
  const repairSections: TimelineSection[] =
    history.repairs.length > 0
      ? [{ key: 'repairs', title: t('sharing.history.repairs'), data: history.repairs }]
      : [];
  const tileCount = isWide ? text.facts.length : PHONE_TILE_COUNT;
  const cardFacts = text.facts.slice(tileCount);

  const overview = (
    <Overview>
      {options}
      {text.replacements.map((replacement, index) => (
        <Banner key={index} icon="speed" tone="due_soon" {...replacement} />
      ))}
      {cardFacts.length > 0 && <FactCard facts={cardFacts} />}
    </Overview>
  );
  const noServices = history.services.length === 0 && (
    <EmptyState
      isCompact
      icon="menu-book"
      title={t('sharing.history.noServices.title')}
      message={t('sharing.history.noServices.message')}
    />
  );
  const source = (
    <View style={[styles.source, !footer && { marginBottom: bottom }]}>
      <Text variant="detail" tone="neutral" isCentered>
        {t('sharing.history.source')}
      </Text>
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      footer={footer}
      header={
        <GradientHeader
          title={text.bikeName}
          isTitleLong={!isWide}
          subtitle={subtitle}
          onBack={onBack}
          actions={headerActions}
        >
          <FactTiles facts={text.facts.slice(0, tileCount)} />
        </GradientHeader>
      }
    >
      {isWide ? (
        <View style={[contentStyles.wide, styles.columns]}>
          <View style={styles.mainColumn}>
            <Timeline
              sections={serviceSections}
              text={text}
              header={<>{noServices}</>}
              footer={source}
            />
          </View>
          <View style={styles.sideColumn}>
            <Timeline
              sections={repairSections}
              text={text}
              header={overview}
              footer={
                <View style={styles.sideFooter}>
                  {repairSections.length === 0 && <NoRepairs />}
                </View>
              }
            />
          </View>
        </View>
      ) : (
        <Timeline
          sections={[...serviceSections, ...repairSections]}
          text={text}
          header={
            <>
              {overview}
              {noServices}
            </>
          }
          footer={source}
        />
      )}
    </Screen>
  );
}

function Overview({ children }: { children: ReactNode }): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Column gap="md" style={styles.overview}>
      {children}
    </Column>
  );
}

function NoRepairs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('sharing.history.repairs')}>
      <Card>
        <Text tone="neutral">{t('sharing.history.noRepairs')}</Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: spacing.lg },
  source: { paddingVertical: spacing.xl },
  columns: { flex: 1, flexDirection: 'row', paddingHorizontal: 0 },
  mainColumn: { flex: 3 },
  sideColumn: { flex: 2 },
  sideFooter: { paddingVertical: spacing.lg },
});
