import { TEMPLATES } from '@test/schedules';

import { getTypicalBuild } from './typicalBuild';

test.each([
  ['Ducati', 'Monster', 'chain', 'liquid', 'four_stroke'],
  ['harley', 'Road Toad', 'belt', 'air', 'four_stroke'],
  ['Vespa', 'GTS 300', 'scooter', 'liquid', 'four_stroke'],
  ['Sur-Ron', 'Light Bee', 'chain', 'air', 'electric'],
  ['Royal Enfield', 'Himalayan 450', 'chain', 'liquid', 'four_stroke'],
  ['KTM', '85 SX', 'chain', 'liquid', 'two_stroke'],
])('presets a %s %s to %s, %s and %s', (make, model, finalDrive, coolingType, engineType) => {
  const expected = { finalDrive, coolingType, engineType };
  expect(getTypicalBuild(TEMPLATES, { make, model })).toEqual(expected);
});
