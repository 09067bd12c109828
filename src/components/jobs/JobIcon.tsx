import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/theme/colors';
import type { MaintenanceJob } from '@/types/records';

/** The first match decides, so specific patterns precede general ones. */
const ICON_PATTERNS: readonly (readonly [RegExp, IconName])[] = [
  [/first service|break.?in/, 'flag'],
  [/(brake|clutch) fluid/, 'water-drop'],
  [/brake|\bpads?\b/, 'album'],
  [/\bair\b|breather|intake/, 'air'],
  [/spark|\bplugs?\b|ignition/, 'bolt'],
  [/coolant|cooling|radiator|water pump/, 'thermostat'],
  [/valve|clearance|\bcam|throttle|idle|carb/, 'tune'],
  [/fuel|evaporative/, 'local-gas-station'],
  [/filter|strainer/, 'filter-alt'],
  [/fork|shock|suspension|swingarm/, 'height'],
  [/\boil\b/, 'oil-barrel'],
  [/chain|sprocket|\bbelt/, 'link'],
  [/\bt[iy]res?\b|wheel|spoke/, 'tire-repair'],
  [/batter/, 'battery-charging-full'],
  [/light|bulb/, 'lightbulb'],
  [/steering|bearing/, 'trip-origin'],
  [/clutch|drive|transmission|piston|engine/, 'settings'],
  [/lube|grease|cable/, 'opacity'],
  [/wash|clean|polish/, 'auto-awesome'],
  [/insurance|registration|\btax\b|\bmot\b/, 'description'],
  [/inspect|check|service/, 'checklist'],
];

type JobIdentity = Pick<MaintenanceJob, 'key' | 'name'>;

/** Chooses by the job's key, and by its name for a custom job. */
export function getJobIconName({ key, name }: JobIdentity): IconName {
  const words = (key ?? name).toLowerCase().replaceAll('_', ' ');
  return ICON_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? 'build';
}

interface JobIconProps {
  job: JobIdentity;
  tone?: Tone;
  size?: number;
}

export function JobIcon({ job, ...props }: JobIconProps): ReactElement {
  return <IconTile name={getJobIconName(job)} {...props} />;
}
