import type { Bike, ServiceLog } from '../src/types/records';
import { buildBike, buildJob, buildOdometerReading, buildServiceLog, buildShop } from './builders';

/** A bike at 9,600 whose oil and air filter share a group and are due at 10,000. */
export function buildDueBike(overrides: Partial<Bike> = {}) {
  const bike = buildBike({ nickname: 'Daily', ...overrides });
  const bikeId = bike.id;
  const oil = buildJob({ bikeId, key: 'engine_oil', groupTag: 'oil', note: '10W-40, 2.6 l' });
  const airFilter = buildJob({ bikeId, name: 'Air filter', groupTag: 'oil', monthInterval: 24 });
  const brakeFluid = buildJob({
    bikeId,
    name: 'Brake fluid',
    distanceInterval: null,
    monthInterval: 24,
    lastDoneDate: '2024-05-31',
  });
  const otherJobs = ['Spark plugs', 'Valve clearance', 'Coolant', 'Fork oil'].map((name, index) =>
    buildJob({ bikeId, name, distanceInterval: 12_000 + index * 4000, monthInterval: null }),
  );
  const firstReading = buildOdometerReading({ bikeId });
  const lastReading = buildOdometerReading({ bikeId, date: '2026-05-28', odometer: 9600 });
  return {
    bike,
    oil,
    airFilter,
    brakeFluid,
    firstReading,
    lastReading,
    path: `/garage/${bikeId}`,
    buildLog: (values: Partial<ServiceLog> = {}) => buildServiceLog({ bikeId, ...values }),
    changes: {
      bikes: [bike],
      jobs: [oil, airFilter, brakeFluid, ...otherJobs],
      odometerReadings: [firstReading, lastReading],
    },
  };
}

/** The bike of `buildDueBike` with a year of services and a saved shop. */
export function buildServicedBike(overrides: Partial<Bike> = {}) {
  const dueBike = buildDueBike(overrides);
  const { buildLog, oil, airFilter } = dueBike;
  const shop = buildShop({ name: 'Northside Moto' });
  const atShop = { shopId: shop.id, shopName: shop.name };
  const atHome = { placeText: 'My garage' };
  const jobIds = [oil.id, airFilter.id];
  const serviceLogs = [
    buildLog({
      date: '2026-05-09',
      odometer: 9020,
      title: 'Front brake pads',
      cost: '109',
      ...atHome,
    }),
    buildLog({ date: '2026-04-17', odometer: 8610, title: 'Chain slack', cost: '33.8', ...atHome }),
    buildLog({
      date: '2026-03-20',
      odometer: 8140,
      cost: '421',
      notes: 'Road 6, balanced',
      ...atShop,
    }),
    buildLog({ date: '2026-01-10', odometer: 4000, jobIds, cost: '164.5', ...atShop }),
    buildLog({
      date: '2025-09-14',
      odometer: 3100,
      title: 'Battery',
      cost: '89',
      placeText: 'Café Racer',
    }),
    buildLog({ date: '2025-07-02', odometer: 1800, title: 'Recall work', cost: '0' }),
  ];
  return { ...dueBike, shop, changes: { ...dueBike.changes, shops: [shop], serviceLogs } };
}
