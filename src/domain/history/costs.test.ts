import { buildBike, buildOdometerReading, buildRepairItem, buildServiceLog } from '@test/builders';

import { buildBikeMeters } from '../odometer';
import { summarizeCosts } from './costs';

function summarize({ bike = buildBike(), readings = [], logs = [], repairs = [] }) {
  const meters = buildBikeMeters(readings, logs);
  return summarizeCosts({ bike, readings, logs, repairs, meters }, '2026-06-12');
}

it('sums the last 12 calendar months and the lifetime exactly', () => {
  const logs = [
    buildServiceLog({ date: '2025-06-30', cost: '100' }),
    buildServiceLog({ date: '2025-07-01', cost: '0.10' }),
    buildServiceLog({ date: '2026-06-12', cost: '0.20' }),
  ];
  const [actual] = summarize({ logs });
  expect(actual).toMatchObject({ recentAmount: '0.3', lifetimeAmount: '100.3' });
  expect(actual.months).toHaveLength(12);
  expect(actual.months[0]).toEqual({ month: '2025-07-01', amount: '0.1' });
  expect(actual.months[11]).toEqual({ month: '2026-06-01', amount: '0.2' });
});

it('keeps currencies apart', () => {
  const logs = [
    buildServiceLog({ cost: '10', currency: 'EUR' }),
    buildServiceLog({ cost: '1', currency: 'USD' }),
    buildServiceLog({ cost: '2', currency: 'USD' }),
  ];
  expect(summarize({ logs })).toMatchObject([
    { currency: 'USD', lifetimeAmount: '3' },
    { currency: 'EUR', lifetimeAmount: '10' },
  ]);
});

it('has no summary when every cost is blank', () => {
  expect(summarize({ logs: [buildServiceLog({ cost: null })] })).toEqual([]);
});

it('counts a done repair once, through its log or by itself', () => {
  const log = buildServiceLog({ cost: '200' });
  const repairs = [
    buildRepairItem({ status: 'done', actualCost: '200', logId: log.id }),
    buildRepairItem({ status: 'done', actualCost: '30', completedDate: '2026-05-01' }),
    buildRepairItem({ status: 'cancelled', actualCost: '4' }),
  ];
  expect(summarize({ logs: [log], repairs })).toMatchObject([{ lifetimeAmount: '230' }]);
});

describe('rates', () => {
  const readings = [buildOdometerReading({ odometer: 4000, engineHours: 10 })];
  const log = buildServiceLog({ date: '2026-05-01', odometer: 5000, engineHours: 30, cost: '100' });

  it('divides by the recorded use of each tracked meter', () => {
    const [actual] = summarize({ bike: buildBike({ meterType: 'both' }), readings, logs: [log] });
    expect(actual.rates).toEqual([
      { meter: 'distance', amount: 0.1 },
      { meter: 'hours', amount: 5 },
    ]);
  });

  it('uses the display unit', () => {
    const [actual] = summarize({ bike: buildBike({ displayUnit: 'km' }), readings, logs: [log] });
    expect(actual.rates[0].amount).toBeCloseTo(100 / 1609);
  });

  it('excludes costs from before the first meter record', () => {
    const oldLog = buildServiceLog({ date: '2020-01-01', odometer: null, cost: '900' });
    expect(summarize({ readings, logs: [oldLog, log] })[0].rates[0].amount).toBe(0.1);
  });

  it('has no rate after too little use', () => {
    expect(summarize({ readings, logs: [{ ...log, odometer: 4099 }] })[0].rates).toEqual([]);
  });
});
