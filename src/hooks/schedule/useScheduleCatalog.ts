import { useStore } from 'zustand';

import { type CatalogState, scheduleCatalog } from '@/services/schedule/scheduleCatalog';

export function useScheduleCatalog(): CatalogState {
  return useStore(scheduleCatalog.state);
}
