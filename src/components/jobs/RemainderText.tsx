import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { findCountdownLimit, type JobDue } from '@/domain/due';
import type { JobText } from '@/i18n/jobText';

/** "in 420 mi / 45 days", with the nearer limit first and in the color of the status. */
export function RemainderText({ due, jobText }: { due: JobDue; jobText: JobText }): ReactElement {
  const { t } = useTranslation();
  if (findCountdownLimit(due) === null) {
    return (
      <Text variant="detailStrong" tone={due.status === 'ok' ? 'neutral' : due.status}>
        {jobText.formatRemainder(due)}
      </Text>
    );
  }
  const [nearer = '', ...otherAmounts] = jobText.listAmounts(due);
  const others = otherAmounts.map((amount) => t('jobs.amountSeparator') + amount).join('');
  return (
    <Text variant="detail" tone="neutral">
      <Trans
        i18nKey="jobs.remainingEmphasized"
        values={{ nearer, others }}
        components={{ nearer: <Text variant="detailStrong" tone={due.status} /> }}
      />
    </Text>
  );
}
