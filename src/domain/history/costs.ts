import type { Bike, Money, RepairItem, ServiceLog } from '@/types/records';

import { addCalendarMonths, type CalendarDate } from '../dates';
import { sumByCurrency } from '../money';
import { type BikeMeters, getTrackedMeters, type Meter, METER_FIELDS } from '../odometer';
import type { MeterRecords } from '../readings/meterRecords';
import { toDisplayValue } from '../readings/meterValues';

const CHART_MONTH_COUNT = 12;

/** Below this use, in display units or hours, one service would dominate the rate. */
const MINIMUM_USE: Record<Meter, number> = { distance: 100, hours: 5 };

interface Expense extends Money {
  date: CalendarDate | null;
}

export interface MonthlyCost {
  /** The first day of the month. */
  month: CalendarDate;
  amount: string;
}

export interface CostRate {
  meter: Meter;
  /** Per display unit or per hour. */
  amount: number;
}

export interface CostSummary {
  currency: string;
  lifetimeAmount: string;
  /** The sum of `months`. */
  recentAmount: string;
  /** The last 12 months, ending with the current one. */
  months: MonthlyCost[];
  /** One per tracked meter that has recorded enough use. */
  rates: CostRate[];
}

export interface CostRecords extends Pick<MeterRecords, 'readings' | 'logs'> {
  bike: Bike;
  repairs: readonly RepairItem[];
  meters: BikeMeters;
}

/** A done repair with a `logId` counts through that log, and otherwise by itself. */
function listExpenses(logs: readonly ServiceLog[], repairs: readonly RepairItem[]): Expense[] {
  const expenses: Expense[] = [];
  for (const { cost, currency, date } of logs) {
    if (cost !== null) expenses.push({ amount: cost, currency, date });
  }
  for (const { status, logId, actualCost, currency, completedDate } of repairs) {
    if (status === 'done' && logId === null && actualCost !== null) {
      expenses.push({ amount: actualCost, currency, date: completedDate });
    }
  }
  return expenses;
}

function sumAmounts(expenses: readonly Money[]): string {
  return sumByCurrency(expenses)[0]?.amount ?? '0';
}

function sumByMonth(expenses: readonly Expense[], today: CalendarDate): MonthlyCost[] {
  const currentMonth = `${today.slice(0, 7)}-01`;
  const firstMonth = addCalendarMonths(currentMonth, 1 - CHART_MONTH_COUNT);
  const recentExpenses = expenses.filter(({ date }) => date !== null && date >= firstMonth);
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = addCalendarMonths(firstMonth, index);
    const prefix = month.slice(0, 7);
    return {
      month,
      amount: sumAmounts(recentExpenses.filter(({ date }) => date?.startsWith(prefix))),
    };
  });
}

function findFirstRecordDate(meter: Meter, { readings, logs }: CostRecords): CalendarDate | null {
  let firstDate: CalendarDate | null = null;
  for (const record of [...readings, ...logs]) {
    if (record[METER_FIELDS[meter].value] === null) continue;
    if (firstDate === null || record.date < firstDate) firstDate = record.date;
  }
  return firstDate;
}

/** Counts only the expenses since the meter's first record, because earlier use is unknown. */
function findRate(
  meter: Meter,
  expenses: readonly Expense[],
  records: CostRecords,
): CostRate | null {
  const { total, lowestTotal } = records.meters[meter];
  const firstDate = findFirstRecordDate(meter, records);
  if (total === null || lowestTotal === null || firstDate === null) return null;
  const use = toDisplayValue(meter, total - lowestTotal, records.bike);
  if (use < MINIMUM_USE[meter]) return null;
  const amount = expenses
    .filter(({ date }) => date !== null && date >= firstDate)
    .reduce((sum, expense) => sum + Number(expense.amount), 0);
  return { meter, amount: amount / use };
}

/** Returns one summary per currency, the most frequent currency first. */
export function summarizeCosts(records: CostRecords, today: CalendarDate): CostSummary[] {
  const allExpenses = listExpenses(records.logs, records.repairs);
  return sumByCurrency(allExpenses).map(({ currency, amount: lifetimeAmount }) => {
    const expenses = allExpenses.filter((expense) => expense.currency === currency);
    const months = sumByMonth(expenses, today);
    return {
      currency,
      lifetimeAmount,
      recentAmount: sumAmounts(months.map(({ amount }) => ({ amount, currency }))),
      months,
      rates: getTrackedMeters(records.bike)
        .map((meter) => findRate(meter, expenses, records))
        .filter((rate) => rate !== null),
    };
  });
}
