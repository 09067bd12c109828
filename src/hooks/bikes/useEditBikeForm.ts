import { type InferType, string } from 'yup';

import { useServices } from '@/context/ServicesContext';
import { getTrackedMeters, type Meter } from '@/domain/odometer';
import { createFirstReading, findFirstReading } from '@/domain/readings/firstReading';
import { countUnmeasuredJobs } from '@/domain/schedule/intervals';
import { relabelJobs } from '@/domain/schedule/relabelJobs';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useToday } from '@/hooks/common/useToday';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { type Form, useForm } from '@/hooks/forms/useForm';
import { useBikeTemplate } from '@/hooks/schedule/useBikeTemplate';
import { useSchedulePlanner } from '@/hooks/schedule/useSchedulePlanner';
import type { Bike, Change, DistanceUnit } from '@/types/records';

import { type BikeFormValues, type MeterQuestion, useBikeSchema } from './useBikeSchema';
import { useBikeStatus } from './useBikeStatus';

export type UnitChange = 'convert' | 'relabel';

export interface EditBikeForm {
  form: Form<BikeFormValues & { unitChange: UnitChange }>;
  meterType: Bike['meterType'];
  /** Tracked meters without any reading, whose first value the form asks for. */
  newMeters: Meter[];
  /** The odometer that the choice between converting and relabeling previews, or null for no choice. */
  relabelOdometer: number | null;
  /** Active jobs that the chosen meters leave without any interval. */
  unmeasuredJobCount: number;
}

export function useEditBikeForm(bike: Bike): EditBikeForm {
  const { createId } = useServices();
  const { meters, activeJobs } = useBikeStatus(bike);
  const jobs = useBikeRecords('jobs', bike.id);
  const readings = useBikeRecords('odometerReadings', bike.id);
  const template = useBikeTemplate(bike);
  const planJobs = useSchedulePlanner();
  const saveChanges = useSaveChanges();
  const goBack = useGoBack();
  const today = useToday();

  const getMeterType = (question: MeterQuestion): Bike['meterType'] =>
    question.meterType ?? bike.meterType;
  const listNewMeters = (question: MeterQuestion): Meter[] =>
    getTrackedMeters({ meterType: getMeterType(question) }).filter(
      (meter) => meters[meter].total === null,
    );
  // Relabeling keeps the stored numbers, so it is offered only while the rider sees those.
  const canRelabel = (unit: DistanceUnit): boolean =>
    template !== undefined && bike.displayUnit === bike.unit && unit !== bike.unit;

  function listRelabeledJobs(unit: DistanceUnit): Change[] {
    const previousPlan = planJobs(template ?? null, bike);
    const plan = planJobs(template ?? null, { ...bike, unit });
    const firstOdometer = findFirstReading(readings)?.odometer ?? 0;
    return relabelJobs(jobs, previousPlan, plan, firstOdometer).map((record) => ({
      entity: 'jobs',
      record,
    }));
  }

  const schema = useBikeSchema(listNewMeters).shape({
    unitChange: string<UnitChange>().required(),
  });

  async function save(output: InferType<typeof schema>): Promise<void> {
    const { odometer, engineHours, unitChange, ...details } = output;
    const hasNothingToConvert = meters.distance.total === null;
    const isRelabeled =
      canRelabel(details.displayUnit) && (unitChange === 'relabel' || hasNothingToConvert);
    const unit = isRelabeled ? details.displayUnit : bike.unit;
    const record = { ...bike, ...details, unit, meterType: getMeterType(details) };
    const changes: Change[] = [{ entity: 'bikes', record }];
    if (isRelabeled) changes.push(...listRelabeledJobs(unit));
    if (listNewMeters(details).length > 0) {
      const reading = createFirstReading(createId(), record, { odometer, engineHours }, today);
      changes.push({ entity: 'odometerReadings', record: reading });
    }
    if (await saveChanges(changes)) goBack();
  }

  const initialValues: EditBikeForm['form']['values'] = {
    make: bike.make,
    model: bike.model,
    year: String(bike.year),
    odometer: '',
    engineHours: '',
    displayUnit: bike.displayUnit,
    meterType: bike.meterType,
    nickname: bike.nickname,
    purchaseDate: bike.purchaseDate ?? '',
    unitChange: 'convert',
  };
  const form = useForm({ initialValues, schema, onSubmit: save });
  const meterType = getMeterType(form.values);
  const trackedJobs = activeJobs.map((due) => due.job);

  return {
    form,
    meterType,
    newMeters: listNewMeters(form.values),
    relabelOdometer: canRelabel(form.values.displayUnit) ? meters.distance.dashValue : null,
    unmeasuredJobCount:
      meterType === bike.meterType ? 0 : countUnmeasuredJobs(trackedJobs, { meterType }),
  };
}
