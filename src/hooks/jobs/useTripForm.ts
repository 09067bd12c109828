import { type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { LIMITS } from '@/domain/limits';
import type { Trip } from '@/domain/trip';
import { toStoredDistance } from '@/domain/units';
import { useToday } from '@/hooks/common/useToday';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import type { Bike } from '@/types/records';

type TripValues = Record<keyof Trip, string>;

interface TripForm {
  form: FormikProps<TripValues>;
  /** Null while the form is blank or invalid. */
  trip: Trip | null;
}

/** A form without a submit step: `trip` and the errors follow each keystroke. */
export function useTripForm(bike: Bike): TripForm {
  const { t } = useTranslation();
  const today = useToday();
  const fields = useFieldSchemas();
  const schema = object({
    distance: fields.createNumber({ max: LIMITS.distanceInterval }),
    hours: fields.createNumber({ max: LIMITS.hourInterval, decimalCount: 1 }),
    returnDate: fields.date.test(
      'futureDate',
      t('jobs.trip.pastDate'),
      (date) => date === null || date >= today,
    ),
  });
  const formik = useFormik<TripValues>({
    initialValues: { distance: '', hours: '', returnDate: '' },
    validationSchema: schema,
    onSubmit: () => undefined,
  });
  // Fields show their errors only after a submit.
  const form = { ...formik, submitCount: 1 };

  if (!form.dirty || !schema.isValidSync(form.values)) return { form, trip: null };
  const trip = schema.cast(form.values);
  const distance = trip.distance === null ? null : toStoredDistance(trip.distance, bike);
  return { form, trip: { ...trip, distance } };
}
