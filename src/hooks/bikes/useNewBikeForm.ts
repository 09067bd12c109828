import { useServices } from '@/context/ServicesContext';
import { getTrackedMeters } from '@/domain/odometer';
import { createFirstReading } from '@/domain/readings/firstReading';
import { getDefaultMeterType } from '@/domain/schedule/scheduleChoices';
import { spellBikeName } from '@/domain/schedule/suggestNames';
import { getTypicalBuild } from '@/domain/schedule/typicalBuild';
import { useToday } from '@/hooks/common/useToday';
import { usePreferences } from '@/hooks/data/usePreferences';
import { type Form, useForm } from '@/hooks/forms/useForm';
import { useScheduleCatalog } from '@/hooks/schedule/useScheduleCatalog';
import type { Bike, Draft, OdometerReading } from '@/types/records';

import { type BikeFormValues, type MeterQuestion, useBikeSchema } from './useBikeSchema';

/** A bike that has passed its form and is not saved yet. */
export interface NewBike {
  bike: Draft<Bike>;
  reading: Draft<OdometerReading>;
}

export interface NewBikeForm {
  form: Form<BikeFormValues>;
  /** The rider's choice, or else the default for the typed model. */
  meterType: Bike['meterType'];
}

export function useNewBikeForm(
  isGuarded: boolean,
  onSubmit: (newBike: NewBike) => void,
): NewBikeForm {
  const { createId } = useServices();
  const { templates } = useScheduleCatalog();
  const { unitDefault } = usePreferences();
  const today = useToday();
  const getMeterType = (question: MeterQuestion): Bike['meterType'] =>
    question.meterType ?? getDefaultMeterType(templates, question);
  const initialValues: BikeFormValues = {
    make: '',
    model: '',
    year: '',
    odometer: '',
    engineHours: '',
    displayUnit: unitDefault,
    meterType: null,
    nickname: '',
    purchaseDate: '',
  };

  const form = useForm({
    initialValues,
    isGuarded,
    schema: useBikeSchema((question) => getTrackedMeters({ meterType: getMeterType(question) })),
    onSubmit: async ({ odometer, engineHours, ...details }) => {
      const bike = {
        ...details,
        ...spellBikeName(templates, details),
        ...getTypicalBuild(templates, details),
        id: createId(),
        unit: details.displayUnit,
        meterType: getMeterType(details),
        templateId: null,
        archived: false,
      };
      const reading = createFirstReading(createId(), bike, { odometer, engineHours }, today);
      onSubmit({ bike, reading });
    },
  });
  return { form, meterType: getMeterType(form.values) };
}
