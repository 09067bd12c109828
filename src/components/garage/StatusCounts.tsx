import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_ICONS } from '@/components/jobs/StatusPill';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Stack';
import type { DueCounts } from '@/domain/due';
import { DUE_STATUSES, type DueStatus } from '@/domain/dueLimits';
import { useTextRoom } from '@/hooks/common/useTextRoom';

export function StatusCounts({ counts }: { counts: DueCounts }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useTextRoom();

  function getLabel(status: DueStatus): string {
    const isShortened = isNarrow && status === 'due_soon';
    return t(isShortened ? 'garage.dueSoonShort' : `garage.count.${status}`, {
      count: counts[status],
    });
  }

  return (
    <Row gap="xs" isWrapping>
      {DUE_STATUSES.map((status) => (
        <Pill
          key={status}
          icon={STATUS_ICONS[status]}
          tone={counts[status] > 0 ? status : 'neutral'}
          label={getLabel(status)}
        />
      ))}
    </Row>
  );
}
