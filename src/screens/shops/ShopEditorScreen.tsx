import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function ShopEditorScreen(_props: RootScreenProps<'ShopEditor'>): ReactElement {
  return <Screen header={<ScreenHeader title="ShopEditor" />}>{null}</Screen>;
}
