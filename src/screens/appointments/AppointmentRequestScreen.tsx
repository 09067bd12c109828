import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoEmailBanner } from '@/components/appointments/NoEmailBanner';
import { PreferredDateFields } from '@/components/appointments/PreferredDateFields';
import { RequestedJobsField } from '@/components/appointments/RequestedJobsField';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FormScreen } from '@/components/form/FormScreen';
import { Select } from '@/components/form/Select';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getBikeModelName, getBikeName } from '@/domain/bikes';
import type { BikeStatus } from '@/domain/bikeStatus';
import {
  listDueJobIds,
  type RequestFormOptions,
  useRequestForm,
} from '@/hooks/appointments/useRequestForm';
import { useBikeStatuses } from '@/hooks/bikes/useBikeStatuses';
import { useRecord } from '@/hooks/data/useRecord';
import { useRecords } from '@/hooks/data/useRecords';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import type { RootScreenProps } from '@/types/navigation';

export function AppointmentRequestScreen({
  route,
  navigation,
}: RootScreenProps<'AppointmentRequest'>): ReactElement {
  const { t } = useTranslation();
  const { hasCompletedFirstSync } = useSyncStatus();
  const appointment = useRecord('appointmentRequests', route.params?.appointmentId);
  const shops = useRecords('shops');
  const statuses = useBikeStatuses();

  const { bikeId, shopId } = appointment ?? route.params ?? {};
  const initialStatus = bikeId ? statuses.find(({ bike }) => bike.id === bikeId) : statuses[0];
  const initialShop = shops.length === 1 ? shops[0] : shops.find(({ id }) => id === shopId);
  const isRecordMissing =
    (route.params?.appointmentId && !appointment) || (bikeId && !initialStatus);
  if (isRecordMissing || (!initialStatus && !hasCompletedFirstSync)) return <MissingRecordScreen />;

  if (!initialStatus || shops.length === 0) {
    const kind = initialStatus ? 'noShop' : 'noBike';
    return (
      <Screen header={<ScreenHeader exitIcon="close" title={t('appointments.request')} />}>
        <EmptyState
          icon={initialStatus ? 'storefront' : 'two-wheeler'}
          title={t(`appointments.${kind}.title`)}
          message={t(`appointments.${kind}.message`)}
        >
          <Button
            icon="add"
            label={t(`appointments.${kind}.action`)}
            onPress={() => navigation.navigate(initialStatus ? 'ShopEditor' : 'AddBike')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <RequestForm
      appointment={appointment}
      shops={shops}
      statuses={statuses}
      initialShopId={initialShop?.id ?? null}
      initialStatus={initialStatus}
    />
  );
}

function RequestForm({
  statuses,
  ...options
}: RequestFormOptions & { statuses: readonly BikeStatus[] }): ReactElement {
  const { t } = useTranslation();
  const form = useRequestForm(options);
  const shop = options.shops.find(({ id }) => id === form.values.shopId);
  const findStatus = (bikeId: string): BikeStatus =>
    statuses.find(({ bike }) => bike.id === bikeId) ?? options.initialStatus;
  const isByPhone = shop?.email === '';
  return (
    <FormScreen
      form={form}
      title={t('appointments.request')}
      subtitle={getBikeName(findStatus(form.values.bikeId).bike)}
      submitLabel={t(isByPhone ? 'appointments.form.save' : 'appointments.form.preview')}
    >
      <SelectField
        name="shopId"
        label={t('appointments.form.shop')}
        options={options.shops.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {!options.appointment && statuses.length > 1 && (
        <Select
          label={t('appointments.form.bike')}
          value={form.values.bikeId}
          options={statuses.map(({ bike }) => ({
            value: bike.id,
            label: getBikeName(bike),
            description: getBikeModelName(bike),
          }))}
          onChange={(bikeId) =>
            form.setValues({ ...form.values, bikeId, jobIds: listDueJobIds(findStatus(bikeId)) })
          }
        />
      )}
      {isByPhone && <NoEmailBanner shop={shop} />}
      <PreferredDateFields />
      <RequestedJobsField key={form.values.bikeId} status={findStatus(form.values.bikeId)} />
      <TextField
        name="message"
        label={t('appointments.form.message')}
        placeholder={t('appointments.form.messagePlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
