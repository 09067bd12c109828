import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { SheetPanel } from '@/components/SheetPanel';
import { Text } from '@/components/Text';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useJobText } from '@/hooks/jobs/useJobText';
import type { MeterQuestion } from '@/hooks/odometer/useMeterReview';
import { spacing } from '@/theme/tokens';

import { LowerValuePrompt } from './LowerValuePrompt';
import { PromptMessage } from './PromptMessage';

/** Asks about an implausible meter value. Render it in a SheetModal or a sheet route. */
export function MeterPrompt({ question }: { question: MeterQuestion }): ReactElement {
  const { t } = useTranslation();
  const { review, issue, onAnswer, onCancel } = question;
  const { formatMeterValue } = useJobText(review.after.bike);
  useAndroidBack(onCancel);
  if (issue.kind === 'lower')
    return <LowerValuePrompt key={issue.id} {...question} issue={issue} />;

  const { meter, enteredValue, lastValue } = issue;
  const values = {
    entered: formatMeterValue(meter, enteredValue),
    last: formatMeterValue(meter, lastValue),
    increase: formatMeterValue(meter, enteredValue - lastValue),
  };
  const acceptIssue = () => onAnswer({ kind: 'accept', issueId: issue.id });

  if (issue.kind === 'jump') {
    return (
      <SheetPanel
        key={issue.id}
        icon="trending-up"
        iconTone="due_soon"
        title={t(`odometer.${meter}.jumpTitle`)}
        onClose={onCancel}
        footer={
          <>
            <Button label={t('odometer.jump.confirm')} onPress={acceptIssue} />
            <Button variant="secondary" label={t('odometer.jump.cancel')} onPress={onCancel} />
            {/* It lifts the confirmation above the Save button, out of reach of a double tap. */}
            <Text variant="detail" tone="neutral" isCentered style={styles.footnote}>
              {t('odometer.jump.footnote')}
            </Text>
          </>
        }
      >
        <PromptMessage text={t('odometer.jump.message', values)} />
      </SheetPanel>
    );
  }

  return (
    <SheetPanel
      key={issue.id}
      icon="two-wheeler"
      title={t('odometer.storage.title')}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={t('odometer.storage.confirm')}
            onPress={() => onAnswer({ kind: 'endStorage' })}
          />
          <Button variant="secondary" label={t('odometer.storage.decline')} onPress={acceptIssue} />
          <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <PromptMessage text={t('odometer.storage.message', values)} />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({ footnote: { paddingVertical: spacing.lg } });
