import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBikeName } from '@/domain/bikes';
import { getLogPlace, getLogTitle, indexJobNames } from '@/domain/history/logText';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useRecordValuesText } from '@/hooks/odometer/useRecordValuesText';
import type { Bike, ServiceLog } from '@/types/records';

import { DatedRow } from './DatedRow';

interface LogRowProps {
  log: ServiceLog;
  bike: Bike;
  /** For a list that has no year headings. */
  isYearShown?: boolean;
  /** Names the bike instead of the place, as in the list of one shop's services. */
  isBikeShown?: boolean;
}

/** A service log that opens its editor. Put it in a CardList or a CardListItem. */
export const LogRow = memo(function LogRow({
  log,
  bike,
  isYearShown,
  isBikeShown,
}: LogRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const jobs = useBikeRecords('jobs', bike.id);
  const values = useRecordValuesText(bike, log);

  return (
    <DatedRow
      record={log}
      title={getLogTitle(log, indexJobNames(jobs)) || t('history.untitled')}
      details={[...values, isBikeShown ? getBikeName(bike) : getLogPlace(log)]}
      value={log.cost === null ? '' : formatMoney({ amount: log.cost, currency: log.currency })}
      note={log.notes}
      isYearShown={isYearShown}
      onPress={() => navigation.navigate('LogService', { bikeId: bike.id, logId: log.id })}
    />
  );
});
