import { useTranslation } from 'react-i18next';
import { object, type ObjectSchema } from 'yup';

import { tracksDistance, tracksHours } from '@/domain/bikes';
import { LIMITS } from '@/domain/limits';
import type { Intervals } from '@/domain/schedule/types';
import { toDisplayDistance, toStoredDistance } from '@/domain/units';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import type { JobTextBike } from '@/i18n/jobText';

export type JobIntervalValues = Record<keyof Intervals, string>;

export interface JobIntervalFieldGroup {
  initialValues: JobIntervalValues;
  /** Join it to the form's schema with `concat`. Its distance is in the display unit. */
  schema: ObjectSchema<Intervals>;
  /** Converts the parsed values to job properties. An interval that the form hides is kept. */
  toJobFields(output: Intervals): Intervals;
}

const NO_INTERVALS = { distanceInterval: null, hourInterval: null, monthInterval: null };

/** The values and rules of JobIntervalFields, for `job` or for a new job. */
export function useJobIntervalFields(
  bike: JobTextBike,
  job: Intervals = NO_INTERVALS,
): JobIntervalFieldGroup {
  const { t } = useTranslation();
  const { formatInput } = useFormatters();
  const { createNumber } = useFieldSchemas();
  const storedDistance = tracksDistance(bike) ? job.distanceInterval : null;

  return {
    initialValues: {
      distanceInterval: formatInput(
        storedDistance === null ? null : toDisplayDistance(storedDistance, bike),
      ),
      hourInterval: formatInput(tracksHours(bike) ? job.hourInterval : null),
      monthInterval: formatInput(job.monthInterval),
    },
    schema: object({
      distanceInterval: createNumber({ min: 1, max: LIMITS.distanceInterval }),
      hourInterval: createNumber({ min: 0.1, max: LIMITS.hourInterval, decimalCount: 1 }),
      monthInterval: createNumber({ min: 1, max: LIMITS.monthInterval }).test(
        'anyInterval',
        t('jobs.intervals.required'),
        (months, { parent }) => (months ?? parent.distanceInterval ?? parent.hourInterval) !== null,
      ),
    }),
    toJobFields({ distanceInterval: typedDistance, hourInterval, monthInterval }) {
      const distanceInterval =
        typedDistance === null ? null : toStoredDistance(typedDistance, bike, storedDistance);
      return {
        distanceInterval: tracksDistance(bike) ? distanceInterval : job.distanceInterval,
        hourInterval: tracksHours(bike) ? hourInterval : job.hourInterval,
        monthInterval,
      };
    },
  };
}
