import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function LogServiceScreen(_props: RootScreenProps<'LogService'>): ReactElement {
  return <Screen header={<ScreenHeader title="LogService" />}>{null}</Screen>;
}
