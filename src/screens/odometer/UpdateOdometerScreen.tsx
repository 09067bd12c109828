import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function UpdateOdometerScreen(_props: RootScreenProps<'UpdateOdometer'>): ReactElement {
  return <Screen header={<ScreenHeader title="UpdateOdometer" />}>{null}</Screen>;
}
