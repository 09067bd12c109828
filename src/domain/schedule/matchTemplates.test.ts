import { TEMPLATES } from '@test/schedules';

import { getDefaultTemplateId, matchTemplates } from './matchTemplates';

const match = (make, model, year) => matchTemplates(TEMPLATES, { make, model, year });
const listModels = (templates) => templates.map((template) => template.model);

test.each([
  ['yamaha', 'mt07', 2021, 'MT-07'],
  [' YAMAHA ', 'Mt 07', 2021, 'MT-07'],
  ['Yamaha', 'MT‑07', 2021, 'MT-07'],
  ['Yamaha', 'Yamaha MT-07', 2021, 'MT-07'],
  ['yamaha', 'r7', 2022, 'YZF-R7'],
  ['bmw', 'r12gs', 2025, 'R 12 G/S'],
  ['harley', 'sportster xl883', 2006, 'Sportster'],
  ['royal-enfield', 'classic350', 2024, 'Classic 350'],
])('matches %j %j %i to the %s', (make, model, year, expectedModel) => {
  expect(listModels(match(make, model, year).exactMatches)).toEqual([expectedModel]);
});

test.each([
  ['Yamaha', 'MT-09'],
  ['Yamaha', 'MT'],
  ['Honda', 'MT-07'],
  ['Yamaha', '-'],
])('matches nothing to %s %s', (make, model) => {
  expect(match(make, model, 2021)).toEqual({ exactMatches: [], otherYears: [], familyCharts: [] });
});

test('starts from the only exact match', () => {
  const matches = match('Yamaha', 'MT-07', 2021);
  expect(getDefaultTemplateId(matches)).toBe(matches.exactMatches[0].id);
});

test('has no default when several markets match', () => {
  const matches = match('Suzuki', 'SV650', 2022);
  expect(matches.exactMatches.map(({ market }) => market).sort()).toEqual(['EU', 'non-EU']);
  expect(getDefaultTemplateId(matches)).toBeUndefined();
});

test.each([
  ['Yamaha', 'MT-07', 'MT-07'],
  ['Hero', 'Splendor+', 'Splendor Plus'],
])('offers the %s %s manual of another or no year without applying it', (make, model, expected) => {
  const matches = match(make, model, 2019);
  expect(listModels(matches.otherYears)).toEqual([expected]);
  expect(getDefaultTemplateId(matches)).toBeNull();
});

test('offers the family charts of a make without applying one', () => {
  const matches = match('Harley-Davidson', 'Fat Boy', 2023);
  expect(listModels(matches.familyCharts)).toContain('Softail');
  expect(getDefaultTemplateId(matches)).toBeNull();
});
