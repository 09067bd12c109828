import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { getBikeName } from '@/domain/bikes';
import { type BikeMeters, buildBikeMeters } from '@/domain/odometer';
import { getTemplateBuild } from '@/domain/schedule/planSchedule';
import { addJobEdit, applyJobEdits, keepLastDoneEdits } from '@/domain/schedule/reviewEdits';
import {
  type ScheduleChoices,
  type ScheduleSelection,
  selectSchedule,
} from '@/domain/schedule/scheduleChoices';
import {
  getScheduleStart,
  isUsedBike,
  type ProposedJob,
  startJobs,
} from '@/domain/schedule/startJobs';
import { useToast } from '@/hooks/common/useToast';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useScheduleCatalog } from '@/hooks/schedule/useScheduleCatalog';
import { useSchedulePlanner } from '@/hooks/schedule/useSchedulePlanner';
import type { Change } from '@/types/records';

import type { ReviewStep } from './useAddBikeFlow';

export interface NewBikeReview {
  selection: ScheduleSelection;
  jobs: ProposedJob[];
  meters: BikeMeters;
  isUsed: boolean;
  isSaving: boolean;
  changeChoices(choices: Partial<ScheduleChoices>): void;
  editJobs(jobs: readonly ProposedJob[], edit: Partial<ProposedJob>): void;
  save(): void;
}

export function useNewBikeReview({ newBike, state, setState, finish }: ReviewStep): NewBikeReview {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { showSuccess } = useToast();
  const { templates } = useScheduleCatalog();
  const saveChanges = useSaveChanges();
  const planJobs = useSchedulePlanner();
  const { reading } = newBike;

  const selection = selectSchedule(templates, newBike.bike, state.templateId);
  const template = selection.template ?? null;
  const bike = {
    ...newBike.bike,
    ...getTemplateBuild(template, state.build),
    templateId: template?.id ?? null,
  };
  const meters = buildBikeMeters([{ ...reading, createdAt: reading.date }], []);
  const start = getScheduleStart(bike, meters, reading.date, reading.date);
  const isUsed = isUsedBike(start);
  const jobs = applyJobEdits(
    startJobs(planJobs(template, bike), start, isUsed ? state.startingPoint : 'today'),
    state.jobEdits,
  );

  const [save, isSaving] = useSingleRun(async () => {
    const isSaved = await saveChanges([
      { entity: 'bikes', record: bike },
      { entity: 'odometerReadings', record: reading },
      ...jobs.map((job): Change => ({ entity: 'jobs', record: { ...job, id: createId() } })),
    ]);
    if (!isSaved) return;
    showSuccess(t('bikes.added', { name: getBikeName(bike) }));
    finish();
  });

  function changeChoices(choices: Partial<ScheduleChoices>): void {
    const isOtherSchedule = 'templateId' in choices && choices.templateId !== bike.templateId;
    const jobEdits = isOtherSchedule ? keepLastDoneEdits(state.jobEdits) : state.jobEdits;
    setState({ ...state, ...choices, jobEdits });
  }

  function editJobs(editedJobs: readonly ProposedJob[], edit: Partial<ProposedJob>): void {
    setState((current) => ({
      ...current,
      jobEdits: editedJobs.reduce((edits, job) => addJobEdit(edits, job, edit), current.jobEdits),
    }));
  }

  return { selection, jobs, meters, isUsed, isSaving, changeChoices, editJobs, save };
}
