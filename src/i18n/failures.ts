import type { TFunction } from 'i18next';

import type { Schemas } from '@/types/records';

export type FailureCode = Schemas['ErrorCode'] | 'offline';

/** A newer server may send a code that this version does not know. */
export function getFailureText(t: TFunction, code: FailureCode): string {
  return t([`failures.${code}`, 'failures.internal_error']);
}
