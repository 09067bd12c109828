import { useTranslation } from 'react-i18next';
import { type AnySchema, object, type ObjectSchema, string } from 'yup';

import { tracksDistance, tracksHours } from '@/domain/bikes';
import { type BikeMeters, getTrackedMeters, type Meter, METER_FIELDS } from '@/domain/odometer';
import { toDisplayDistance, toStoredDistance } from '@/domain/units';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { FieldSchemas } from '@/hooks/forms/fieldSchemas';
import { hiddenFieldSchema } from '@/hooks/forms/hiddenFieldSchema';
import { useFieldSchemas } from '@/hooks/forms/useFieldSchemas';
import type { JobTextBike } from '@/i18n/jobText';
import type { MaintenanceJob } from '@/types/records';

import { useJobText } from './useJobText';

export const LAST_DONE_MODES = ['none', 'known', 'unsure'] as const;

export type LastDoneMode = (typeof LAST_DONE_MODES)[number];

type TypedPoint = Pick<MaintenanceJob, 'lastDoneDate' | 'lastDoneOdometer' | 'lastDoneEngineHours'>;

export type LastDoneJobFields = TypedPoint & Pick<MaintenanceJob, 'isLastDoneUnknown'>;
export type LastDoneValues = Record<keyof TypedPoint, string> & { lastDoneMode: LastDoneMode };
export type LastDoneOutput = TypedPoint & { lastDoneMode: LastDoneMode };

export interface LastDoneFieldGroup {
  initialValues: LastDoneValues;
  /** Join it to the form's schema with `concat`. Its odometer is in the display unit. */
  schema: ObjectSchema<LastDoneOutput>;
  /** Converts the parsed values to job properties. The value of an untracked meter is kept. */
  toJobFields(output: LastDoneOutput): LastDoneJobFields;
}

const NO_LAST_DONE: LastDoneJobFields = {
  lastDoneDate: null,
  lastDoneOdometer: null,
  lastDoneEngineHours: null,
  isLastDoneUnknown: false,
};

function restrictToKnownMode<FieldSchema extends AnySchema>(schema: FieldSchema): FieldSchema {
  return schema.when('lastDoneMode', ([mode]) => (mode === 'known' ? schema : hiddenFieldSchema));
}

function getInitialMode(job: LastDoneJobFields, bike: JobTextBike): LastDoneMode {
  const values = getTrackedMeters(bike).map((meter) => job[METER_FIELDS[meter].lastDone]);
  if ([job.lastDoneDate, ...values].some((value) => value !== null)) return 'known';
  return job.isLastDoneUnknown ? 'unsure' : 'none';
}

/** The values and rules of LastDoneFields, for `job` or for a new job. */
export function useLastDoneFields(
  bike: JobTextBike,
  meters: BikeMeters,
  job: LastDoneJobFields = NO_LAST_DONE,
): LastDoneFieldGroup {
  const { t } = useTranslation();
  const { formatInput } = useFormatters();
  const { formatMeterValue } = useJobText(bike);
  const fields = useFieldSchemas();
  const storedOdometer = tracksDistance(bike) ? job.lastDoneOdometer : null;

  /** After a replacement, a value from the old meter may exceed the current one. */
  function createMeterSchema(meter: Meter): FieldSchemas['odometer'] {
    const schema = meter === 'hours' ? fields.engineHours : fields.odometer;
    const { dashValue, replacements } = meters[meter];
    if (dashValue === null || replacements.length > 0) return schema;
    const maximum = meter === 'hours' ? dashValue : toDisplayDistance(dashValue, bike);
    const value = formatMeterValue(meter, dashValue);
    return schema.max(maximum, t('jobs.lastDone.aboveCurrent', { value }));
  }

  const dateSchema = fields.pastDate.test('anyValue', (date, { parent, createError }) => {
    if (date !== null) return true;
    const typedMeters = getTrackedMeters(bike).filter(
      (meter) => parent[METER_FIELDS[meter].lastDone] !== null,
    );
    if (typedMeters.length === 0) return createError({ message: t('jobs.lastDone.required') });
    const isAmbiguous = typedMeters.some((meter) => meters[meter].replacements.length > 0);
    return !isAmbiguous || createError({ message: t('jobs.lastDone.dateRequired') });
  });

  return {
    initialValues: {
      lastDoneMode: getInitialMode(job, bike),
      lastDoneDate: job.lastDoneDate ?? '',
      lastDoneOdometer: formatInput(
        storedOdometer === null ? null : toDisplayDistance(storedOdometer, bike),
      ),
      lastDoneEngineHours: formatInput(tracksHours(bike) ? job.lastDoneEngineHours : null),
    },
    schema: object({
      lastDoneMode: string().oneOf(LAST_DONE_MODES).required(),
      lastDoneDate: restrictToKnownMode(dateSchema),
      lastDoneOdometer: restrictToKnownMode(createMeterSchema('distance')),
      lastDoneEngineHours: restrictToKnownMode(createMeterSchema('hours')),
    }),
    toJobFields({ lastDoneMode, lastDoneDate, lastDoneOdometer: typedOdometer, ...output }) {
      const odometer =
        typedOdometer === null ? null : toStoredDistance(typedOdometer, bike, storedOdometer);
      const isLastDoneUnknown = lastDoneMode === 'unsure';
      if (isLastDoneUnknown) return { ...NO_LAST_DONE, isLastDoneUnknown };
      return {
        isLastDoneUnknown,
        lastDoneDate,
        lastDoneOdometer: tracksDistance(bike) ? odometer : job.lastDoneOdometer,
        lastDoneEngineHours: tracksHours(bike)
          ? output.lastDoneEngineHours
          : job.lastDoneEngineHours,
      };
    },
  };
}
