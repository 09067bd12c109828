import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function AddBikeScreen(_props: RootScreenProps<'AddBike'>): ReactElement {
  return <Screen header={<ScreenHeader title="AddBike" />}>{null}</Screen>;
}
