import { Big } from 'big.js';

import type { Money } from '@/types/records';

/** Returns one exact total per currency, the most frequent currency first. */
export function sumByCurrency(values: readonly Money[]): Money[] {
  const totals = new Map<string, { sum: Big; valueCount: number }>();
  for (const { amount, currency } of values) {
    const total = totals.get(currency) ?? { sum: new Big(0), valueCount: 0 };
    totals.set(currency, { sum: total.sum.plus(amount), valueCount: total.valueCount + 1 });
  }
  return [...totals]
    .sort(([, first], [, second]) => second.valueCount - first.valueCount)
    .map(([currency, { sum }]) => ({ amount: sum.toFixed(), currency }));
}

/** The sum is blank only when both amounts are. */
export function addAmounts(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  return new Big(first).plus(second).toFixed();
}
