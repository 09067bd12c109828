import type { Bike, Draft, MaintenanceJob, Schemas } from '@/types/records';

export type ScheduleTemplate = Schemas['ScheduleTemplate'];
export type TemplateJob = Schemas['TemplateJob'];
export type JobDraft = Draft<MaintenanceJob>;

export type Intervals = Pick<MaintenanceJob, 'distanceInterval' | 'monthInterval' | 'hourInterval'>;

/** What selects the jobs of the general checklist. */
export type BikeBuild = Pick<Bike, 'finalDrive' | 'coolingType' | 'engineType'>;

/** What selects the figures of a schedule. */
export type MeterSetup = Pick<Bike, 'unit' | 'meterType'>;

/** A job of a schedule in one bike's unit, before it has a starting point. */
export interface PlannedJob extends Intervals {
  /** Unique within a schedule. */
  key: string;
  name: string;
  note: string;
  groupTag: string;
  /** `early` and `once` count from new. An `early` job anticipates a recurring one. */
  occurrence: 'recurring' | 'early' | 'once';
}

/** Keys of the jobs that the app names itself. */
export type NamedJobKey =
  | 'air_filter_inspect'
  | 'air_filter_replace'
  | 'battery_inspect'
  | 'brake_fluid'
  | 'brake_pads_inspect'
  | 'chain_lube'
  | 'chain_slack'
  | 'coolant'
  | 'drive_belt_inspect'
  | 'drive_belt_replace'
  | 'engine_oil'
  | 'exhaust_inspect'
  | 'final_drive_oil'
  | 'fork_oil'
  | 'general_service'
  | 'oil_filter'
  | 'oil_strainer'
  | 'piston_inspect'
  | 'spark_plugs_replace'
  | 'tires_inspect'
  | 'transmission_oil'
  | 'valve_clearance';

export type FoldedJobName =
  | 'firstService'
  | 'quickChecks'
  | 'generalInspection'
  | 'additionalChecks'
  | 'extendedInspection'
  | 'brakeCheck'
  | 'chainCheck';

/** The rider-facing text that a schedule needs beyond its template's own. */
export interface ScheduleTexts {
  getGeneralJobName(key: NamedJobKey): string;
  generalInspectionNote: string;
  getFoldedJobName(name: FoldedJobName): string;
  getFirstTimeName(jobName: string): string;
}
