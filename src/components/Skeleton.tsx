import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Column, Row } from './Stack';

/** Card outlines that stand where content is loading. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.shape, styles.avatar]} />
            <View style={styles.lines}>
              <View style={[styles.shape, { width: '45%' }]} />
              <View style={[styles.shape, { width: '70%' }]} />
            </View>
          </Row>
          <View style={[styles.shape, styles.block]} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shape: { height: 12, borderRadius: radius.round, backgroundColor: colors.border },
  avatar: { width: 48, height: 48 },
  lines: { flex: 1, gap: spacing.sm },
  block: { height: 24, opacity: 0.6 },
}));
