import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SheetPanel } from '@/components/SheetPanel';
import { Row } from '@/components/Stack';
import { getLogTitle, indexJobNames } from '@/domain/history/logText';
import { METER_FIELDS } from '@/domain/odometer';
import type { HigherEntry, LowerIssue } from '@/domain/readings/meterIssues';
import type { MeterEntry } from '@/domain/readings/meterRecords';
import { useConfirmDeletion } from '@/hooks/common/useConfirmDeletion';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useJobText } from '@/hooks/jobs/useJobText';
import type { MeterQuestion } from '@/hooks/odometer/useMeterReview';

import { CorrectionPanel } from './CorrectionPanel';
import { PromptMessage } from './PromptMessage';

const PAGE_SIZE = 20;

/** Lists the readings and logs above the entered value, to correct or delete each. */
export function HigherEntriesPanel({
  review,
  issue,
  onAnswer,
  onCancel,
  backButton,
}: MeterQuestion<LowerIssue> & { backButton: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { bike, jobs } = review.after;
  const { meter, higherEntries } = issue;
  const { formatDate } = useFormatters();
  const { formatMeterValue } = useJobText(bike);
  const confirmDeletion = useConfirmDeletion();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [editedEntry, setEditedEntry] = useState<HigherEntry | null>(null);
  const jobNames = indexJobNames(jobs);

  const formatValue = ({ record }: MeterEntry) =>
    formatMeterValue(meter, record[METER_FIELDS[meter].value] ?? 0);

  function describeEntry({ entity, record }: MeterEntry): string {
    const name =
      entity === 'serviceLogs'
        ? getLogTitle(record, jobNames) || t('history.untitled')
        : t('odometer.readings.reading');
    return `${name} · ${formatDate(record.date)}`;
  }

  async function deleteAfterConfirmation({ entity, record }: MeterEntry): Promise<void> {
    const isLog = entity === 'serviceLogs';
    const isConfirmed = await confirmDeletion({
      title: t(isLog ? 'history.form.deleteTitle' : 'odometer.readings.deleteTitle'),
      message: t(
        isLog ? 'odometer.correction.deleteServiceMessage' : 'odometer.readings.deleteMessage',
      ),
    });
    if (isConfirmed) onAnswer({ kind: 'delete', entryId: record.id });
  }

  if (editedEntry) {
    return (
      <CorrectionPanel
        {...editedEntry}
        bike={bike}
        meter={meter}
        description={`${formatValue(editedEntry.entry)} · ${describeEntry(editedEntry.entry)}`}
        onSubmit={(entry) => {
          setEditedEntry(null);
          onAnswer({ kind: 'correct', entry });
        }}
        onBack={() => setEditedEntry(null)}
        onClose={onCancel}
      />
    );
  }

  const message = t('odometer.correction.message', {
    count: higherEntries.length,
    entered: formatMeterValue(meter, issue.enteredValue),
  });
  return (
    <SheetPanel
      icon="edit"
      title={t('odometer.correction.title')}
      onClose={onCancel}
      footer={backButton}
    >
      <PromptMessage text={message} />
      <View>
        {higherEntries.slice(0, visibleCount).map((higherEntry) => {
          const { entry } = higherEntry;
          const value = formatValue(entry);
          return (
            <Fragment key={entry.record.id}>
              <Divider />
              <ListRow
                title={value}
                subtitle={describeEntry(entry)}
                control={
                  <Row gap="xs">
                    <Button
                      isCompact
                      variant="secondary"
                      label={t('odometer.correction.correct')}
                      accessibilityLabel={t('odometer.correction.correctValue', { value })}
                      onPress={() => setEditedEntry(higherEntry)}
                    />
                    <IconButton
                      icon="delete-outline"
                      tone="overdue"
                      label={t('odometer.correction.deleteValue', { value })}
                      onPress={() => void deleteAfterConfirmation(entry)}
                    />
                  </Row>
                }
              />
            </Fragment>
          );
        })}
        <Divider />
      </View>
      {higherEntries.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('odometer.correction.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </SheetPanel>
  );
}
