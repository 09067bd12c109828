import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { getChargeLevel } from '@/domain/storage/battery';
import { useStorageText } from '@/hooks/storage/useStorageText';
import type { BatteryCheck, Bike } from '@/types/records';

const CHARGE_APPEARANCE = {
  good: { tone: 'ok', icon: 'battery-full' },
  low: { tone: 'due_soon', icon: 'battery-3-bar' },
  flat: { tone: 'overdue', icon: 'battery-alert' },
} as const;

interface BatteryCheckRowProps {
  bike: Bike;
  check: BatteryCheck;
  onPress?(): void;
}

function VoltagePill({ bike, voltage }: { bike: Bike; voltage: number }): ReactElement {
  const { t } = useTranslation();
  const voltageText = useStorageText().formatVoltage(voltage);
  const level = getChargeLevel(voltage, bike);
  if (level === null) return <Pill label={voltageText} />;
  return (
    <Pill
      {...CHARGE_APPEARANCE[level]}
      label={t(`storage.battery.level.${level}`, { voltage: voltageText })}
    />
  );
}

export function BatteryCheckRow({ bike, check, onPress }: BatteryCheckRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useStorageText();
  return (
    <ListRow
      title={formatDay(check.date)}
      trailing={check.voltage === null ? null : <VoltagePill bike={bike} voltage={check.voltage} />}
      onPress={onPress}
    >
      <Text variant="detail" tone="neutral" numberOfLines={2}>
        {check.note || t('storage.battery.noNote')}
      </Text>
    </ListRow>
  );
}
