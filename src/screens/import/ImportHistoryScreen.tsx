import { type ReactElement, useState } from 'react';

import { ChooseFileStep } from '@/components/import/ChooseFileStep';
import { ProgressStep } from '@/components/import/ProgressStep';
import { ResultStep } from '@/components/import/ResultStep';
import { ReviewSteps } from '@/components/import/ReviewSteps';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import type { ImportCorrections, SourceTable } from '@/domain/import/types';
import { useRecord } from '@/hooks/data/useRecord';
import { useConfirmDiscard } from '@/hooks/forms/useConfirmDiscard';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { type ImportOutcome, useImportWriter } from '@/hooks/import/useImportWriter';
import type { RootScreenProps } from '@/types/navigation';
import type { Bike } from '@/types/records';

export function ImportHistoryScreen({
  route,
  navigation,
}: RootScreenProps<'ImportHistory'>): ReactElement {
  const { bikeId } = route.params;
  const bike = useRecord('bikes', bikeId);
  if (!bike) return <MissingRecordScreen />;
  return (
    <ImportFlow
      bike={bike}
      onViewHistory={() => navigation.popTo('BikeDetail', { bikeId, tab: 'history' })}
    />
  );
}

interface ImportFlowProps {
  bike: Bike;
  onViewHistory(): void;
}

function ImportFlow({ bike, onViewHistory }: ImportFlowProps): ReactElement {
  const { progress, saveImport, undoImport } = useImportWriter(bike.id);
  const [table, setTable] = useState<SourceTable | null>(null);
  const [corrections, setCorrections] = useState<ImportCorrections>({});
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  const confirmDiscard = useConfirmDiscard();
  // The other corrections take one tap to repeat.
  const hasManualWork = Boolean(corrections.mapping ?? corrections.jobIdsByWork);
  useDiscardGuard(hasManualWork && !outcome && !progress);

  async function closeFile(): Promise<void> {
    if (hasManualWork && !(await confirmDiscard())) return;
    setTable(null);
    setCorrections({});
  }

  if (progress) return <ProgressStep {...progress} />;
  if (!table) return <ChooseFileStep bike={bike} onRead={setTable} onUndo={undoImport} />;
  if (outcome) {
    // The file stays open, so that an undone import can be corrected and made again.
    const returnToPreview = () => setOutcome(null);
    return (
      <ResultStep
        outcome={outcome}
        onViewHistory={onViewHistory}
        onResume={returnToPreview}
        onUndo={async () => {
          if (await undoImport(outcome.importId)) returnToPreview();
        }}
      />
    );
  }
  return (
    <ReviewSteps
      bike={bike}
      table={table}
      corrections={corrections}
      onCorrect={(changes) => setCorrections((previous) => ({ ...previous, ...changes }))}
      onClose={closeFile}
      onImport={async (plan) => setOutcome(await saveImport(plan))}
    />
  );
}
