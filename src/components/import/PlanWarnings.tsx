import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { LIMITS } from '@/domain/limits';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useImportText } from '@/hooks/import/useImportText';
import { useMeterDropText } from '@/hooks/import/useMeterDropText';
import { useRecordRoom } from '@/hooks/import/useRecordRoom';

import type { Review } from './types';

interface PlanWarningsProps {
  review: Review;
  onShowAll(): void;
}

/** Shows the first problem of each kind. */
export function PlanWarnings({ review, onShowAll }: PlanWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { describeInvalidRow, getCountValues } = useImportText();
  const describeDrop = useMeterDropText(review.target.bike);
  const recordRoom = useRecordRoom();
  const { entries, invalidRows, meterDrops } = review.plan;
  const [invalidRow] = invalidRows;
  const [drop] = meterDrops;
  const showAllAction = { label: t('importing.preview.showAll'), onPress: onShowAll };

  return (
    <>
      {entries.length > recordRoom && (
        <Banner
          icon="block"
          tone="overdue"
          title={t('importing.preview.accountFull.title')}
          message={t('importing.preview.accountFull.message', {
            limit: formatNumber(LIMITS.accountRecordCount),
            room: formatNumber(recordRoom),
          })}
        />
      )}
      {invalidRow && (
        <Banner
          icon="error-outline"
          tone="overdue"
          title={t('importing.invalidRows.title', getCountValues(invalidRows.length))}
          message={`${describeInvalidRow(invalidRow, review.table.headers)}\n${t('importing.invalidRows.hint')}`}
          action={invalidRows.length > 1 ? showAllAction : undefined}
        />
      )}
      {drop && (
        <Banner
          icon="trending-down"
          tone="due_soon"
          title={t(`importing.meterDrops.${drop.meter}`)}
          message={`${describeDrop(drop)}\n${t('importing.meterDrops.hint')}`}
          action={meterDrops.length > 1 ? showAllAction : undefined}
        />
      )}
    </>
  );
}
