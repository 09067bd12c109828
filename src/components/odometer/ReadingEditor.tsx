import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter } from '@/domain/odometer';
import type { MeterRecords } from '@/domain/readings/meterRecords';
import { useConfirmDeletion } from '@/hooks/common/useConfirmDeletion';
import { useDeleteEntry } from '@/hooks/odometer/useDeleteEntry';
import type { OdometerReading } from '@/types/records';

import { ReadingSheet } from './ReadingSheet';
import { ReplacementSheet } from './ReplacementSheet';

export interface EditedReading {
  reading: OdometerReading;
  /** Set when the reading is a replacement. */
  replacedMeter?: Meter;
  isNew: boolean;
}

interface ReadingEditorProps extends EditedReading {
  records: MeterRecords;
  onClose(): void;
}

/** The sheet of a reading or a replacement. It disappears if another device deletes the record. */
export function ReadingEditor(props: ReadingEditorProps): ReactElement | null {
  const { records, replacedMeter, isNew, onClose } = props;
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const deleteEntry = useDeleteEntry(records);
  const readingId = props.reading.id;
  const reading = isNew ? props.reading : records.readings.find(({ id }) => id === readingId);
  if (!reading) return null;

  async function deleteAfterConfirmation(): Promise<void> {
    const texts = replacedMeter ? 'odometer.replacement' : 'odometer.readings';
    const isConfirmed = await confirmDeletion({
      title: t(`${texts}.deleteTitle`),
      message: t(`${texts}.deleteMessage`),
    });
    if (!isConfirmed) return;
    onClose();
    await deleteEntry(readingId, t(`${texts}.deleted`));
  }

  const onDelete = isNew ? undefined : deleteAfterConfirmation;
  const sheetProps = { records, reading, onDelete, onClose };
  return replacedMeter ? (
    <ReplacementSheet {...sheetProps} meter={replacedMeter} />
  ) : (
    <ReadingSheet {...sheetProps} />
  );
}
