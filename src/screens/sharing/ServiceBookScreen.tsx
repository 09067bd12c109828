import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function ServiceBookScreen(_props: RootScreenProps<'ServiceBook'>): ReactElement {
  return <Screen header={<ScreenHeader title="ServiceBook" />}>{null}</Screen>;
}
