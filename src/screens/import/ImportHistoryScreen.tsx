import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function ImportHistoryScreen(_props: RootScreenProps<'ImportHistory'>): ReactElement {
  return <Screen header={<ScreenHeader title="ImportHistory" />}>{null}</Screen>;
}
