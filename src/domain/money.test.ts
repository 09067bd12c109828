import { sumByCurrency } from './money';

it('adds amounts exactly', () => {
  const values = ['0.1', '0.2'].map((amount) => ({ amount, currency: 'USD' }));

  expect(sumByCurrency(values)).toEqual([{ amount: '0.3', currency: 'USD' }]);
});

it('keeps currencies apart, the most frequent first', () => {
  const actual = sumByCurrency([
    { amount: '900', currency: 'USD' },
    { amount: '10', currency: 'EUR' },
    { amount: '0', currency: 'EUR' },
  ]);

  expect(actual).toEqual([
    { amount: '10', currency: 'EUR' },
    { amount: '900', currency: 'USD' },
  ]);
});
