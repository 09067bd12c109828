import { createAccount } from '@test/accounts';
import { buildServiceLog } from '@test/builders';
import {
  AMOUNT_PATTERN,
  buildReplacedMeterRecords,
  buildSaleRecords,
  createLink,
  PRIVATE_PATTERN,
  requestPublicHistory,
} from '@test/sharing';

import { buildPublicHistory, sumPublicCosts } from './publicHistory';

function buildHistory({ bikes, jobs, odometerReadings, serviceLogs, repairItems }, hideCosts) {
  return buildPublicHistory(
    { bike: bikes[0], jobs, readings: odometerReadings, logs: serviceLogs, repairs: repairItems },
    { hideCosts },
  );
}

test.each([
  { meterType: 'both', displayUnit: 'km', hideCosts: false },
  { meterType: 'distance', displayUnit: 'mi', hideCosts: true },
  { meterType: 'hours', displayUnit: 'mi', hideCosts: false },
])("equals the server's JSON for %o", async ({ hideCosts, ...bikeOverrides }) => {
  const records = buildReplacedMeterRecords(bikeOverrides);
  const bikeId = records.bikes[0].id;
  const sameDayLogs = [8200, null, 8140, 8140].map((odometer, index) =>
    buildServiceLog({
      bikeId,
      date: '2026-03-20',
      odometer,
      engineHours: 250,
      title: `Visit ${index}`,
    }),
  );
  records.serviceLogs.push(...sameDayLogs);
  const account = await createAccount(records);
  const link = await createLink(account, bikeId, hideCosts);

  const { data: expected } = await requestPublicHistory(account, link.token);

  expect(buildHistory(records, hideCosts)).toEqual(expected);
});

test('leaves out every private value', () => {
  expect(JSON.stringify(buildHistory(buildSaleRecords(), false))).not.toMatch(PRIVATE_PATTERN);
});

test('has no amount when costs are hidden', () => {
  expect(JSON.stringify(buildHistory(buildSaleRecords(), true))).not.toMatch(AMOUNT_PATTERN);
});

test('counts the cost of a logged repair once', () => {
  const history = buildHistory(buildSaleRecords(), false);

  expect(sumPublicCosts(history)).toEqual([{ amount: '808.49', currency: 'USD' }]);
});
