import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function SyncStatusScreen(_props: RootScreenProps<'SyncStatus'>): ReactElement {
  return <Screen header={<ScreenHeader title="SyncStatus" />}>{null}</Screen>;
}
