import type { Bike, MaintenanceJob, OdometerReading, ServiceLog } from '../src/types/records';
import {
  buildBatteryCheck,
  buildBike,
  buildJob,
  buildOdometerReading,
  buildServiceLog,
  buildStorageSession,
} from './builders';

// The comments give each state on TODAY, which is 2026-06-12.

interface BikeOptions {
  bike?: Partial<Bike>;
  jobs?: Partial<MaintenanceJob>[];
  readings?: Partial<OdometerReading>[];
  /** A log lists the job at `jobIndex`, by default the first. */
  logs?: (Partial<ServiceLog> & { jobIndex?: number })[];
}

/** Returns the changes that create one bike with its records. */
export function buildBikeChanges({ bike, jobs = [{}], readings = [{}], logs = [] }: BikeOptions) {
  const record = buildBike({ nickname: 'Daily', ...bike });
  const bikeId = record.id;
  const jobRecords = jobs.map((job) => buildJob({ bikeId, ...job }));
  return {
    bikes: [record],
    jobs: jobRecords,
    odometerReadings: readings.map((reading) => buildOdometerReading({ bikeId, ...reading })),
    serviceLogs: logs.map(({ jobIndex = 0, ...log }) =>
      buildServiceLog({ bikeId, jobIds: [jobRecords[jobIndex].id], ...log }),
    ),
  };
}

export function mergeChanges(...changeSets) {
  const merged = {};
  for (const [entity, records] of changeSets.flatMap(Object.entries)) {
    merged[entity] = [...(merged[entity] ?? []), ...records];
  }
  return merged;
}

/** One job of 6,000 mi or 12 months, last done 13 months ago at the current odometer. */
export function buildOverdueByTimeBike() {
  return buildBikeChanges({ jobs: [{ lastDoneDate: '2025-05-12', lastDoneOdometer: 4000 }] });
}

/** One job that is due at 10,000 mi, with the odometer at 9,600. */
export function buildDueSoonByDistanceBike() {
  return buildBikeChanges({ readings: [{ date: '2026-06-12', odometer: 9600 }] });
}

/** Two overdue jobs, three due soon, three OK and one turned off, at about 20 mi a day. */
export function buildDailyBike(bike: Partial<Bike> = {}) {
  const createJob = (name, distanceInterval, monthInterval, lastDoneOdometer, lastDoneDate) => ({
    name,
    distanceInterval,
    monthInterval,
    lastDoneOdometer,
    lastDoneDate,
  });
  return buildBikeChanges({
    bike,
    jobs: [
      { name: 'Engine oil', note: '10W-40, 2.6 L with the filter. New crush washer.' },
      createJob('Brake fluid', null, 24, null, '2024-05-31'),
      createJob('Clean and lube chain', 500, null, 9020, '2026-05-09'),
      createJob('Air filter', 10_000, 24, 0, '2025-01-10'),
      createJob('Spark plugs', 8000, null, 4000, '2025-07-27'),
      { name: 'Valve clearance', distanceInterval: 12_000, monthInterval: null },
      { name: 'Coolant', distanceInterval: null, monthInterval: 36, isLastDoneUnknown: true },
      createJob('Check tires', 2000, 6, 8610, '2026-04-17'),
      { name: 'Fork oil', active: false },
    ],
    readings: [
      { date: '2026-02-27', odometer: 7800 },
      { date: '2026-05-28', odometer: 9600 },
    ],
    logs: [
      { date: '2025-07-27', odometer: 4000, cost: '64.50', placeText: 'My garage' },
      { date: '2024-09-14', odometer: 610, cost: '189', shopName: 'Northside Moto' },
    ],
  });
}

/** In storage since March 2, with the next battery check in four days. */
export function buildStoredBike() {
  const changes = buildBikeChanges({
    bike: {
      nickname: 'Big Red',
      make: 'Honda',
      model: 'Africa Twin',
      year: 2019,
      unit: 'km',
      createdAt: '2026-01-11T12:00:00.000Z',
    },
    jobs: [{ baselineOdometer: 41_000 }],
    readings: [{ odometer: 41_280 }],
  });
  const bikeId = changes.bikes[0].id;
  const session = buildStorageSession({ bikeId, startedAt: '2026-03-02T12:00:00.000Z' });
  const check = buildBatteryCheck({ bikeId, sessionId: session.id, date: '2026-05-17' });
  return { ...changes, storageSessions: [session], batteryChecks: [check] };
}

/** Oil every 15 hours, overdue by one, and tires every 3,000 km, due in 400. */
export function buildTwoMeterBike() {
  const baseline = { monthInterval: null, baselineOdometer: 1000, baselineEngineHours: 40 };
  return buildBikeChanges({
    bike: {
      nickname: 'Enduro',
      make: 'KTM',
      model: '350 EXC-F',
      unit: 'km',
      meterType: 'both',
      createdAt: '2026-01-12T12:00:00.000Z',
    },
    jobs: [
      { ...baseline, name: 'Engine oil', distanceInterval: null, hourInterval: 15 },
      { ...baseline, name: 'Tires', distanceInterval: 3000 },
    ],
    readings: [{ date: '2026-06-12', odometer: 3600, engineHours: 56 }],
  });
}
