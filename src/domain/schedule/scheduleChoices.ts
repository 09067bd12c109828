import type { Bike } from '@/types/records';

import { fitsMeters, isHourBased } from './intervals';
import {
  findTemplatesOfModel,
  getDefaultTemplateId,
  matchTemplates,
  type TemplateMatches,
} from './matchTemplates';
import type { StartingPoint } from './startJobs';
import type { BikeBuild, ScheduleTemplate } from './types';

/** What the rider has chosen in a schedule review. */
export interface ScheduleChoices {
  /** Null is the general checklist. Undefined leaves the choice to the match. */
  templateId: string | null | undefined;
  build: BikeBuild;
  startingPoint: StartingPoint;
}

export interface ScheduleSelection {
  matches: TemplateMatches;
  /** Every template that the rider can choose. */
  options: ScheduleTemplate[];
  /** Null is the general checklist. Undefined means that the rider must choose a market. */
  template: ScheduleTemplate | null | undefined;
}

type MatchedBike = Pick<Bike, 'make' | 'model' | 'year' | 'meterType'>;

/** Falls back to the match when `templateId` is not among the bike's options. */
export function selectSchedule(
  templates: readonly ScheduleTemplate[],
  bike: MatchedBike,
  templateId: ScheduleChoices['templateId'],
): ScheduleSelection {
  const usableTemplates = templates.filter((template) => fitsMeters(template, bike));
  const matches = matchTemplates(usableTemplates, bike);
  const options = [...matches.exactMatches, ...matches.otherYears, ...matches.familyCharts];
  const isOption = templateId === null || options.some(({ id }) => id === templateId);
  const selectedId = isOption ? templateId : getDefaultTemplateId(matches);
  const template = selectedId === null ? null : options.find(({ id }) => id === selectedId);
  return { matches, options, template };
}

/** A model whose manual counts hours usually has no odometer. */
export function getDefaultMeterType(
  templates: readonly ScheduleTemplate[],
  bike: Pick<Bike, 'make' | 'model'>,
): Bike['meterType'] {
  return findTemplatesOfModel(templates, bike).some(isHourBased) ? 'hours' : 'distance';
}
