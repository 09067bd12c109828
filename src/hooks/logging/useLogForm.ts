import { useDeferredValue, useMemo } from 'react';

import { isCalendarDate } from '@/domain/dates';
import type { JobLog } from '@/domain/lastDone';
import type { LogSources } from '@/domain/logging/logDraft';
import type { Place } from '@/domain/logging/places';
import { listVisitJobs, type VisitJob } from '@/domain/logging/visitJobs';
import { type Meter, METER_FIELDS } from '@/domain/odometer';
import { withoutEntry } from '@/domain/readings/meterRecords';
import { getCurrentValues, toStoredValues } from '@/domain/readings/meterValues';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToday } from '@/hooks/common/useToday';
import { usePreferences } from '@/hooks/data/usePreferences';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { type Form, useForm } from '@/hooks/forms/useForm';
import { type MeterTexts, useMeterFields } from '@/hooks/odometer/useMeterFields';
import { useMeterRecords } from '@/hooks/odometer/useMeterRecords';
import { type MeterQuestion, useMeterReview } from '@/hooks/odometer/useMeterReview';
import type { Bike, Change, ServiceLog } from '@/types/records';

import { useLogDraft } from './useLogDraft';
import { type LogOutput, useLogSchema } from './useLogSchema';

type LogValues = Omit<LogOutput, keyof MeterTexts | 'cost'> & MeterTexts & { cost: string };

export interface LogFormOptions extends LogSources {
  bike: Bike;
  /** The stored log to edit. */
  log?: ServiceLog;
}

export interface LogForm {
  form: Form<LogValues>;
  visitJobs: VisitJob[];
  question: MeterQuestion | null;
  /** Clears the prefilled meter values of a new log in the past, and restores them for today. */
  handleDateChange(date: string): void;
}

function listShopChanges({ shopId, shopName, isNewShop }: Place): Change[] {
  if (!isNewShop || shopId === null) return [];
  return [
    { entity: 'shops', record: { id: shopId, name: shopName, phone: '', email: '', notes: '' } },
  ];
}

export function useLogForm(
  { bike, log, ...sources }: LogFormOptions,
  onSaved: () => void,
): LogForm {
  const today = useToday();
  const preferences = usePreferences();
  const saveChanges = useSaveChanges();
  const { formatInput } = useFormatters();
  const { schemas, toTexts } = useMeterFields(bike);
  const { records, meters } = useMeterRecords(bike);
  const { question, reviewEntry } = useMeterReview(records);
  const draft = useLogDraft(bike, log, sources);
  const currentValues = getCurrentValues(bike, meters);
  const { shopId, shopName, placeText } = draft;

  async function saveLog({ place, ...output }: LogOutput): Promise<void> {
    const { isNewShop: _isNewShop, ...placeFields } = place;
    const values = toStoredValues(bike, output, draft);
    const record = { ...draft, ...output, ...values, ...placeFields };
    const logChanges = await reviewEntry({ entity: 'serviceLogs', record });
    if (!logChanges) return;
    const changes = [...listShopChanges(place), ...logChanges];
    if (sources.repair) {
      changes.push({ entity: 'repairItems', record: { ...sources.repair, logId: record.id } });
    }
    if (await saveChanges(changes)) onSaved();
  }

  const form = useForm<LogValues, LogOutput>({
    initialValues: {
      date: draft.date,
      ...toTexts(draft),
      jobIds: draft.jobIds,
      title: draft.title,
      cost: formatInput(draft.cost),
      currency: draft.currency,
      place: { shopId, shopName, placeText, isNewShop: false },
      notes: draft.notes,
      privateNotes: draft.privateNotes,
    },
    schema: useLogSchema(bike, currentValues),
    onSubmit: saveLog,
  });

  function parseValue(meter: Meter): number | null {
    const schema = schemas[meter];
    const text = form.values[METER_FIELDS[meter].value];
    return schema.isValidSync(text) ? schema.cast(text) : null;
  }

  const typedValues = { odometer: parseValue('distance'), engineHours: parseValue('hours') };
  const { odometer, engineHours } = toStoredValues(bike, typedValues, draft);
  const date = isCalendarDate(form.values.date) ? form.values.date : today;
  const { jobIds } = form.values;
  // A save changes the records just before the form closes, and must not wait for this list.
  const deferredRecords = useDeferredValue(records);
  const { id, createdAt, jobIds: keptJobIds } = draft;
  const visitJobs = useMemo(() => {
    const visit: JobLog = { createdAt, date, odometer, engineHours, jobIds };
    return listVisitJobs(withoutEntry(deferredRecords, id), visit, preferences, keptJobIds);
  }, [
    deferredRecords,
    preferences,
    id,
    createdAt,
    keptJobIds,
    date,
    odometer,
    engineHours,
    jobIds,
  ]);

  function handleDateChange(nextDate: string): void {
    const isToday = nextDate === today;
    if (log || isToday === (form.values.date === today)) return;
    const nextValues = { ...form.values, date: nextDate };
    const currentTexts = toTexts(currentValues);
    for (const field of ['odometer', 'engineHours'] as const) {
      if (isToday && nextValues[field] === '') nextValues[field] = currentTexts[field];
      if (!isToday && nextValues[field] === currentTexts[field]) nextValues[field] = '';
    }
    void form.setValues(nextValues);
  }

  return { form, visitJobs, question, handleDateChange };
}
