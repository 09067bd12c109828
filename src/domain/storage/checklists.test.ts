import { getChecklistItems, getChecklistProgress } from './checklists';

const ROADSTER = { finalDrive: 'chain', coolingType: 'liquid', engineType: 'four_stroke' };

function getAllItems(traits) {
  const bike = { ...ROADSTER, ...traits };
  return [...getChecklistItems('storage', bike), ...getChecklistItems('road', bike)];
}

test.each([
  ['chain', ['lubeChain', 'checkChain']],
  ['belt', ['cleanBelt', 'checkBelt']],
  ['shaft', ['inspectDriveSeals', 'checkDriveOil']],
  ['scooter', ['inspectDriveSeals', 'checkDriveOil']],
])('a %s drive gets only its own drive items', (finalDrive, expected) => {
  const actual = getAllItems({ finalDrive }).filter((key) => /Chain|Belt|Drive/.test(key));

  expect(actual).toEqual(expected);
});

test('an air-cooled bike has no coolant item', () => {
  expect(getAllItems({ coolingType: 'air' }).join()).not.toMatch(/Antifreeze|Coolant/);
});

test('an electric bike has no fuel, oil or exhaust item', () => {
  expect(getAllItems({ engineType: 'electric' }).join()).not.toMatch(/Fuel|Oil|Exhaust/);
});

test('a two-stroke is drained and fogged instead of getting an oil change', () => {
  const actual = getAllItems({ engineType: 'two_stroke' });

  expect(actual).toEqual(expect.arrayContaining(['drainFuel', 'fogEngine']));
  expect(actual).not.toContain('changeOil');
});

test('progress counts only checked items of the given list', () => {
  const state = { wash: true, cover: false, checkTires: true };

  expect(getChecklistProgress(['wash', 'cover'], state)).toEqual({ checkedCount: 1, itemCount: 2 });
});
