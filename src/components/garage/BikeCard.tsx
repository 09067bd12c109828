import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getBikeModelName, getBikeName } from '@/domain/bikes';
import type { BikeStatus } from '@/domain/bikeStatus';
import { useMeterDisplays } from '@/hooks/bikes/useMeterDisplays';
import { useTextRoom } from '@/hooks/common/useTextRoom';
import { layout, spacing } from '@/theme/tokens';

import { NextJobLine, StorageLine } from './BikeCardLines';
import { StatusCounts } from './StatusCounts';

interface BikeCardProps {
  status: BikeStatus;
  avatarColor: string | undefined;
  /** The number of lines under the counts: the storage state, then the most urgent jobs. */
  lineCount: number;
}

function MeterButton({ status }: { status: BikeStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value, unit, secondaryValue } = useMeterDisplays(status);
  const { bike } = status;
  return (
    <Touchable
      aria-label={t('garage.card.updateMeter', {
        value: [`${value} ${unit}`, secondaryValue].filter(Boolean).join(t('jobs.listSeparator')),
        name: getBikeName(bike),
      })}
      onPress={() => navigation.navigate('UpdateOdometer', { bikeId: bike.id })}
      style={styles.meter}
    >
      <Text variant="heading" maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
      <Text variant="caption" tone="neutral" maxFontSizeMultiplier={1.4}>
        {[unit, secondaryValue].filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

export const BikeCard = memo(function BikeCard({
  status,
  avatarColor,
  lineCount,
}: BikeCardProps): ReactElement {
  const navigation = useNavigation();
  const { hasRoomForTile } = useTextRoom();
  const { bike, openSession } = status;
  const nextJobs = status.activeJobs.slice(0, openSession ? lineCount - 1 : lineCount);
  const openBike = (): void => navigation.navigate('BikeDetail', { bikeId: bike.id });
  return (
    <CardList testID="bike-card" style={styles.card}>
      <View>
        <Row>
          <Touchable onPress={openBike} style={styles.identity}>
            {hasRoomForTile && <IconTile name="two-wheeler" size={48} fillColor={avatarColor} />}
            <View style={styles.names}>
              <Text variant="heading" numberOfLines={2}>
                {getBikeName(bike)}
              </Text>
              <Text variant="detail" tone="neutral" numberOfLines={2}>
                {getBikeModelName(bike)}
              </Text>
            </View>
          </Touchable>
          <MeterButton status={status} />
        </Row>
        <Touchable onPress={openBike} style={styles.counts}>
          <StatusCounts counts={status.counts} />
        </Touchable>
      </View>
      {openSession && <StorageLine status={status} />}
      {nextJobs.map((due) => (
        <NextJobLine key={due.job.id} bike={bike} due={due} />
      ))}
    </CardList>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
  },
  names: { flex: 1 },
  meter: {
    minWidth: layout.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingTop: spacing.lg,
  },
  counts: { paddingVertical: spacing.md },
});
