import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function EditBikeScreen(_props: RootScreenProps<'EditBike'>): ReactElement {
  return <Screen header={<ScreenHeader title="EditBike" />}>{null}</Screen>;
}
