import type { Bike } from '@/types/records';

import { DEFAULT_BUILD } from './generalChecklist';
import { findTemplatesOfModel, normalizeMake } from './matchTemplates';
import { getTemplateBuild } from './planSchedule';
import type { BikeBuild, ScheduleTemplate } from './types';

/** Makes whose usual bike differs from DEFAULT_BUILD, by normalized name. */
const BUILDS_BY_MAKE = new Map<string, Partial<BikeBuild>>([
  ['buell', { finalDrive: 'belt' }],
  ['energica', { engineType: 'electric' }],
  ['harleydavidson', { finalDrive: 'belt', coolingType: 'air' }],
  ['indian', { finalDrive: 'belt' }],
  ['kymco', { finalDrive: 'scooter' }],
  ['livewire', { finalDrive: 'belt', engineType: 'electric' }],
  ['motoguzzi', { finalDrive: 'shaft', coolingType: 'air' }],
  ['piaggio', { finalDrive: 'scooter' }],
  ['royalenfield', { coolingType: 'air' }],
  ['surron', { coolingType: 'air', engineType: 'electric' }],
  ['sym', { finalDrive: 'scooter' }],
  ['ural', { finalDrive: 'shaft', coolingType: 'air' }],
  ['vespa', { finalDrive: 'scooter' }],
  ['victory', { finalDrive: 'belt', coolingType: 'air' }],
  ['zero', { finalDrive: 'belt', coolingType: 'air', engineType: 'electric' }],
]);

/** Presets the general checklist from any manual of the model, or else from the make. */
export function getTypicalBuild(
  templates: readonly ScheduleTemplate[],
  bike: Pick<Bike, 'make' | 'model'>,
): BikeBuild {
  const [template = null] = findTemplatesOfModel(templates, bike);
  const makeBuild = { ...DEFAULT_BUILD, ...BUILDS_BY_MAKE.get(normalizeMake(bike.make)) };
  return getTemplateBuild(template, makeBuild);
}
