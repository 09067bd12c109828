import { buildRepairItem, buildServiceLog } from '@test/builders';

import { getRepairCost, groupRepairsByStatus, sumOpenEstimates } from './repairs';

test('groups by status in workflow order and omits empty groups', () => {
  const repairs = [buildRepairItem({ status: 'done' }), buildRepairItem({ status: 'planned' })];

  expect(groupRepairsByStatus(repairs).map(({ status }) => status)).toEqual(['planned', 'done']);
});

test('totals the estimates of open items per currency', () => {
  const repairs = [
    buildRepairItem({ status: 'planned', estimate: '0.10', currency: 'USD' }),
    buildRepairItem({ status: 'estimated', estimate: '0.20', currency: 'USD' }),
    buildRepairItem({ status: 'estimated', estimate: '50', currency: 'EUR' }),
    buildRepairItem({ status: 'done', estimate: '900', currency: 'USD' }),
    buildRepairItem({ status: 'cancelled', estimate: '900', currency: 'USD' }),
  ];

  expect(sumOpenEstimates(repairs)).toEqual([
    { amount: '0.3', currency: 'USD' },
    { amount: '50', currency: 'EUR' },
  ]);
});

test("takes a logged repair's cost from its log", () => {
  const log = buildServiceLog({ cost: '120', currency: 'EUR' });

  const actual = getRepairCost(buildRepairItem({ actualCost: '100', logId: log.id }), log);

  expect(actual).toEqual({ amount: '120', currency: 'EUR' });
});
