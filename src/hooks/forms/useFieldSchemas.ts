import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useFormatters';
import { useToday } from '@/hooks/common/useToday';

import { createFieldSchemas, type FieldSchemas } from './fieldSchemas';

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  return useMemo(() => createFieldSchemas(t, formatters, today), [t, formatters, today]);
}
