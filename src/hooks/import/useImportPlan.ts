import { useEffect, useMemo, useState } from 'react';

import { type ImportPlan, planImport } from '@/domain/import/planImport';
import type { ImportCorrections, ImportTarget, SourceTable } from '@/domain/import/types';

import { yieldToInterface } from './yieldToInterface';

export interface PlanState {
  /** The latest finished plan. It stays on screen while the next one is computed. */
  plan: ImportPlan | null;
  /** False while `plan` belongs to earlier corrections or records. */
  isCurrent: boolean;
  /** The progress of the first plan. */
  fraction: number;
}

export function useImportPlan(
  table: SourceTable,
  corrections: ImportCorrections,
  target: ImportTarget,
): PlanState {
  const input = useMemo(() => ({ table, corrections, target }), [table, corrections, target]);
  const [result, setResult] = useState<{ input: typeof input; plan: ImportPlan } | null>(null);
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    let isCanceled = false;
    async function reportProgress(nextFraction: number): Promise<void> {
      await yieldToInterface();
      if (isCanceled) throw new Error('The plan was superseded by a newer input.');
      // It never falls, so later plans cause no renders.
      setFraction((previousFraction) => Math.max(previousFraction, nextFraction));
    }
    planImport(input.table, input.corrections, input.target, reportProgress).then(
      (plan) => setResult({ input, plan }),
      (error: unknown) => {
        if (isCanceled) return;
        // Throwing in an updater hands the error to the error boundary.
        setResult(() => {
          throw error;
        });
      },
    );
    return () => {
      isCanceled = true;
    };
  }, [input]);

  return { plan: result?.plan ?? null, isCurrent: result?.input === input, fraction };
}
