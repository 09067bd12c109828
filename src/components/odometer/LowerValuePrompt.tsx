import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SheetPanel } from '@/components/SheetPanel';
import { useServices } from '@/context/ServicesContext';
import type { LowerIssue } from '@/domain/readings/meterIssues';
import { createReadingBeforeEntry } from '@/domain/readings/meterReview';
import { useJobText } from '@/hooks/jobs/useJobText';
import type { MeterQuestion } from '@/hooks/odometer/useMeterReview';

import { HigherEntriesPanel } from './HigherEntriesPanel';
import { PromptMessage } from './PromptMessage';
import { ReplacementPanel } from './ReplacementPanel';

export function LowerValuePrompt(question: MeterQuestion<LowerIssue>): ReactElement {
  const { review, issue, onAnswer, onCancel } = question;
  const { t } = useTranslation();
  const { createId } = useServices();
  const { formatMeterValue } = useJobText(review.after.bike);
  const [step, setStep] = useState<'question' | 'replacement' | 'correction'>('question');
  const [replacementId, setReplacementId] = useState(createId);
  const backButton = (
    <Button variant="text" label={t('common.back')} onPress={() => setStep('question')} />
  );

  if (step === 'correction') return <HigherEntriesPanel {...question} backButton={backButton} />;

  if (step === 'replacement') {
    return (
      <ReplacementPanel
        records={review.after}
        meter={issue.meter}
        reading={createReadingBeforeEntry(review, replacementId)}
        issue={issue}
        onSubmit={(reading) => {
          // A later record of the old meter can leave the issue open, which asks again.
          setStep('question');
          setReplacementId(createId());
          onAnswer({ kind: 'replace', reading });
        }}
        onClose={onCancel}
        secondaryButton={backButton}
      />
    );
  }

  const message = t('odometer.lower.message', {
    entered: formatMeterValue(issue.meter, issue.enteredValue),
    last: formatMeterValue(issue.meter, issue.lastValue),
  });
  return (
    <SheetPanel
      icon="speed"
      iconTone="due_soon"
      title={t(`odometer.${issue.meter}.replacedQuestion`)}
      onClose={onCancel}
      footer={
        <>
          <Button label={t('odometer.lower.replaced')} onPress={() => setStep('replacement')} />
          <Button
            variant="secondary"
            label={t('odometer.lower.wrong')}
            onPress={() => setStep('correction')}
          />
          {issue.couldBeEarlierToday && (
            <Button
              variant="secondary"
              label={t('odometer.lower.earlier')}
              onPress={() => onAnswer({ kind: 'accept', issueId: issue.id })}
            />
          )}
          <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <PromptMessage text={message} />
    </SheetPanel>
  );
}
