import { useStore } from 'zustand';

import { type CatalogState, scheduleCatalog } from '@/services/schedules/scheduleCatalog';

export function useScheduleCatalog(): CatalogState {
  return useStore(scheduleCatalog.state);
}
