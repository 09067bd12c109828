import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { getRepairCost, isOpenRepair, type RepairStatus } from '@/domain/repairs';
import { getWebHost } from '@/domain/webLinks';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useOpenUrl } from '@/hooks/common/useOpenUrl';
import { useRecord } from '@/hooks/data/useRecord';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import type { RepairItem } from '@/types/records';

const STATUS_TONES: Record<RepairStatus, Tone> = {
  planned: 'primary',
  estimated: 'due_soon',
  done: 'ok',
  cancelled: 'neutral',
};

export function RepairRow({ repair }: { repair: RepairItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const openUrl = useOpenUrl();
  const { id: repairId, bikeId, title, kind, status, estimate, currency, completedDate } = repair;
  const cost = getRepairCost(repair, useRecord('serviceLogs', repair.logId));
  const isOpen = isOpenRepair(repair);

  const details = [
    t(`repairs.kind.${kind}`),
    completedDate && formatDate(completedDate),
    status === 'done' && cost && formatMoney(cost),
    isOpen &&
      estimate !== null &&
      t('repairs.estimateValue', { amount: formatMoney({ amount: estimate, currency }) }),
  ];
  const doneButton = (
    <IconButton
      icon="task-alt"
      tone="primary"
      label={t('repairs.markDone', { title })}
      onPress={() => navigation.navigate('RepairEditor', { bikeId, repairId, status: 'done' })}
    />
  );
  return (
    <>
      <ListRow
        leading={
          <IconTile
            name={kind === 'repair' ? 'build' : 'auto-awesome'}
            tone={STATUS_TONES[status]}
          />
        }
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
        control={isOpen ? doneButton : undefined}
        onPress={() => navigation.navigate('RepairEditor', { bikeId, repairId })}
      />
      {repair.links.length > 0 && (
        <Row isWrapping style={styles.links}>
          {repair.links.map((url, index) => (
            <Chip
              key={index}
              icon="open-in-new"
              label={getWebHost(url) ?? url}
              onPress={() => openUrl(url)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ links: { paddingLeft: 56, paddingBottom: spacing.md } });
