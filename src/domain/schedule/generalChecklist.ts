import type { BikeBuild, NamedJobKey, ScheduleTexts, TemplateJob } from './types';

export const DEFAULT_BUILD: BikeBuild = {
  finalDrive: 'chain',
  coolingType: 'liquid',
  engineType: 'four_stroke',
};

type Row = readonly [
  key: NamedJobKey,
  miles: number | undefined,
  kilometers: number | undefined,
  months: number | undefined,
  hours: number | undefined,
];

// These intervals are Tappet's own conservative defaults. No manufacturer states them.
const FOUR_STROKE_ROWS: readonly Row[] = [
  ['engine_oil', 3000, 5000, 12, 15],
  ['oil_filter', 3000, 5000, 12, 15],
  ['spark_plugs_replace', 7500, 12000, undefined, 50],
  ['valve_clearance', 7500, 12000, undefined, 30],
];

const FOUR_STROKE_SCOOTER_ROWS: readonly Row[] = [
  ['engine_oil', 2000, 3000, 12, 15],
  ['oil_strainer', 4000, 6000, 12, 30],
  ['spark_plugs_replace', 5000, 8000, undefined, 50],
  ['valve_clearance', 4000, 6000, undefined, 30],
];

const TWO_STROKE_ROWS: readonly Row[] = [
  ['spark_plugs_replace', 2500, 4000, 12, 20],
  ['piston_inspect', 5000, 8000, undefined, 40],
  ['exhaust_inspect', 2500, 4000, 12, 20],
];

const TWO_STROKE_GEARBOX_ROW: Row = ['transmission_oil', 2000, 3000, 12, 20];
const AIR_FILTER_ROW: Row = ['air_filter_replace', 7500, 12000, 24, undefined];
const WASHABLE_AIR_FILTER_ROW: Row = ['air_filter_inspect', 2000, 3000, 6, 5];
const COOLANT_ROW: Row = ['coolant', undefined, undefined, 24, undefined];

const FINAL_DRIVE_ROWS: Record<BikeBuild['finalDrive'], readonly Row[]> = {
  chain: [
    ['chain_lube', 500, 800, undefined, 3],
    ['chain_slack', 500, 800, undefined, 3],
  ],
  belt: [['drive_belt_inspect', 2500, 4000, 12, 20]],
  shaft: [['final_drive_oil', 6000, 10000, 24, 100]],
  scooter: [['final_drive_oil', 4000, 6000, 12, 50]],
};

const VARIATOR_BELT_ROW: Row = ['drive_belt_replace', 7500, 12000, 48, 200];

const CHASSIS_ROWS: readonly Row[] = [
  ['brake_pads_inspect', 3000, 5000, 12, 10],
  ['brake_fluid', undefined, undefined, 24, undefined],
  ['tires_inspect', 3000, 5000, 6, 10],
  ['general_service', 3000, 5000, 12, 15],
  ['fork_oil', 12000, 20000, 48, 40],
  ['battery_inspect', undefined, undefined, 12, undefined],
];

function listEngineRows({ engineType, finalDrive }: BikeBuild, tracksHours: boolean): Row[] {
  if (engineType === 'electric') return [];
  const isScooter = finalDrive === 'scooter';
  const commonRows = [
    tracksHours ? WASHABLE_AIR_FILTER_ROW : AIR_FILTER_ROW,
    ...(isScooter ? [VARIATOR_BELT_ROW] : []),
  ];
  if (engineType === 'four_stroke') {
    return [...(isScooter ? FOUR_STROKE_SCOOTER_ROWS : FOUR_STROKE_ROWS), ...commonRows];
  }
  return [...(isScooter ? [] : [TWO_STROKE_GEARBOX_ROW]), ...TWO_STROKE_ROWS, ...commonRows];
}

/** Returns the general checklist. A bike with an hour meter is assumed to ride off road. */
export function listGeneralJobs(
  build: BikeBuild,
  tracksHours: boolean,
  texts: ScheduleTexts,
): TemplateJob[] {
  const rows = [
    ...listEngineRows(build, tracksHours),
    ...(build.coolingType === 'liquid' ? [COOLANT_ROW] : []),
    ...FINAL_DRIVE_ROWS[build.finalDrive],
    ...CHASSIS_ROWS,
  ];
  return rows.map(([key, intervalMiles, intervalKilometers, intervalMonths, intervalHours]) => ({
    key,
    name: texts.getGeneralJobName(key),
    intervalMiles,
    intervalKilometers,
    intervalMonths,
    intervalHours,
    note: key === 'general_service' ? texts.generalInspectionNote : undefined,
  }));
}
