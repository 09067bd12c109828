import { findByKey, planFile, TEMPLATES_BY_FILE } from '@test/schedules';

import { hasInterval, isHourBased, pickIntervals, resolveIntervals } from './intervals';
import { getFoldFamily } from './jobKinds';

const MT_07 = 'yamaha-mt-07-2021';
const OWN_ROW_PATTERN =
  /_oil$|^oil_|_fluid$|^coolant|filter(_inspect|_replace)?$|plugs|valve|^drive_|^chain_lube/;
const FILES_WITH_20_ROWS_OR_MORE = [
  'bajaj-pulsar-ns200-2020',
  'kawasaki-kx450-2024',
  'ktm-85-sx-2022',
  'triumph-tiger-800-2019',
];

describe.each(Object.entries(TEMPLATES_BY_FILE))('%s', (fileName, template) => {
  const meterType = isHourBased(template) ? 'hours' : 'distance';

  describe.each(['mi', 'km'] as const)('in %s', (unit) => {
    const bike = { unit, meterType } as const;
    const plan = planFile(fileName, bike);

    test('keeps every recurring item at its own interval, as a row or in a note', () => {
      for (const job of template.jobs) {
        const intervals = resolveIntervals(job, bike);
        if (!hasInterval(intervals)) continue;
        const rows = plan.filter(
          (row) => row.name === job.name || row.note.includes(`• ${job.name}`),
        );
        expect(rows.map(pickIntervals)).toContainEqual(intervals);
      }
    });

    test('keeps every item that occurs once, and every note', () => {
      const text = plan.map((row) => `${row.name}\n${row.note}`).join('\n');
      for (const job of template.jobs) {
        expect(text).toContain(job.name);
        expect(text).toContain(job.note ?? '');
      }
    });

    test('gives each row an interval, a unique key and a unique name', () => {
      expect(plan.every(hasInterval)).toBe(true);
      expect(new Set(plan.map((row) => row.key)).size).toBe(plan.length);
      expect(new Set(plan.map((row) => row.name)).size).toBe(plan.length);
    });

    test('folds to under 20 rows after the first service, unless it is a known long chart', () => {
      const rowCount = plan.filter((row) => row.key !== 'first_service').length;
      expect(rowCount).toBeLessThan(FILES_WITH_20_ROWS_OR_MORE.includes(fileName) ? 26 : 20);
    });
  });

  test('gives fluids, filters, plugs, valves and the final drive their own rows', () => {
    const names = planFile(fileName, { meterType }).map((row) => row.name);
    const expectedNames = template.jobs.filter(({ key }) => OWN_ROW_PATTERN.test(key));
    expect(names).toEqual(expect.arrayContaining(expectedNames.map((job) => job.name)));
  });

  test('folds no brake or chain work into an inspection', () => {
    const keys = template.jobs.map((job) => job.key).filter((key) => /brake|^chain/.test(key));
    expect(keys.map(getFoldFamily)).not.toContain('inspection');
  });
});

test.each([
  ['mi', 4000, 26600],
  ['km', 6000, 42000],
] as const)("uses the manual's own figures in %s", (unit, oilInterval, valveInterval) => {
  const plan = planFile(MT_07, { unit });
  expect(findByKey(plan, 'engine_oil')).toMatchObject({
    distanceInterval: oilInterval,
    monthInterval: 6,
  });
  expect(findByKey(plan, 'valve_clearance').distanceInterval).toBe(valveInterval);
});

test('converts when the manual has no figure for the unit', () => {
  const plan = planFile('triumph-tiger-800-2019', { unit: 'mi' });
  expect(findByKey(plan, 'engine_oil').distanceInterval).toBe(6213.712);
});

test('lists the items of the first service in its note', () => {
  const firstService = findByKey(planFile(MT_07), 'first_service');
  expect(firstService).toMatchObject({ distanceInterval: 600, monthInterval: 1 });
  expect(firstService.note).toContain('• Engine oil\n• Oil filter');
  expect(firstService.note).not.toContain('fuel vapor');
});

test("rounds the first service's fractional months down", () => {
  const plan = planFile('royal-enfield-classic-350-2024', { unit: 'km' });
  expect(findByKey(plan, 'first_service').monthInterval).toBe(1);
});

test('adds a one-time job for an early occurrence apart from the first service', () => {
  const plan = planFile('ktm-85-sx-2022', { meterType: 'hours' });
  expect(findByKey(plan, 'first_service').hourInterval).toBe(10);
  expect(findByKey(plan, 'shock_service_first').hourInterval).toBe(20);
});

test('groups the work that shares a visit', () => {
  const plan = planFile(MT_07);
  const listGroup = (key) =>
    plan.filter((job) => job.groupTag === findByKey(plan, key).groupTag).map((job) => job.key);
  expect(listGroup('engine_oil')).toEqual(
    expect.arrayContaining(['oil_filter', 'air_filter_replace', 'general_service']),
  );
  expect(listGroup('chain_lube')).toEqual(['chain_lube', 'chain_slack']);
  expect(listGroup('brake_fluid')).toContain('brake_pads_inspect');
});
