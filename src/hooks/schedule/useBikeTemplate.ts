import type { ScheduleTemplate } from '@/domain/schedule/types';
import type { Bike } from '@/types/records';

import { useScheduleCatalog } from './useScheduleCatalog';

/** Null is the general checklist. Undefined is a template that the device's catalog lacks. */
export function useBikeTemplate({ templateId }: Bike): ScheduleTemplate | null | undefined {
  const { templates } = useScheduleCatalog();
  return templateId === null ? null : templates.find(({ id }) => id === templateId);
}
