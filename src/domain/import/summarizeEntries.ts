import type { Money } from '@/types/records';

import type { CalendarDate } from '../dates';
import { sumByCurrency } from '../money';
import type { ImportEntry } from './types';

export interface EntrySummary {
  firstDate: CalendarDate | undefined;
  lastDate: CalendarDate | undefined;
  /** The cost of the services, per currency. */
  totals: Money[];
}

export function summarizeEntries(entries: readonly ImportEntry[]): EntrySummary {
  const dates = entries
    .flatMap(({ entity, content }) => (entity === 'repairItems' ? [] : content.date))
    .sort();
  const costs = entries.flatMap(({ entity, content }) =>
    entity === 'serviceLogs' && content.cost !== null
      ? { amount: content.cost, currency: content.currency }
      : [],
  );
  return { firstDate: dates[0], lastDate: dates.at(-1), totals: sumByCurrency(costs) };
}
