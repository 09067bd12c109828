import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

const LABEL_WIDTH = 104;

/** Window widths at the default text size. Below both, the label gets a line of its own. */
const MINIMUM_WIDTH_BESIDE_TITLE = 360;
const MINIMUM_WIDTH_BESIDE_STATUS = 300;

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
  const { width, fontScale } = useWindowDimensions();
  const { job } = due;
  const isChecked = nextDue !== null;

  function describeJob(): string {
    if (!job.active) return t('history.form.inactive');
    if ((nextDue ?? due).isCompleted) return t('history.form.completed');
    return nextDue ? formatNextDue(nextDue) : formatStatus(due);
  }

  function renderLabel(): ReactElement | null {
    if (isSuggested) return <Pill icon="lightbulb" label={t('history.form.sameVisit')} />;
    const isOverdue = job.active && due.status === 'overdue';
    return isOverdue ? <StatusPill status="overdue" /> : null;
  }

  // A label appears when another job is checked. Its space is reserved, so that no row moves.
  const canHaveLabel = !isChecked && (Boolean(job.groupTag) || due.status === 'overdue');
  const isBesideTitle = width / fontScale >= MINIMUM_WIDTH_BESIDE_TITLE;
  const isBesideStatus = !isBesideTitle && width / fontScale >= MINIMUM_WIDTH_BESIDE_STATUS;
  const label = canHaveLabel && renderLabel();
  const titleSlot = canHaveLabel && isBesideTitle && (
    <View style={[styles.besideTitle, { minWidth: LABEL_WIDTH * fontScale }]}>{label}</View>
  );

  return (
    <CheckRow title={job.name} isChecked={isChecked} onChange={onChange} trailing={titleSlot}>
      <Row>
        <Text
          variant="detail"
          tone="neutral"
          numberOfLines={canHaveLabel && isBesideStatus ? 1 : undefined}
          style={styles.text}
        >
          {describeJob()}
        </Text>
        {isBesideStatus && label && <View style={styles.besideStatus}>{label}</View>}
      </Row>
      {!isBesideTitle && !isBesideStatus && label && <Row>{label}</Row>}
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
  besideTitle: { alignItems: 'flex-end' },
  besideStatus: { marginTop: -2, marginBottom: -6 },
  note: { alignItems: 'flex-start', marginTop: spacing.xs },
});
