import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { LIMITS } from '@/domain/limits';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useImportText } from '@/hooks/import/useImportText';
import { useMeterDropText } from '@/hooks/import/useMeterDropText';
import { useRemainingRecordCount } from '@/hooks/import/useRemainingRecordCount';

import type { Review } from './types';

interface PlanWarningsProps {
  review: Review;
  onReview(): void;
}

/** Shows the first problem of each kind. */
export function PlanWarnings({ review, onReview }: PlanWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { describeInvalidRow, getCountValues } = useImportText();
  const describeDrop = useMeterDropText(review.target.bike);
  const remainingRecordCount = useRemainingRecordCount();
  const { entries, invalidRows, meterDrops } = review.plan;
  const [invalidRow] = invalidRows;
  const [drop] = meterDrops;
  const reviewAction = { label: t('importing.preview.review'), onPress: onReview };

  return (
    <>
      {entries.length > remainingRecordCount && (
        <Banner
          icon="block"
          tone="overdue"
          title={t('importing.preview.accountFull.title')}
          message={t('importing.preview.accountFull.message', {
            limit: formatNumber(LIMITS.accountRecordCount),
            room: formatNumber(remainingRecordCount),
          })}
        />
      )}
      {invalidRow && (
        <Banner
          icon="error-outline"
          tone="overdue"
          title={t('importing.invalidRows.title', getCountValues(invalidRows.length))}
          message={describeInvalidRow(invalidRow, review.table.headers)}
          action={invalidRows.length > 1 ? reviewAction : undefined}
        />
      )}
      {drop && (
        <Banner
          icon="trending-down"
          tone="due_soon"
          title={t(`importing.meterDrops.${drop.meter}`)}
          message={describeDrop(drop)}
          action={reviewAction}
        />
      )}
    </>
  );
}
