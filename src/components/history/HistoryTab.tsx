import type { ReactElement } from 'react';

import type { Bike } from '@/types/records';

// NOT_IMPLEMENTED
export function HistoryTab(_props: { bike: Bike }): ReactElement | null {
  return null;
}
