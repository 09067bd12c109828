import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatedRow } from '@/components/history/DatedRow';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getLogPlace, getLogTitle, indexJobNames } from '@/domain/history/logText';
import type { ImportEntry, ImportTarget } from '@/domain/import/types';
import { getTrackedMeters, METER_FIELDS } from '@/domain/odometer';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useJobText } from '@/hooks/jobs/useJobText';

interface EntryRowProps {
  entry: ImportEntry;
  target: ImportTarget;
  onPress(): void;
}

/** A record to add, as the History tab will show it. */
export function EntryRow({ entry, target, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { formatMeterValue } = useJobText(target.bike);
  const { entity, content, row } = entry;

  if (entity === 'repairItems') {
    return (
      <ListRow
        leading={<IconTile name="build" size={36} />}
        title={content.title}
        subtitle={t(`importing.preview.${content.kind}`)}
        trailing={null}
        onPress={onPress}
      />
    );
  }

  const values = getTrackedMeters(target.bike).flatMap((meter) => {
    const value = content[METER_FIELDS[meter].value];
    return value === null ? [] : formatMeterValue(meter, value);
  });
  const rowProps = { record: { id: String(row.rowNumber), date: content.date }, onPress };

  if (entity === 'odometerReadings') {
    const isReplacement = content.odometerOffset !== 0 || content.engineHoursOffset !== 0;
    const title = t(isReplacement ? 'importing.preview.replacement' : 'importing.preview.reading');
    return <DatedRow {...rowProps} isYearShown title={title} details={values} />;
  }

  const { cost, currency } = content;
  return (
    <DatedRow
      {...rowProps}
      isYearShown
      title={getLogTitle(content, indexJobNames(target.jobs)) || t('history.untitled')}
      details={[...values, getLogPlace(content)]}
      value={cost === null ? '' : formatMoney({ amount: cost, currency })}
      note={content.notes}
    />
  );
}
