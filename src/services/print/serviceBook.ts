import { t } from 'i18next';
import Mustache from 'mustache';

import type { CalendarDate } from '@/domain/dates';
import { groupByYear } from '@/domain/history/order';
import { type PublicHistory, sumPublicCosts } from '@/domain/sharing/publicHistory';
import type { Formatters } from '@/i18n/formatters';
import { createHistoryText } from '@/i18n/historyText';

import { SERVICE_BOOK_TEMPLATE } from './serviceBookTemplate';
import type { PrintDocument } from './types';

export function buildServiceBook(
  history: PublicHistory,
  formatters: Formatters,
  today: CalendarDate,
): PrintDocument {
  const text = createHistoryText(history, formatters);
  const columns = t('sharing.book.columns', { returnObjects: true });
  const hasCosts = sumPublicCosts(history).length > 0;
  const serviceTables = groupByYear(history.services).map(({ year, data }) => ({
    caption: t('sharing.history.servicesInYear', { year }),
    secondColumn: columns.reading,
    entries: data.map(text.describeService),
  }));
  const repairTable = {
    caption: t('sharing.history.repairs'),
    secondColumn: columns.kind,
    entries: history.repairs.map(text.describeRepair),
  };
  return {
    title: text.documentTitle,
    body: Mustache.render(SERVICE_BOOK_TEMPLATE, {
      heading: t('sharing.history.title'),
      source: t('sharing.history.source'),
      printedOn: t('sharing.book.printedOn', { date: formatters.formatDate(today) }),
      emptyText: t('sharing.history.noServices.title'),
      bikeName: text.bikeName,
      facts: text.facts,
      replacements: text.replacements,
      tables: [...serviceTables, repairTable].filter(({ entries }) => entries.length > 0),
      columns,
      columnCount: hasCosts ? 4 : 3,
      hasCosts,
    }),
  };
}
