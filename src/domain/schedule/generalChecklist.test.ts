import { findByKey, planFile } from '@test/schedules';

const listKeys = (bike) => planFile(null, bike).map((job) => job.key);

test('a shaft-drive, air-cooled bike has final drive oil, and no chain or coolant job', () => {
  const keys = listKeys({ finalDrive: 'shaft', coolingType: 'air' });
  expect(keys).toContain('final_drive_oil');
  expect(keys.filter((key) => /chain|coolant/.test(key))).toEqual([]);
});

test('an electric bike has no engine job', () => {
  const keys = listKeys({ engineType: 'electric', finalDrive: 'belt' });
  expect(keys).toContain('drive_belt_inspect');
  expect(keys.filter((key) => /engine|filter|plugs|valve/.test(key))).toEqual([]);
});

test('a two-stroke has transmission oil instead of engine oil and valves', () => {
  const keys = listKeys({ engineType: 'two_stroke' });
  expect(keys).toContain('transmission_oil');
  expect(keys.filter((key) => /engine_oil|valve/.test(key))).toEqual([]);
});

test('a scooter has a variator belt and no chain', () => {
  const keys = listKeys({ finalDrive: 'scooter' });
  expect(keys).toContain('drive_belt_replace');
  expect(keys).not.toContain('chain_lube');
});

test.each([
  ['distance', 3000, null],
  ['hours', null, 15],
  ['both', 3000, 15],
] as const)('with meterType %s, oil counts only on those meters', (meterType, miles, hours) => {
  expect(findByKey(planFile(null, { meterType }), 'engine_oil')).toMatchObject({
    distanceInterval: miles,
    hourInterval: hours,
  });
});

test('every build has unique jobs, and as many with hours alone as with distance', () => {
  for (const finalDrive of ['chain', 'belt', 'shaft', 'scooter']) {
    for (const engineType of ['four_stroke', 'two_stroke', 'electric']) {
      const keys = listKeys({ finalDrive, engineType });
      expect(new Set(keys).size).toBe(keys.length);
      expect(listKeys({ finalDrive, engineType, meterType: 'hours' })).toHaveLength(keys.length);
    }
  }
});
