import * as fc from 'fast-check';

import { parseDecimal } from './numbers';

it.each([
  ['572,69', ',', '572.69'],
  ['1.234,56', ',', '1234.56'],
  ['572,69', '.', '572.69'],
  ['1,234.56', ',', '1234.56'],
  ['1,234', '.', '1234'],
  ['1,234', ',', '1.234'],
  ['0,500', '.', '0.500'],
  ['1 234,5', ',', '1234.5'],
  ['1’234.50', '.', '1234.50'],
  ['1,00,000', '.', '100000'],
  ['٩٦٠٠٫٥', '.', '9600.5'],
  ['.5', '.', '0.5'],
  ['007', '.', '7'],
  ['0', '.', '0'],
])('parses %j with separator %j as %s', (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected);
});

it.each(['', '.', 'abc', '-5', '1e3', '1.2.3', '12,34.5', '5 mi'])('rejects %j', (text) => {
  expect(parseDecimal(text, '.')).toBeNull();
});

it.each([
  ['en-US', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
  ['en-IN', '.'],
])('parses any amount as %s formats it', (locale, separator) => {
  const format = new Intl.NumberFormat(locale);
  const property = fc.property(fc.nat(), (cents) => {
    expect(Number(parseDecimal(format.format(cents / 100), separator))).toBe(cents / 100);
  });

  fc.assert(property, { seed: 7 });
});
