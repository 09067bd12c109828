import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import type { DueStatus } from '@/domain/dueLimits';

export const STATUS_ICONS: Record<DueStatus, IconName> = {
  overdue: 'error',
  due_soon: 'schedule',
  ok: 'check-circle',
};

export function StatusPill({ status }: { status: DueStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={status} icon={STATUS_ICONS[status]} label={t(`jobs.status.${status}`)} />;
}
