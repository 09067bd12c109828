import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { YearList } from '@/components/history/YearList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { ReadingRow } from '@/components/odometer/ReadingRow';
import { ReadingSheet } from '@/components/odometer/ReadingSheet';
import { ReplacementSheet } from '@/components/odometer/ReplacementSheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/context/ServicesContext';
import { getBikeName } from '@/domain/bikes';
import { sortNewestFirst } from '@/domain/history/order';
import { getTrackedMeters, type Meter } from '@/domain/odometer';
import { hasTrackedValue } from '@/domain/readings/meterValues';
import { createReading, findReplacement } from '@/domain/readings/replacement';
import { useConfirm } from '@/hooks/common/useConfirm';
import { useToday } from '@/hooks/common/useToday';
import { useRecord } from '@/hooks/data/useRecord';
import { useDeleteEntry } from '@/hooks/odometer/useDeleteEntry';
import { useMeterRecords } from '@/hooks/odometer/useMeterRecords';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike, OdometerReading } from '@/types/records';

interface Editor {
  reading: OdometerReading;
  /** Set when the reading is a replacement. */
  replacedMeter?: Meter;
  isNew: boolean;
}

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
  const confirm = useConfirm();
  const { records, meters } = useMeterRecords(bike);
  const deleteEntry = useDeleteEntry(records);
  const [editor, setEditor] = useState<Editor | null>(null);
  const sortedRecords = useMemo(() => {
    const allRecords = [...records.readings, ...records.logs];
    return sortNewestFirst(
      allRecords.filter((record) => hasTrackedValue(records.bike, record)),
      meters,
    );
  }, [records, meters]);

  const editReading = useCallback((reading: OdometerReading) => {
    setEditor({ reading, replacedMeter: findReplacement(reading)?.meter, isNew: false });
  }, []);

  function addReading(replacedMeter?: Meter): void {
    setEditor({ reading: createReading(createId(), bike.id, today), replacedMeter, isNew: true });
  }

  async function deleteAfterConfirmation({ reading, replacedMeter }: Editor): Promise<void> {
    const texts = replacedMeter ? 'odometer.replacement' : 'odometer.readings';
    const isConfirmed = await confirm({
      title: t(`${texts}.deleteTitle`),
      message: t(`${texts}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setEditor(null);
    await deleteEntry(reading.id, t(`${texts}.deleted`));
  }

  const sheetProps = editor && {
    records,
    reading: editor.reading,
    onDelete: editor.isNew ? undefined : () => deleteAfterConfirmation(editor),
    onClose: () => setEditor(null),
  };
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
      {sheetProps &&
        (editor.replacedMeter ? (
          <ReplacementSheet {...sheetProps} meter={editor.replacedMeter} />
        ) : (
          <ReadingSheet {...sheetProps} />
        ))}
    </Screen>
  );
}
