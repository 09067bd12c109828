/** Jobs of one family that share their intervals become one row. */
export type FoldFamily = 'inspection' | 'brakes' | 'chain';

/** Within a family, the first key of a folded row becomes the row's key. */
export const FOLDED_KEYS: Record<FoldFamily, readonly string[]> = {
  brakes: [
    'brake_pads_inspect',
    'brakes_inspect',
    'brake_fluid_inspect',
    'brake_hoses_inspect',
    'parking_brake_inspect',
  ],
  chain: ['chain_slack', 'chain_wear_inspect', 'chain_slider_inspect'],
  inspection: [
    'general_service',
    'air_filter_drain_clean',
    'battery_inspect',
    'cables_lube',
    'cam_chain_tensioner_inspect',
    'carburetor_clean',
    'carburetor_inspect',
    'clutch_adjust',
    'clutch_fluid_inspect',
    'clutch_inspect',
    'compression_inspect',
    'cooling_system_inspect',
    'crankcase_breather',
    'crankshaft_inspect',
    'cush_drive_inspect',
    'cylinder_inspect',
    'diagnostic_check',
    'evaporative_system_inspect',
    'exhaust_inspect',
    'fasteners_inspect',
    'fork_dust_boots_clean',
    'frame_inspect',
    'fuel_lines_inspect',
    'fuel_system_clean',
    'idle_speed',
    'intake_hoses_inspect',
    'lights_inspect',
    'pivots_lube',
    'primary_chain_adjust',
    'secondary_air_inspect',
    'side_stand_inspect',
    'spokes_inspect',
    'steering_bearings',
    'steering_bearings_lube',
    'suspension_inspect',
    'suspension_linkage_grease',
    'suspension_linkage_inspect',
    'swingarm_pivot',
    'swingarm_pivot_grease',
    'throttle_body_clean',
    'throttle_inspect',
    'throttle_sync',
    'tires_inspect',
    'wheel_bearings',
    'wheel_bearings_lube',
  ],
};

/**
 * Group tags by key, in the order in which a schedule lists its jobs. A group is the work that
 * shares a visit: routine engine work and the inspections go with the oil change.
 */
const GROUP_PATTERNS: readonly (readonly [RegExp, string])[] = [
  [/^first_/, 'service'],
  [/^engine_oil$/, 'service'],
  [/^(centrifugal_)?oil_/, 'service'],
  [/^(transmission|primary|final_drive)_oil$/, 'service'],
  [/^(chain|drive)_/, 'drive'],
  [/brake|^clutch_(fluid$|hose|master|slave)/, 'brakes'],
  [/^air_filter_(inspect|replace)$/, 'service'],
  [/^spark_plugs_/, 'service'],
  [/^(valve_clearance|coolant|fuel_filter|fuel_screen)/, 'service'],
  [/^(general_service|quick_checks|additional_checks|extended_inspection)/, 'service'],
  [/^(fork|shock|steering|suspension|swingarm|wheel|cush)_/, 'chassis'],
];

const DEFAULT_GROUP_TAG = 'service';

export function getFoldFamily(key: string): FoldFamily | undefined {
  return (['inspection', 'brakes', 'chain'] as const).find((family) =>
    FOLDED_KEYS[family].includes(key),
  );
}

export function getGroupTag(key: string): string {
  return GROUP_PATTERNS.find(([pattern]) => pattern.test(key))?.[1] ?? DEFAULT_GROUP_TAG;
}

function getListIndex(key: string | null): number {
  const index = GROUP_PATTERNS.findIndex(([pattern]) => key !== null && pattern.test(key));
  return index === -1 ? GROUP_PATTERNS.length : index;
}

/** Lists familiar jobs first and keeps the order of equal kinds. */
export function sortByKind<Job extends { key: string | null }>(jobs: readonly Job[]): Job[] {
  return [...jobs].sort((first, second) => getListIndex(first.key) - getListIndex(second.key));
}
