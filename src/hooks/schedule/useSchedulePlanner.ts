import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { planSchedule } from '@/domain/schedule/planSchedule';
import type {
  BikeBuild,
  MeterSetup,
  PlannedJob,
  ScheduleTemplate,
  ScheduleTexts,
} from '@/domain/schedule/types';

type PlanJobs = (template: ScheduleTemplate | null, bike: MeterSetup & BikeBuild) => PlannedJob[];

/** Returns `planSchedule` with the rider's language. */
export function useSchedulePlanner(): PlanJobs {
  const { t } = useTranslation();
  return useMemo(() => {
    const texts: ScheduleTexts = {
      getGeneralJobName: (key) => t(`schedule.generalJobs.${key}`),
      generalInspectionNote: t('schedule.generalInspectionNote'),
      getFoldedJobName: (name) => t(`schedule.foldedJobs.${name}`),
      getFirstTimeName: (name) => t('schedule.firstTime', { name }),
    };
    return (template, bike) => planSchedule(template, bike, texts);
  }, [t]);
}
