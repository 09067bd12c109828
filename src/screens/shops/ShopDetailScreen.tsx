import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function ShopDetailScreen(_props: RootScreenProps<'ShopDetail'>): ReactElement {
  return <Screen header={<ScreenHeader title="ShopDetail" />}>{null}</Screen>;
}
