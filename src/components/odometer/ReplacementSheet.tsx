import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SheetModal } from '@/components/Sheet';
import type { Meter } from '@/domain/odometer';
import { putEntry } from '@/domain/readings/corrections';
import { listChanges } from '@/domain/readings/meterRecords';
import { useToast } from '@/hooks/common/useToast';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import type { OdometerReading } from '@/types/records';

import type { ReadingSheetProps } from './ReadingSheet';
import { ReplacementPanel } from './ReplacementPanel';

/** Adds a replacement of any past date, or corrects a stored one. */
export function ReplacementSheet({
  records,
  reading,
  meter,
  onDelete,
  onClose,
}: ReadingSheetProps & { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const { showSuccess } = useToast();

  async function saveReplacement(record: OdometerReading): Promise<void> {
    const newRecords = putEntry(records, { entity: 'odometerReadings', record });
    if (!(await saveChanges(listChanges(records, newRecords)))) return;
    onClose();
    showSuccess(t('odometer.replacement.saved'));
  }

  return (
    <SheetModal title={t(`odometer.${meter}.replaced`)}>
      <ReplacementPanel
        records={records}
        meter={meter}
        reading={reading}
        onSubmit={saveReplacement}
        onClose={onClose}
        secondaryButton={
          onDelete && (
            <Button
              variant="dangerText"
              label={t('odometer.replacement.delete')}
              onPress={onDelete}
            />
          )
        }
      />
    </SheetModal>
  );
}
