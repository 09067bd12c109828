import { useState } from 'react';

import { readTable } from '@/domain/import/readTable';
import type { FileProblem, SourceTable } from '@/domain/import/types';
import { LIMITS } from '@/domain/limits';
import { pickFile } from '@/services/files/pickFile';

import { yieldToInterface } from './yieldToInterface';

export type PickProblem = FileProblem | 'unreadable';

export interface ImportFile {
  chooseFile(): Promise<void>;
  isReading: boolean;
  /** Why the last chosen file was refused. */
  problem: PickProblem | null;
}

export function useImportFile(onRead: (table: SourceTable) => void): ImportFile {
  const [isReading, setIsReading] = useState(false);
  const [problem, setProblem] = useState<PickProblem | null>(null);

  async function chooseFile(): Promise<void> {
    const file = await pickFile(LIMITS.importByteCount).catch(
      () => ({ status: 'unreadable' }) as const,
    );
    if (file.status === 'canceled') return;
    if (file.status !== 'picked') return setProblem(file.status);
    setProblem(null);
    setIsReading(true);
    await yieldToInterface();
    const table = readTable(file.bytes);
    setIsReading(false);
    if (typeof table === 'string') setProblem(table);
    else onRead(table);
  }

  return { chooseFile, isReading, problem };
}
