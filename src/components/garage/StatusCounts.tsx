import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_ICONS } from '@/components/jobs/StatusPill';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Stack';
import type { DueCounts } from '@/domain/due';
import { DUE_STATUSES } from '@/domain/dueLimits';

export function StatusCounts({ counts }: { counts: DueCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" isWrapping>
      {DUE_STATUSES.map((status) => (
        <Pill
          key={status}
          icon={STATUS_ICONS[status]}
          tone={counts[status] > 0 ? status : 'neutral'}
          label={t(`garage.count.${status}`, { count: counts[status] })}
        />
      ))}
    </Row>
  );
}
