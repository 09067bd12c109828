import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '../src/domain/dates';
import type { Bike, Schemas } from '../src/types/records';
import type { TestAccount } from './accounts';
import {
  buildBike,
  buildJob,
  buildOdometerReading,
  buildRepairItem,
  buildServiceLog,
  buildShop,
} from './builders';

export const MARKUP_TEXT = `<script>alert("x")</script> <b>it's</b> &amp; {{bikeName}} 🏍️`;

/** Values in `buildSaleRecords` that a buyer must never see. */
export const PRIVATE_PATTERN = /SECRET|555-0100|@|777/;

/** The amounts in `buildSaleRecords`, and any currency. */
export const AMOUNT_PATTERN = /\$|USD|89\.5|412\.75|240\.25|65\.99/;

/** A bike with a service history that holds every kind of private and public value. */
export function buildSaleRecords(bikeOverrides: Partial<Bike> = {}) {
  const bike = buildBike({ nickname: 'Daily', ...bikeOverrides });
  const bikeId = bike.id;
  const shop = buildShop({ name: 'Northside Moto', phone: '555-0100', notes: 'SECRET shop' });
  const jobs = ['Engine oil', 'Oil filter'].map((name) =>
    buildJob({ bikeId, name, note: 'SECRET job' }),
  );
  const atShop = { shopId: shop.id, shopName: shop.name };
  const serviceLogs = [
    {
      date: '2025-07-27',
      odometer: 4000,
      engineHours: 120.5,
      title: '',
      jobIds: jobs.map(({ id }) => id),
      cost: '89.5',
      notes: 'Synthetic 10W-40.\nNew crush washer.',
      privateNotes: false,
      ...atShop,
    },
    {
      date: '2026-03-20',
      odometer: 8140,
      engineHours: 243,
      title: 'New tires',
      cost: '412.75',
      ...atShop,
    },
    {
      date: '2026-04-17',
      odometer: 8610,
      title: 'Fork service',
      cost: '240.25',
      notes: 'SECRET note',
    },
    { date: '2026-05-09', odometer: 9020, title: 'Front brake pads', placeText: 'SECRET address' },
  ].map((values) => buildServiceLog({ bikeId, ...values }));
  const repairItems = [
    {
      title: 'Fork seals',
      status: 'done',
      completedDate: '2026-04-17',
      actualCost: '240.25',
      logId: serviceLogs[2].id,
    },
    {
      title: 'Heated grips',
      kind: 'upgrade',
      status: 'done',
      completedDate: '2025-11-02',
      actualCost: '65.99',
      estimate: '777',
      notes: 'SECRET repair',
    },
    { title: 'SECRET plan', status: 'estimated', estimate: '777' },
  ].map((values) => buildRepairItem({ bikeId, ...values }));
  const odometerReadings = [
    buildOdometerReading({ bikeId, date: '2026-05-28', odometer: 9600, engineHours: 281.4 }),
  ];
  return { bikes: [bike], shops: [shop], jobs, serviceLogs, repairItems, odometerReadings };
}

/** The bike of `buildSaleRecords` with both meters, each replaced once and used since. */
export function buildReplacedMeterRecords(bikeOverrides: Partial<Bike> = {}) {
  const records = buildSaleRecords({ meterType: 'both', ...bikeOverrides });
  const bikeId = records.bikes[0].id;
  records.odometerReadings.push(
    buildOdometerReading({ bikeId, date: '2026-06-01', odometer: 10, odometerOffset: 9690 }),
    buildOdometerReading({
      bikeId,
      date: '2026-06-03',
      odometer: null,
      engineHours: 0,
      engineHoursOffset: 285,
    }),
  );
  records.serviceLogs.push(
    buildServiceLog({
      bikeId,
      date: '2026-06-08',
      odometer: 310,
      engineHours: 6.5,
      title: 'Chain slack',
    }),
  );
  return records;
}

/** A bike with `logCount` services, titled "Service 1" (the oldest) and up. */
export function buildLongRecords(logCount: number) {
  const bike = buildBike({ year: 2008 });
  const serviceLogs = Array.from({ length: logCount }, (_, index) =>
    buildServiceLog({
      bikeId: bike.id,
      date: addCalendarDays('2012-01-01', index * 5),
      odometer: 100 + index * 250,
      title: `Service ${index + 1}`,
      cost: `${20 + (index % 180)}.5`,
      shopName: index % 4 === 0 ? 'Northside Moto' : '',
      notes: 'Checked the chain slack and the tire pressures. '.repeat(index % 3).trim(),
      privateNotes: false,
    }),
  );
  return { bikes: [bike], serviceLogs };
}

/** A bike with `MARKUP_TEXT` in every field that a buyer reads. */
export function buildMarkupRecords() {
  const bike = buildBike({ make: '</title><i>Make', model: '"Model" 🏍️' });
  const bikeId = bike.id;
  const job = buildJob({ bikeId, name: '<u>Job</u>' });
  const log = buildServiceLog({
    bikeId,
    jobIds: [job.id],
    title: MARKUP_TEXT,
    shopName: '<img src=x>',
    notes: `First line\n${MARKUP_TEXT}`,
    privateNotes: false,
  });
  const repair = buildRepairItem({
    bikeId,
    title: '</table><s>Seals',
    status: 'done',
    completedDate: log.date,
  });
  return { bikes: [bike], jobs: [job], serviceLogs: [log], repairItems: [repair] };
}

export async function createLink(account: TestAccount, bikeId: string, hideCosts = true) {
  const request = { id: randomUUID(), hideCosts };
  return (await account.client.post<Schemas['ShareLink']>(`/bikes/${bikeId}/links`, request)).data;
}

/** Requests a shared history as a viewer without a session. */
export function requestPublicHistory(account: TestAccount, token: string) {
  return account.client.get<Schemas['PublicHistory']>(`/public/${token}`, {
    headers: { Authorization: null },
    validateStatus: null,
  });
}
