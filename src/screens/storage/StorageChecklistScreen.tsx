import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function StorageChecklistScreen(_props: RootScreenProps<'StorageChecklist'>): ReactElement {
  return <Screen header={<ScreenHeader title="StorageChecklist" />}>{null}</Screen>;
}
