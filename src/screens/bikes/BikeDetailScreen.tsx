import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function BikeDetailScreen(_props: RootScreenProps<'BikeDetail'>): ReactElement {
  return <Screen header={<ScreenHeader title="BikeDetail" />}>{null}</Screen>;
}
