import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardSectionList } from '@/components/CardSectionList';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Pill } from '@/components/Pill';
import { ScrollContent } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { groupRepairsByStatus, isOpenRepair, sumOpenEstimates } from '@/domain/repairs';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import type { Bike, Money } from '@/types/records';

import { RepairRow } from './RepairRow';

function OpenEstimatesCard({
  totals,
  openCount,
}: {
  totals: Money[];
  openCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card>
      <Row isWrapping>
        <View style={styles.totals}>
          <Text variant="detail" tone="neutral">
            {t('repairs.openEstimates')}
          </Text>
          {totals.map((total) => (
            <Text key={total.currency} variant="title">
              {formatMoney(total)}
            </Text>
          ))}
        </View>
        <Pill label={t('repairs.openCount', { count: openCount })} />
      </Row>
    </Card>
  );
}

export function RepairsTab({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const repairs = useBikeRecords('repairItems', bike.id);
  const sections = groupRepairsByStatus(repairs).map((group) => ({
    key: group.status,
    title: t(`repairs.status.${group.status}`),
    data: group.repairs,
  }));
  const totals = sumOpenEstimates(repairs);
  const addRepair = (): void => navigation.navigate('RepairEditor', { bikeId: bike.id });

  if (repairs.length === 0) {
    return (
      <ScrollContent bottomInset={bottom}>
        <EmptyState
          isCompact
          icon="build"
          title={t('repairs.empty.title')}
          message={t('repairs.empty.message')}
        >
          <Button icon="add" label={t('repairs.add')} onPress={addRepair} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <>
      <CardSectionList
        sections={sections}
        renderRow={(repair) => <RepairRow repair={repair} />}
        header={
          totals.length > 0 ? (
            <OpenEstimatesCard totals={totals} openCount={repairs.filter(isOpenRepair).length} />
          ) : undefined
        }
      />
      <FloatingButton label={t('repairs.addShort')} onPress={addRepair} />
    </>
  );
}

const styles = StyleSheet.create({ totals: { flexGrow: 1 } });
