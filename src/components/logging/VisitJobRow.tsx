import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckRow } from '@/components/CheckRow';
import { Icon } from '@/components/Icon';
import { StatusPill } from '@/components/jobs/StatusPill';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { VisitJob } from '@/domain/logging/visitJobs';
import { useJobText } from '@/hooks/jobs/useJobText';
import { spacing } from '@/theme/tokens';
import type { Bike } from '@/types/records';

interface VisitJobRowProps extends VisitJob {
  bike: Bike;
  onChange(isChecked: boolean): void;
}

export function VisitJobRow({
  bike,
  due,
  nextDue,
  isSuggested,
  onChange,
}: VisitJobRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatStatus, formatNextDue } = useJobText(bike);
  const { job } = due;
  const isChecked = nextDue !== null;

  function describeJob(): string {
    if (!job.active) return t('history.form.inactive');
    if ((nextDue ?? due).isCompleted) return t('history.form.completed');
    return nextDue ? formatNextDue(nextDue) : formatStatus(due);
  }

  function renderLabel(): ReactElement | null {
    if (isSuggested) return <Pill icon="lightbulb" label={t('history.form.sameVisit')} />;
    const isOverdue = !isChecked && job.active && due.status === 'overdue';
    return isOverdue ? <StatusPill status="overdue" /> : null;
  }

  return (
    <CheckRow title={job.name} isChecked={isChecked} onChange={onChange}>
      {/* A label takes no room from the title and adds no height, so it cannot move other rows. */}
      <Row>
        <Text
          variant="detail"
          tone="neutral"
          numberOfLines={isChecked ? undefined : 1}
          style={styles.text}
        >
          {describeJob()}
        </Text>
        <View style={styles.label}>{renderLabel()}</View>
      </Row>
      {isChecked && job.note !== '' && (
        <Row gap="xs" style={styles.note}>
          <Icon name="sticky-note-2" size={18} tone="primary" />
          <Text variant="detail" tone="primary" style={styles.text}>
            {job.note}
          </Text>
        </Row>
      )}
    </CheckRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  label: { marginTop: -2, marginBottom: -6 },
  note: { alignItems: 'flex-start', marginTop: spacing.xs },
});
