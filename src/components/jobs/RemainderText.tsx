import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { findCountdownLimit, type JobDue } from '@/domain/due';
import type { JobText } from '@/i18n/jobText';

/** "in 420 mi / 45 days", with the nearer limit first and in the color of the status. */
export function RemainderText({ due, jobText }: { due: JobDue; jobText: JobText }): ReactElement {
  const remainder = jobText.formatRemainder(due);
  if (findCountdownLimit(due) === null) {
    return (
      <Text variant="detailStrong" tone={due.status === 'ok' ? 'neutral' : due.status}>
        {remainder}
      </Text>
    );
  }
  // `Trans` would parse markup for every row of the Due list.
  const [nearerAmount = ''] = jobText.listAmounts(due);
  const amountIndex = remainder.indexOf(nearerAmount);
  return (
    <Text variant="detail" tone="neutral">
      {remainder.slice(0, amountIndex)}
      <Text variant="detailStrong" tone={due.status}>
        {nearerAmount}
      </Text>
      {remainder.slice(amountIndex + nearerAmount.length)}
    </Text>
  );
}
