import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { FormPanel } from '@/components/form/FormPanel';
import { SheetModal } from '@/components/Sheet';
import { getTrackedMeters } from '@/domain/odometer';
import type { MeterRecords } from '@/domain/readings/meterRecords';
import { useToast } from '@/hooks/common/useToast';
import { useToday } from '@/hooks/common/useToday';
import { useGuardedClose } from '@/hooks/forms/useGuardedClose';
import { useReadingForm } from '@/hooks/odometer/useReadingForm';
import type { OdometerReading } from '@/types/records';

import { MeterField } from './MeterField';
import { MeterPrompt } from './MeterPrompt';

export interface ReadingSheetProps {
  records: MeterRecords;
  reading: OdometerReading;
  /** Absent for a new reading. */
  onDelete?(): void;
  onClose(): void;
}

/** Adds a reading of any past date, or corrects a stored one. */
export function ReadingSheet({
  records,
  reading,
  onDelete,
  onClose,
}: ReadingSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { showSuccess } = useToast();
  const { form, question } = useReadingForm(records, reading, () => {
    onClose();
    showSuccess(t('odometer.readings.saved'));
  });
  const title = t(onDelete ? 'odometer.readings.edit' : 'odometer.readings.add');
  const requestClose = useGuardedClose(form, onClose);

  return (
    <SheetModal title={title}>
      {question ? (
        <MeterPrompt question={question} />
      ) : (
        <FormPanel
          form={form}
          icon="speed"
          title={title}
          submitLabel={t('common.save')}
          secondaryButton={
            onDelete && (
              <Button
                variant="dangerText"
                label={t('odometer.readings.delete')}
                onPress={onDelete}
              />
            )
          }
          onClose={requestClose}
        >
          <FieldRow>
            <DateField name="date" label={t('odometer.date')} maxDate={today} />
            {getTrackedMeters(records.bike).map((meter) => (
              <MeterField key={meter} bike={records.bike} meter={meter} />
            ))}
          </FieldRow>
        </FormPanel>
      )}
    </SheetModal>
  );
}
