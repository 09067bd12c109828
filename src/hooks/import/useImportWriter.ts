import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { generateImportChanges, listPastImports } from '@/domain/import/importChanges';
import type { ImportPlan } from '@/domain/import/planImport';
import { useConfirm } from '@/hooks/common/useConfirm';
import { useToast } from '@/hooks/common/useToast';
import { useSaveChanges } from '@/hooks/data/useSaveChanges';
import { useBikeHistory } from '@/hooks/export/useBikeHistory';
import { useUnloadWarning } from '@/hooks/forms/useUnloadWarning';
import type { Change } from '@/types/records';

import { useImportText } from './useImportText';
import { yieldToInterface } from './yieldToInterface';

const CHANGES_PER_SAVE = 250;

export interface WriteProgress {
  action: 'saving' | 'undoing';
  doneCount: number;
  totalCount: number;
}

export interface ImportOutcome {
  importId: string;
  savedCount: number;
  plannedCount: number;
  invalidRowCount: number;
}

export interface ImportWriter {
  progress: WriteProgress | null;
  /** Resolves to null when nothing was saved. */
  saveImport(plan: ImportPlan): Promise<ImportOutcome | null>;
  /** Asks first. Resolves to true once every record of the import is removed. */
  undoImport(importId: string): Promise<boolean>;
}

function* splitIntoChunks(changes: Iterable<Change>): Generator<Change[]> {
  let chunk: Change[] = [];
  for (const change of changes) {
    if (chunk.push(change) < CHANGES_PER_SAVE) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length > 0) yield chunk;
}

/** Writes in chunks, to keep the screen responsive. A second run completes an interrupted one. */
export function useImportWriter(bikeId: string): ImportWriter {
  const { t } = useTranslation();
  const { createId } = useServices();
  const saveChanges = useSaveChanges();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const { formatRecordCount } = useImportText();
  const history = useBikeHistory(bikeId);
  const [progress, setProgress] = useState<WriteProgress | null>(null);
  // A ref, because a second tap can arrive before the next render.
  const isWritingRef = useRef(false);
  useUnloadWarning(progress !== null);

  /** Resolves to the number of changes that were stored. */
  async function writeChanges(
    action: WriteProgress['action'],
    changes: Iterable<Change>,
    totalCount: number,
  ): Promise<number> {
    if (isWritingRef.current) return 0;
    isWritingRef.current = true;
    let doneCount = 0;
    for (const chunk of splitIntoChunks(changes)) {
      setProgress({ action, doneCount, totalCount });
      await yieldToInterface();
      if (!(await saveChanges(chunk))) break;
      doneCount += chunk.length;
    }
    isWritingRef.current = false;
    setProgress(null);
    return doneCount;
  }

  async function saveImport(plan: ImportPlan): Promise<ImportOutcome | null> {
    const importId = createId();
    const plannedCount = plan.entries.length;
    const changes = generateImportChanges(plan, { bikeId, importId, createId });
    const savedCount = await writeChanges('saving', changes, plannedCount);
    if (savedCount === 0) return null;
    return { importId, savedCount, plannedCount, invalidRowCount: plan.invalidRows.length };
  }

  async function undoImport(importId: string): Promise<boolean> {
    const { removals = [] } =
      listPastImports(history).find((pastImport) => pastImport.importId === importId) ?? {};
    const isConfirmed = await confirm({
      title: t('importing.undo.title'),
      message: t('importing.undo.message', { records: formatRecordCount(removals.length) }),
      confirmLabel: t('importing.undo.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const isUndone = (await writeChanges('undoing', removals, removals.length)) === removals.length;
    if (isUndone) showSuccess(t('importing.undo.done'));
    return isUndone;
  }

  return { progress, saveImport, undoImport };
}
