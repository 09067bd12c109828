import { tracksHours } from '@/domain/bikes';

import { foldJobs } from './foldJobs';
import { listGeneralJobs } from './generalChecklist';
import { hasInterval, resolveIntervals } from './intervals';
import { getGroupTag, sortByKind } from './jobKinds';
import { planOneTimeJobs } from './oneTimeJobs';
import type {
  BikeBuild,
  MeterSetup,
  PlannedJob,
  ScheduleTemplate,
  ScheduleTexts,
  TemplateJob,
} from './types';

function planRecurringJobs(jobs: readonly TemplateJob[], bike: MeterSetup): PlannedJob[] {
  return jobs
    .map((job): PlannedJob => ({
      key: job.key,
      name: job.name,
      note: job.note ?? '',
      groupTag: getGroupTag(job.key),
      occurrence: 'recurring',
      ...resolveIntervals(job, bike),
    }))
    .filter(hasInterval);
}

/** Returns the jobs of `template` for the bike, or the general checklist's when it is null. */
export function planSchedule(
  template: ScheduleTemplate | null,
  bike: MeterSetup & BikeBuild,
  texts: ScheduleTexts,
): PlannedJob[] {
  if (template === null) {
    return sortByKind(planRecurringJobs(listGeneralJobs(bike, tracksHours(bike), texts), bike));
  }
  return sortByKind([
    ...foldJobs(planRecurringJobs(template.jobs, bike), texts),
    ...planOneTimeJobs(template.jobs, bike, texts),
  ]);
}

export function pickBuild({ finalDrive, coolingType, engineType }: BikeBuild): BikeBuild {
  return { finalDrive, coolingType, engineType };
}

/** Returns the bike's build with the values that `template` states. */
export function getTemplateBuild(template: ScheduleTemplate | null, bike: BikeBuild): BikeBuild {
  return {
    finalDrive: template?.finalDrive ?? bike.finalDrive,
    coolingType: template?.coolingType ?? bike.coolingType,
    engineType: template?.engineType ?? bike.engineType,
  };
}
