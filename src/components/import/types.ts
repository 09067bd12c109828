import type { ImportPlan } from '@/domain/import/planImport';
import type { ImportCorrections, ImportTarget, SourceTable } from '@/domain/import/types';

/** The file under review, as the parts of the preview receive it. */
export interface Review {
  table: SourceTable;
  target: ImportTarget;
  plan: ImportPlan;
  corrections: ImportCorrections;
  /** Adds `changes` to the corrections. */
  onCorrect(changes: ImportCorrections): void;
}
