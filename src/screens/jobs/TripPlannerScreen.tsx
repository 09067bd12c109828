import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldLayout';
import { TripResults } from '@/components/jobs/TripResults';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { MeterField } from '@/components/odometer/MeterField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getBikeName } from '@/domain/bikes';
import { getTrackedMeters } from '@/domain/odometer';
import { planTrip } from '@/domain/trip';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useToday } from '@/hooks/common/useToday';
import { useRecord } from '@/hooks/data/useRecord';
import { useTripForm } from '@/hooks/jobs/useTripForm';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike } from '@/types/records';

function TripPlanner({ bike }: { bike: Bike }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { activeJobs } = useBikeStatus(bike);
  const { form, trip } = useTripForm(bike);
  return (
    <Screen header={<ScreenHeader title={t('jobs.trip.title')} subtitle={getBikeName(bike)} />}>
      <FormikProvider value={form}>
        <FieldRow>
          {getTrackedMeters(bike).map((meter) => (
            <MeterField
              key={meter}
              bike={bike}
              meter={meter}
              name={meter}
              label={t(`jobs.trip.${meter}`)}
            />
          ))}
          <DateField
            name="returnDate"
            label={t('jobs.trip.returnDate')}
            minDate={today}
            isOptional
          />
        </FieldRow>
      </FormikProvider>
      {trip ? (
        <TripResults bike={bike} plan={planTrip(activeJobs, trip, today)} />
      ) : (
        <EmptyState
          isCompact
          icon="map"
          title={t('jobs.trip.emptyTitle')}
          message={t('jobs.trip.emptyMessage')}
        />
      )}
    </Screen>
  );
}

export function TripPlannerScreen({ route }: RootScreenProps<'TripPlanner'>): ReactElement {
  const bike = useRecord('bikes', route.params.bikeId);
  return bike ? <TripPlanner bike={bike} /> : <MissingRecordScreen />;
}
