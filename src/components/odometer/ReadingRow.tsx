import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatedRow } from '@/components/history/DatedRow';
import { getLogTitle, indexJobNames } from '@/domain/history/logText';
import { findReplacement } from '@/domain/readings/replacement';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useJobText } from '@/hooks/jobs/useJobText';
import { useRecordValuesText } from '@/hooks/odometer/useRecordValuesText';
import type { Bike, OdometerReading, ServiceLog } from '@/types/records';

interface ReadingRowProps {
  bike: Bike;
  record: OdometerReading | ServiceLog;
  onEditReading(reading: OdometerReading): void;
}

/** A reading, a replacement, or the meter values of a log. */
export const ReadingRow = memo(function ReadingRow({
  bike,
  record,
  onEditReading,
}: ReadingRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMeterValue } = useJobText(bike);
  const jobs = useBikeRecords('jobs', bike.id);
  const values = useRecordValuesText(bike, record).join('\n');

  if ('jobIds' in record) {
    return (
      <DatedRow
        record={record}
        title={values}
        details={[getLogTitle(record, indexJobNames(jobs)) || t('history.untitled')]}
        onPress={() => navigation.navigate('LogService', { bikeId: bike.id, logId: record.id })}
      />
    );
  }

  const replacement = findReplacement(record);
  const detail = replacement
    ? t('odometer.replacement.summary', {
        final: formatMeterValue(replacement.meter, replacement.finalValue),
        initial: formatMeterValue(replacement.meter, replacement.initialValue),
      })
    : t('odometer.readings.reading');
  return (
    <DatedRow
      record={record}
      title={replacement ? t(`odometer.${replacement.meter}.replaced`) : values}
      details={[detail]}
      onPress={() => onEditReading(record)}
    />
  );
});
