import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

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
  return (
    <Touchable onPress={onPress} disabled={isBusy} aria-busy={isBusy} style={styles.tile}>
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
  tile: { flex: 1, alignSelf: 'stretch' },
  card: { flexGrow: 1 },
});
