import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getBikeName } from '@/domain/bikes';
import type { ImportPlan } from '@/domain/import/planImport';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useImportPlan } from '@/hooks/import/useImportPlan';
import { useImportTarget } from '@/hooks/import/useImportTarget';
import { useImportText } from '@/hooks/import/useImportText';
import { useRemainingRecordCount } from '@/hooks/import/useRemainingRecordCount';
import type { Bike } from '@/types/records';

import { JobMatchList } from './JobMatchList';
import { PreviewList } from './PreviewList';
import { ProgressStep } from './ProgressStep';
import type { Review } from './types';

interface ReviewStepsProps extends Pick<Review, 'table' | 'corrections' | 'onCorrect'> {
  bike: Bike;
  onClose(): void;
  onImport(plan: ImportPlan): void;
}

/** The preview of a file, followed by its job matches where there are any to confirm. */
export function ReviewSteps({ bike, onClose, onImport, ...props }: ReviewStepsProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecordCount } = useImportText();
  const target = useImportTarget(bike);
  const remainingRecordCount = useRemainingRecordCount();
  const { plan, isCurrent, fraction } = useImportPlan(props.table, props.corrections, target);
  const [isJobStep, setIsJobStep] = useState(false);
  const goBack = isJobStep ? () => setIsJobStep(false) : onClose;
  useAndroidBack(goBack);

  if (!plan) {
    const totalCount = props.table.rows.length;
    return (
      <ProgressStep action="reading" doneCount={fraction * totalCount} totalCount={totalCount} />
    );
  }

  const review = { ...props, target, plan };
  const entryCount = plan.entries.length;
  const hasJobStepAhead = !isJobStep && plan.work.length > 0 && target.jobs.length > 0;
  const title = t(isJobStep ? 'importing.jobs.title' : 'importing.preview.title');
  const footer =
    entryCount === 0 ? (
      <Button variant="secondary" label={t('importing.start.chooseAnother')} onPress={onClose} />
    ) : (
      <Button
        label={
          hasJobStepAhead
            ? t('importing.preview.next')
            : t('importing.preview.import', { records: formatRecordCount(entryCount) })
        }
        isLoading={!isCurrent}
        isDisabled={entryCount > remainingRecordCount}
        onPress={() => (hasJobStepAhead ? setIsJobStep(true) : onImport(plan))}
      />
    );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={title} subtitle={getBikeName(bike)} onExit={goBack} />}
      footer={footer}
    >
      {isJobStep ? <JobMatchList review={review} /> : <PreviewList review={review} />}
    </Screen>
  );
}
