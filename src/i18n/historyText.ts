import { t } from 'i18next';

import { getBikeModelName } from '@/domain/bikes';
import type { Meter } from '@/domain/odometer';
import {
  type PublicHistory,
  type PublicRepair,
  type PublicService,
  sumPublicCosts,
} from '@/domain/sharing/publicHistory';

import type { Formatters } from './formatters';

export interface HistoryFact {
  label: string;
  value: string;
}

/** One service or repair. A value that it lacks is empty. */
export interface HistoryEntryText {
  date: string;
  title: string;
  /** What the dash showed, per meter. */
  readings: string[];
  /** The total distance, where a replacement makes it differ from the odometer. */
  total: string;
  kind: string;
  shopName: string;
  notes: string;
  cost: string;
}

export interface HistoryText {
  bikeName: string;
  documentTitle: string;
  /** The most important first. */
  facts: HistoryFact[];
  replacements: { title: string; message: string }[];
  describeService(service: PublicService): HistoryEntryText;
  describeRepair(repair: PublicRepair): HistoryEntryText;
}

/** Words a history for the screen and for print. Entries are formatted on demand. */
export function createHistoryText(history: PublicHistory, formatters: Formatters): HistoryText {
  const { bike, services } = history;
  const { formatDate, formatMoney, formatNumber } = formatters;
  const bikeName = getBikeModelName(bike);

  function formatValue(meter: Meter, value: number | null): string {
    if (value === null) return '';
    return meter === 'hours'
      ? formatters.formatHours(value)
      : formatters.formatDistanceInUnit(value, bike.unit);
  }

  function formatTotal(meter: Meter, total: number | null, dashValue: number | null): string {
    return total === dashValue ? '' : formatValue(meter, total);
  }

  const factValues = [
    ['odometer', formatValue('distance', bike.odometer)],
    ['totalDistance', formatTotal('distance', bike.totalDistance, bike.odometer)],
    ['engineHours', formatValue('hours', bike.engineHours)],
    ['totalEngineHours', formatTotal('hours', bike.totalEngineHours, bike.engineHours)],
    ['serviceCount', formatNumber(services.length)],
    ['lastService', services[0] ? formatDate(services[0].date, 'monthYear') : ''],
    ['totalCost', sumPublicCosts(history).map(formatMoney).join(' + ')],
  ] as const;

  return {
    bikeName,
    documentTitle: t('sharing.history.documentTitle', { bikeName }),
    facts: factValues
      .filter(([, value]) => value !== '')
      .map(([name, value]) => ({ label: t(`sharing.history.facts.${name}`), value })),
    replacements: history.meterReplacements.map(({ meter, date, finalValue, initialValue }) => ({
      title: t(`sharing.history.replacement.${meter}`, { date: formatDate(date) }),
      message: t('sharing.history.replacement.message', {
        finalValue: formatValue(meter, finalValue),
        initialValue: formatValue(meter, initialValue),
      }),
    })),
    describeService(service) {
      const total = formatTotal('distance', service.totalDistance, service.odometer);
      return {
        date: formatDate(service.date),
        title:
          [...service.jobNames, service.title].filter(Boolean).join(', ') || t('history.untitled'),
        readings: [
          formatValue('distance', service.odometer),
          formatValue('hours', service.engineHours),
        ].filter(Boolean),
        total: total && t('sharing.history.total', { value: total }),
        kind: '',
        shopName: service.shopName,
        notes: service.notes,
        cost: service.cost ? formatMoney(service.cost) : '',
      };
    },
    describeRepair: (repair) => ({
      date: repair.completedDate ? formatDate(repair.completedDate) : t('sharing.history.noDate'),
      title: repair.title,
      readings: [],
      total: '',
      kind: t(`repairs.kind.${repair.kind}`),
      shopName: '',
      notes: '',
      cost: repair.cost ? formatMoney(repair.cost) : '',
    }),
  };
}
