import { type ReactElement, useMemo } from 'react';

import { CardSectionList, type CardSectionListProps } from '@/components/CardSectionList';
import type { CalendarDate } from '@/domain/dates';
import { groupByYear } from '@/domain/history/order';

interface YearListProps<Item> extends Omit<CardSectionListProps<Item>, 'sections'> {
  /** Sorted by date. */
  records: readonly Item[];
}

/** A CardSectionList with one card per year. */
export function YearList<Item extends { id: string; date: CalendarDate }>({
  records,
  ...listProps
}: YearListProps<Item>): ReactElement {
  const sections = useMemo(
    () => groupByYear(records).map(({ year, data }) => ({ key: year, title: year, data })),
    [records],
  );
  return <CardSectionList {...listProps} sections={sections} />;
}
