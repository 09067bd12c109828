import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// NOT_IMPLEMENTED
export function ShopsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Shops" />}>{null}</Screen>;
}
