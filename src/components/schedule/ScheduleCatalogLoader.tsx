import type { ReactElement } from 'react';

// NOT_IMPLEMENTED
export function ScheduleCatalogLoader(): ReactElement | null {
  return null;
}
