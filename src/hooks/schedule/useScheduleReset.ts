import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { findFirstReading } from '@/domain/readings/firstReading';
import { getTemplateBuild, pickBuild } from '@/domain/schedule/planSchedule';
import { resetSchedule, type ScheduleReset } from '@/domain/schedule/resetSchedule';
import {
  type ScheduleChoices,
  type ScheduleSelection,
  selectSchedule,
} from '@/domain/schedule/scheduleChoices';
import { getScheduleStart, isUsedBike, startJobs } from '@/domain/schedule/startJobs';
import { useBikeStatus } from '@/hooks/bikes/useBikeStatus';
import { useGoBack } from '@/hooks/common/useGoBack';
import { useSingleRun } from '@/hooks/common/useSingleRun';
import { useToast } from '@/hooks/common/useToast';
import { useToday } from '@/hooks/common/useToday';
import { useBikeRecords } from '@/hooks/data/useBikeRecords';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import type { Bike, Change } from '@/types/records';

import { useBikeTemplate } from './useBikeTemplate';
import { useScheduleCatalog } from './useScheduleCatalog';
import { useSchedulePlanner } from './useSchedulePlanner';

export interface ScheduleResetReview {
  choices: ScheduleChoices;
  selection: ScheduleSelection;
  reset: ScheduleReset;
  isUsed: boolean;
  isSaving: boolean;
  changeChoices(choices: Partial<ScheduleChoices>): void;
  save(): void;
}

export function useScheduleReset(bike: Bike): ScheduleResetReview {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { showSuccess } = useToast();
  const { templates } = useScheduleCatalog();
  const { meters } = useBikeStatus(bike);
  const jobs = useBikeRecords('jobs', bike.id);
  const firstReading = findFirstReading(useBikeRecords('odometerReadings', bike.id));
  const previousTemplate = useBikeTemplate(bike);
  const planJobs = useSchedulePlanner();
  const saveChanges = useSaveChanges();
  const goBack = useGoBack();
  const today = useToday();
  const [choices, setChoices] = useState<ScheduleChoices>({
    templateId: bike.templateId ?? undefined,
    build: pickBuild(bike),
    startingPoint: 'today',
  });

  const selection = selectSchedule(templates, bike, choices.templateId);
  const template = selection.template ?? null;
  const record = {
    ...bike,
    ...getTemplateBuild(template, choices.build),
    templateId: template?.id ?? null,
  };
  const start = getScheduleStart(bike, meters, firstReading?.date ?? today, today);
  const reset = resetSchedule(
    jobs,
    previousTemplate === undefined ? [] : planJobs(previousTemplate, bike),
    startJobs(planJobs(template, record), start, choices.startingPoint),
  );

  const [save, isSaving] = useSingleRun(async () => {
    const addedJobs = reset.addedJobs.map((job) => ({ ...job, id: createId() }));
    const jobChanges = [...reset.updatedJobs, ...addedJobs, ...reset.deactivatedJobs].map(
      (job): Change => ({ entity: 'jobs', record: job }),
    );
    if (!(await saveChanges([{ entity: 'bikes', record }, ...jobChanges]))) return;
    showSuccess(t('schedule.reset.done'));
    goBack();
  });

  return {
    choices,
    selection,
    reset,
    isUsed: isUsedBike(start),
    isSaving,
    changeChoices: (changedChoices) => setChoices({ ...choices, ...changedChoices }),
    save,
  };
}
