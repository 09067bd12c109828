import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { FormSheet } from '@/components/form/FormSheet';
import { Section } from '@/components/Section';
import { listSessionChecks } from '@/domain/storage/battery';
import { useToday } from '@/hooks/common/useToday';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useStoragePeriodForm } from '@/hooks/storage/useStoragePeriodForm';
import type { Bike, StorageSession } from '@/types/records';

import { BatteryCheckRow } from './BatteryCheckRow';

interface StoragePeriodSheetProps {
  bike: Bike;
  session: StorageSession;
  onClose(): void;
}

/** Edits the dates of a period. A past one also lists its battery checks. */
export function StoragePeriodSheet({
  bike,
  session,
  onClose,
}: StoragePeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { form, deletePeriod } = useStoragePeriodForm(session, onClose);
  const checks = listSessionChecks(useBikeRecords('batteryChecks', bike.id), [session]);
  const isPast = session.endedAt !== null;
  return (
    <FormSheet
      form={form}
      submitLabel={t('common.save')}
      icon="ac-unit"
      title={t('storage.period.title')}
      onClose={onClose}
    >
      <FieldRow>
        <DateField name="startDate" label={t('storage.period.startDate')} maxDate={today} />
        {isPast && <DateField name="endDate" label={t('storage.period.endDate')} maxDate={today} />}
      </FieldRow>
      {isPast && checks.length > 0 && (
        <Section title={t('storage.battery.checkIns')}>
          <CardList>
            {checks.map((check) => (
              <BatteryCheckRow key={check.id} bike={bike} check={check} />
            ))}
          </CardList>
        </Section>
      )}
      <Button
        variant="dangerText"
        icon="delete-outline"
        label={t('storage.period.delete')}
        onPress={deletePeriod}
      />
    </FormSheet>
  );
}
