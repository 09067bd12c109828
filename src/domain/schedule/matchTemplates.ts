import { foldText } from '@/domain/text';
import type { Bike } from '@/types/records';

import type { ScheduleTemplate } from './types';

/** Short forms of a make, by normalized name. */
const MAKE_ALIASES = new Map([
  ['harley', 'harleydavidson'],
  ['hd', 'harleydavidson'],
  ['enfield', 'royalenfield'],
  ['ssr', 'ssrmotorsports'],
  ['husky', 'husqvarna'],
  ['heromotocorp', 'hero'],
  ['bmwmotorrad', 'bmw'],
]);

export interface TemplateMatches {
  /** Manuals for this model and year, one for each market. */
  exactMatches: ScheduleTemplate[];
  /** Manuals for this model from another or an unknown year. Never applied unasked. */
  otherYears: ScheduleTemplate[];
  /** The make's other family charts. Never applied unasked. */
  familyCharts: ScheduleTemplate[];
}

/** Removes case, accents, spaces and punctuation, so that "MT‑07" equals "mt 07". */
export function normalizeName(name: string): string {
  return foldText(name)
    .replace(/\+/g, 'plus')
    .replace(/[\s\u2010-\u2015_./'-]/g, '');
}

export function normalizeMake(make: string): string {
  const name = normalizeName(make);
  return MAKE_ALIASES.get(name) ?? name;
}

export function findTemplatesOfMake(
  templates: readonly ScheduleTemplate[],
  make: string,
): ScheduleTemplate[] {
  const expectedMake = normalizeMake(make);
  return templates.filter((template) => normalizeMake(template.make) === expectedMake);
}

/** Also accepts a model that repeats the make or the family, as in "Sportster XL 883". */
function coversModel(template: ScheduleTemplate, model: string): boolean {
  const typedModel = normalizeName(model);
  return [template.model, ...template.aliases].some((name) =>
    [name, template.make + name, template.model + name].map(normalizeName).includes(typedModel),
  );
}

function coversYear({ yearFrom, yearTo }: ScheduleTemplate, year: number): boolean {
  return yearFrom !== null && yearTo !== null && year >= yearFrom && year <= yearTo;
}

export function findTemplatesOfModel(
  templates: readonly ScheduleTemplate[],
  bike: Pick<Bike, 'make' | 'model'>,
): ScheduleTemplate[] {
  return findTemplatesOfMake(templates, bike.make).filter((template) =>
    coversModel(template, bike.model),
  );
}

export function matchTemplates(
  templates: readonly ScheduleTemplate[],
  bike: Pick<Bike, 'make' | 'model' | 'year'>,
): TemplateMatches {
  const modelTemplates = findTemplatesOfModel(templates, bike);
  return {
    exactMatches: modelTemplates.filter((template) => coversYear(template, bike.year)),
    otherYears: modelTemplates.filter((template) => !coversYear(template, bike.year)),
    familyCharts: findTemplatesOfMake(templates, bike.make).filter(
      (template) => template.isFamilyChart && !modelTemplates.includes(template),
    ),
  };
}

/**
 * Returns the id of the template to start from, null for the general checklist, or undefined when
 * several markets match and the rider must choose.
 */
export function getDefaultTemplateId({ exactMatches }: TemplateMatches): string | null | undefined {
  if (exactMatches.length > 1) return undefined;
  return exactMatches[0]?.id ?? null;
}
