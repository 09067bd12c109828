import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function RepairEditorScreen(_props: RootScreenProps<'RepairEditor'>): ReactElement {
  return <Screen header={<ScreenHeader title="RepairEditor" />}>{null}</Screen>;
}
