import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { countDaysBetween } from '@/domain/dates';
import { getChargeLevel } from '@/domain/storage/battery';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useToday } from '@/hooks/common/useToday';
import { useStorageText } from '@/hooks/storage/useStorageText';
import type { BatteryCheck, Bike } from '@/types/records';

interface BatteryCardProps {
  bike: Bike;
  lastCheck: BatteryCheck | undefined;
  onLog(): void;
}

/** Counts down to the next battery check of a stored bike, and prompts for it once due. */
export function BatteryCard({ bike, lastCheck, onLog }: BatteryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatVoltage } = useStorageText();
  const { dueDate, isDue } = useBikeStatus(bike).nextCheckIn;
  const count = countDaysBetween(useToday(), dueDate);

  const lastLevel = getChargeLevel(lastCheck?.voltage ?? null, bike);
  const needsAttention = isDue || lastLevel === 'low' || lastLevel === 'flat';

  function describeLastCheck(): string {
    if (!lastCheck) return t('storage.battery.noChecks');
    const date = formatDay(lastCheck.date);
    return lastCheck.voltage === null
      ? t('storage.battery.lastDate', { date })
      : t('storage.battery.lastVoltage', { date, voltage: formatVoltage(lastCheck.voltage) });
  }

  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile
            name={needsAttention ? 'battery-alert' : 'battery-charging-full'}
            tone={needsAttention ? 'due_soon' : 'ok'}
          />
          <View style={styles.texts}>
            <Heading variant="bodyStrong">
              {isDue ? t('storage.battery.due') : t('storage.battery.next', { count })}
            </Heading>
            <Text variant="detail" tone="neutral">
              {describeLastCheck()}
            </Text>
          </View>
        </Row>
        <Button
          isCompact
          variant={isDue ? 'primary' : 'secondary'}
          label={t('storage.battery.log')}
          onPress={onLog}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
