import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const MIN_WIDTH = 120;

interface ExportTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isBusy?: boolean;
  onPress(): void;
}

export function ExportTile({
  icon,
  title,
  subtitle,
  isBusy,
  onPress,
}: ExportTileProps): ReactElement {
  // With large text, each tile takes a row of its own.
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.tile, { flexBasis }]}
    >
      <Card style={styles.card}>
        <IconTile name={isBusy ? 'hourglass-top' : icon} />
        <View>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" tone="neutral">
            {subtitle}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignSelf: 'stretch' },
  card: { flexGrow: 1 },
});
