import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormPanel } from '@/components/form/FormPanel';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { MeterField } from '@/components/odometer/MeterField';
import { MeterPrompt } from '@/components/odometer/MeterPrompt';
import { SheetRoute } from '@/components/SheetRoute';
import { Text } from '@/components/Text';
import { useServices } from '@/context/ServicesContext';
import { getBikeName, tracksDistance } from '@/domain/bikes';
import { getTrackedMeters, type Meter } from '@/domain/odometer';
import { getCurrentValues } from '@/domain/readings/meterValues';
import { createReading } from '@/domain/readings/replacement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useToast } from '@/hooks/common/useToast';
import { useToday } from '@/hooks/common/useToday';
import { useRecord } from '@/hooks/data/useRecord';
import { useJobText } from '@/hooks/jobs/useJobText';
import { useMeterRecords } from '@/hooks/odometer/useMeterRecords';
import { useReadingForm } from '@/hooks/odometer/useReadingForm';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike } from '@/types/records';

type ScreenProps = RootScreenProps<'UpdateOdometer'>;

export function UpdateOdometerScreen({ route, navigation }: ScreenProps): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  if (!bike) return <MissingRecordScreen />;
  return <UpdateOdometerSheet bike={bike} navigation={navigation} />;
}

function UpdateOdometerSheet({
  bike,
  navigation,
}: { bike: Bike } & Pick<ScreenProps, 'navigation'>) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const today = useToday();
  const goBack = useGoBack();
  const { showSuccess } = useToast();
  const { formatDate } = useFormatters();
  const { formatMeterValue } = useJobText(bike);
  const { records, meters } = useMeterRecords(bike);
  const mainMeter = tracksDistance(bike) ? 'distance' : 'hours';
  const title = t(`odometer.${mainMeter}.update`);
  const [readingId] = useState(createId);
  const reading = {
    ...createReading(readingId, bike.id, today),
    ...getCurrentValues(bike, meters),
  };
  const { form, question } = useReadingForm(records, reading, () => {
    goBack();
    showSuccess(t(`odometer.${mainMeter}.updated`));
  });

  function describeLastReading(meter: Meter): string | undefined {
    const { dashValue, lastReadingDate } = meters[meter];
    if (dashValue === null || lastReadingDate === null) return undefined;
    const value = formatMeterValue(meter, dashValue);
    return t('odometer.lastReading', { value, date: formatDate(lastReadingDate) });
  }

  return (
    <SheetRoute title={title}>
      {question ? (
        <MeterPrompt question={question} />
      ) : (
        <FormPanel
          form={form}
          icon="speed"
          title={title}
          submitLabel={t('common.save')}
          secondaryButton={
            <Button
              variant="text"
              label={t('odometer.readings.all')}
              onPress={() => navigation.replace('OdometerReadings', { bikeId: bike.id })}
            />
          }
          onClose={goBack}
        >
          <Text tone="neutral">{t('odometer.question', { name: getBikeName(bike) })}</Text>
          {getTrackedMeters(bike).map((meter) => (
            <MeterField
              key={meter}
              bike={bike}
              meter={meter}
              hint={describeLastReading(meter)}
              autoFocus={meter === mainMeter}
              onSubmitEditing={form.submitForm}
            />
          ))}
        </FormPanel>
      )}
    </SheetRoute>
  );
}
