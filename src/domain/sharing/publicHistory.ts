import type {
  Bike,
  MaintenanceJob,
  Money,
  OdometerReading,
  RepairItem,
  Schemas,
  ServiceLog,
} from '@/types/records';

import { tracksDistance, tracksHours } from '../bikes';
import { indexJobNames } from '../history/logText';
import { sortNewestFirst } from '../history/order';
import { sumByCurrency } from '../money';
import {
  type BikeMeters,
  buildBikeMeters,
  comparePositions,
  getTrackedMeters,
  type Meter,
} from '../odometer';
import { getRecordTotal } from '../readings/meterRecords';
import { convertDistance } from '../units';

export type PublicHistory = Schemas['PublicHistory'];
export type PublicService = Schemas['PublicService'];
export type PublicRepair = Schemas['PublicRepair'];
export type PublicMeterReplacement = Schemas['PublicMeterReplacement'];

export interface SharedRecords {
  bike: Bike;
  jobs: readonly MaintenanceJob[];
  readings: readonly OdometerReading[];
  logs: readonly ServiceLog[];
  repairs: readonly RepairItem[];
}

interface BuildContext extends SharedRecords {
  meters: BikeMeters;
  hideCosts: boolean;
}

function toDisplayUnit(meter: Meter, value: number, bike: Bike): number {
  return meter === 'distance' ? convertDistance(value, bike.unit, bike.displayUnit) : value;
}

/** Returns null for a meter that `bike` does not track. */
function toPublicValue(meter: Meter, value: number | null, bike: Bike): number | null {
  const isTracked = meter === 'distance' ? tracksDistance(bike) : tracksHours(bike);
  return isTracked && value !== null ? toDisplayUnit(meter, value, bike) : null;
}

function toPublicCost(
  amount: string | null,
  currency: string,
  isHidden: boolean,
): { cost?: Money } {
  return isHidden || amount === null ? {} : { cost: { amount, currency } };
}

/** The server orders records that are otherwise equal by id. */
function sortById<Item extends { id: string }>(records: readonly Item[]): Item[] {
  return [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
}

function buildReplacements({ bike, meters }: BuildContext): PublicMeterReplacement[] {
  return getTrackedMeters(bike)
    .flatMap((meter) =>
      [...meters[meter].replacements].reverse().map(({ date, finalValue, initialValue }) => ({
        date,
        meter,
        finalValue: toDisplayUnit(meter, finalValue, bike),
        initialValue: toDisplayUnit(meter, initialValue, bike),
      })),
    )
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}

function buildServices({ bike, jobs, logs, meters, hideCosts }: BuildContext): PublicService[] {
  const jobNames = indexJobNames(jobs);
  // The value of a meter that the bike no longer tracks must not affect the order.
  const trackedLogs = sortById(logs).map((log) => ({
    ...log,
    odometer: tracksDistance(bike) ? log.odometer : null,
    engineHours: tracksHours(bike) ? log.engineHours : null,
  }));
  return sortNewestFirst(trackedLogs, meters).map((log) => ({
    date: log.date,
    odometer: toPublicValue('distance', log.odometer, bike),
    totalDistance: toPublicValue('distance', getRecordTotal(log, 'distance', meters), bike),
    engineHours: toPublicValue('hours', log.engineHours, bike),
    title: log.title,
    jobNames: log.jobIds.flatMap((jobId) => jobNames.get(jobId) ?? []),
    shopName: log.shopName,
    notes: log.privateNotes ? '' : log.notes,
    ...toPublicCost(log.cost, log.currency, hideCosts),
  }));
}

function buildRepairs({ repairs, hideCosts }: BuildContext): PublicRepair[] {
  const getPosition = ({ completedDate, createdAt }: RepairItem) => ({
    date: completedDate ?? '',
    createdAt,
  });
  return sortById(repairs.filter(({ status }) => status === 'done'))
    .sort((first, second) => comparePositions(getPosition(second), getPosition(first)))
    .map((repair) => ({
      kind: repair.kind,
      title: repair.title,
      completedDate: repair.completedDate,
      // A linked log carries the cost, so that it counts once.
      ...toPublicCost(repair.actualCost, repair.currency, hideCosts || repair.logId !== null),
    }));
}

/**
 * Builds from local records what `GET /public/{token}` returns. It copies each allowed field by
 * name, so a new field stays private by default.
 */
export function buildPublicHistory(
  records: SharedRecords,
  { hideCosts }: { hideCosts: boolean },
): PublicHistory {
  const { bike } = records;
  const meters = buildBikeMeters(records.readings, records.logs);
  const context = { ...records, meters, hideCosts };
  return {
    bike: {
      make: bike.make,
      model: bike.model,
      year: bike.year,
      unit: bike.displayUnit,
      odometer: toPublicValue('distance', meters.distance.dashValue, bike),
      totalDistance: toPublicValue('distance', meters.distance.total, bike),
      engineHours: toPublicValue('hours', meters.hours.dashValue, bike),
      totalEngineHours: toPublicValue('hours', meters.hours.total, bike),
    },
    meterReplacements: buildReplacements(context),
    services: buildServices(context),
    repairs: buildRepairs(context),
  };
}

/** Returns one total per currency, and none when costs are hidden. */
export function sumPublicCosts({ services, repairs }: PublicHistory): Money[] {
  return sumByCurrency([...services, ...repairs].flatMap(({ cost }) => cost ?? []));
}
