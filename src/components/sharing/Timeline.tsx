import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CardListItem } from '@/components/Card';
import { contentStyles } from '@/components/contentStyles';
import { SectionTitle } from '@/components/Section';
import type { PublicRepair, PublicService } from '@/domain/sharing/publicHistory';
import type { HistoryText } from '@/i18n/historyText';
import { spacing } from '@/theme/tokens';

import { TimelineRow } from './TimelineRow';

type TimelineItem = PublicService | PublicRepair;

export interface TimelineSection {
  key: string;
  title: string;
  data: readonly TimelineItem[];
}

interface TimelineProps {
  sections: readonly TimelineSection[];
  text: HistoryText;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A virtualized list of services and repairs, with one card per section. */
export function Timeline({ sections, text, header, footer }: TimelineProps): ReactElement {
  return (
    <SectionList<TimelineItem, TimelineSection>
      // No row is focusable, so the keyboard can scroll only through the list itself.
      tabIndex={0}
      sections={sections}
      renderSectionHeader={({ section }) => (
        <View style={styles.title}>
          <SectionTitle title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => {
        const position = { isFirst: index === 0, isLast: index === section.data.length - 1 };
        const entry = 'kind' in item ? text.describeRepair(item) : text.describeService(item);
        return (
          <CardListItem {...position} hasDivider={false}>
            <TimelineRow {...position} entry={entry} />
          </CardListItem>
        );
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={contentStyles.wide}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
