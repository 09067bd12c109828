import type { ReactNode } from 'react';

export interface PagerProps {
  pageCount: number;
  selectedIndex: number;
  onSelect(index: number): void;
  /** Called only for pages that the rider has reached, so that the others cost nothing. */
  renderPage(index: number): ReactNode;
}
