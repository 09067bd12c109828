import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function PublicHistoryScreen(_props: RootScreenProps<'PublicHistory'>): ReactElement {
  return <Screen header={<ScreenHeader title="PublicHistory" />}>{null}</Screen>;
}
