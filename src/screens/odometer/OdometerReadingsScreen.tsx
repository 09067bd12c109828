import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { YearList } from '@/components/history/YearList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { type EditedReading, ReadingEditor } from '@/components/odometer/ReadingEditor';
import { ReadingRow } from '@/components/odometer/ReadingRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/context/ServicesContext';
import { getBikeName } from '@/domain/bikes';
import { sortNewestFirst } from '@/domain/history/order';
import { getTrackedMeters, type Meter } from '@/domain/odometer';
import { hasTrackedValue } from '@/domain/readings/meterValues';
import { createReading, findReplacement } from '@/domain/readings/replacement';
import { useToday } from '@/hooks/common/useToday';
import { useRecord } from '@/hooks/data/useRecord';
import { useMeterRecords } from '@/hooks/odometer/useMeterRecords';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike, OdometerReading } from '@/types/records';

export function OdometerReadingsScreen({
  route,
}: RootScreenProps<'OdometerReadings'>): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  return bike ? <OdometerReadings bike={bike} /> : <MissingRecordScreen />;
}

function OdometerReadings({ bike }: { bike: Bike }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const today = useToday();
  const { records, meters } = useMeterRecords(bike);
  const [editedReading, setEditedReading] = useState<EditedReading | null>(null);
  const sortedRecords = useMemo(() => {
    const allRecords = [...records.readings, ...records.logs];
    return sortNewestFirst(
      allRecords.filter((record) => hasTrackedValue(records.bike, record)),
      meters,
    );
  }, [records, meters]);

  const editReading = useCallback((reading: OdometerReading) => {
    setEditedReading({ reading, replacedMeter: findReplacement(reading)?.meter, isNew: false });
  }, []);

  function addReading(replacedMeter?: Meter): void {
    setEditedReading({
      reading: createReading(createId(), bike.id, today),
      replacedMeter,
      isNew: true,
    });
  }

  const replacementActions = (
    <CardList>
      {getTrackedMeters(bike).map((meter) => (
        <ListRow
          key={meter}
          leading={<IconTile name="swap-horiz" />}
          title={t(`odometer.${meter}.addReplacement`)}
          subtitle={t('odometer.replacement.hint')}
          onPress={() => addReading(meter)}
        />
      ))}
    </CardList>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('odometer.readings.title')} subtitle={getBikeName(bike)} />}
    >
      {sortedRecords.length > 0 ? (
        <YearList
          records={sortedRecords}
          renderRow={(record) => (
            <ReadingRow bike={bike} record={record} onEditReading={editReading} />
          )}
          header={replacementActions}
        />
      ) : (
        <EmptyState
          icon="speed"
          title={t('odometer.readings.emptyTitle')}
          message={t('odometer.readings.emptyMessage')}
        />
      )}
      <FloatingButton label={t('odometer.readings.add')} onPress={() => addReading()} />
      {editedReading && (
        <ReadingEditor
          {...editedReading}
          records={records}
          onClose={() => setEditedReading(null)}
        />
      )}
    </Screen>
  );
}
