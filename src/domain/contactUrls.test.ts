import { toMailUrl, toPhoneUrl } from './contactUrls';

test.each([
  ['(555) 010-0142', 'tel:5550100142'],
  ['+44 (0)20 7946 0142', 'tel:+442079460142'],
  ['555.010.0142 ext. 3', 'tel:5550100142'],
])('dials %j as %s', (phone, expected) => {
  expect(toPhoneUrl(phone)).toBe(expected);
});

test('keeps an address from adding mail headers', () => {
  expect(toMailUrl('a?cc=b@shop.example')).toBe('mailto:a%3Fcc%3Db@shop.example');
});
