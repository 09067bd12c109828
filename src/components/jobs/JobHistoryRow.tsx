import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { getLogPlace } from '@/domain/history/logText';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { JobText } from '@/i18n/jobText';
import type { ServiceLog } from '@/types/records';

interface JobHistoryRowProps {
  log: ServiceLog;
  jobText: JobText;
}

export function JobHistoryRow({ log, jobText }: JobHistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const { cost, currency } = log;
  const point = jobText.formatPoint({ date: null, distance: log.odometer, hours: log.engineHours });
  return (
    <ListRow
      title={formatDate(log.date)}
      subtitle={[point, getLogPlace(log)].filter(Boolean).join(' · ')}
      value={cost === null ? undefined : formatMoney({ amount: cost, currency })}
      onPress={() => navigation.navigate('LogService', { bikeId: log.bikeId, logId: log.id })}
    />
  );
}
