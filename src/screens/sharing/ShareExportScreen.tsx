import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function ShareExportScreen(_props: RootScreenProps<'ShareExport'>): ReactElement {
  return <Screen header={<ScreenHeader title="ShareExport" />}>{null}</Screen>;
}
