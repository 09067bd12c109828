import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { BikeActions } from '@/components/bikes/BikeActions';
import {
  FirstReadingField,
  MeterTypeField,
  NicknameField,
  PurchaseDateField,
  UnitField,
} from '@/components/bikes/BikeFields';
import { BikeNameFields } from '@/components/bikes/BikeNameFields';
import { UnitChangeField } from '@/components/bikes/UnitChangeField';
import { FormScreen } from '@/components/form/FormScreen';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { tracksDistance } from '@/domain/bikes';
import { useEditBikeForm } from '@/hooks/bikes/useEditBikeForm';
import { useRecord } from '@/hooks/data/useRecord';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike } from '@/types/records';

export function EditBikeScreen({ route }: RootScreenProps<'EditBike'>): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  return bike ? <EditBike bike={bike} /> : <MissingRecordScreen />;
}

function EditBike({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const { form, meterType, newMeters, relabelOdometer, unmeasuredJobCount } = useEditBikeForm(bike);
  const hasOdometer = tracksDistance({ meterType });

  return (
    <FormScreen form={form} title={t('bikes.editTitle')} submitLabel={t('bikes.saveChanges')}>
      <NicknameField />
      <BikeNameFields>
        <PurchaseDateField />
      </BikeNameFields>
      {hasOdometer && <UnitField />}
      {hasOdometer && relabelOdometer !== null && (
        <UnitChangeField bike={bike} odometer={relabelOdometer} />
      )}
      <MeterTypeField value={meterType} />
      {newMeters.map((meter) => (
        <FirstReadingField key={meter} meter={meter} />
      ))}
      {unmeasuredJobCount > 0 && (
        <Banner
          icon="warning"
          tone="due_soon"
          title={t('bikes.unmeasuredJobs', { count: unmeasuredJobCount })}
          message={t('bikes.unmeasuredJobsDetail', { count: unmeasuredJobCount })}
        />
      )}
      <BikeActions bike={bike} allowExit={form.allowExit} />
    </FormScreen>
  );
}
