import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function JobDetailScreen(_props: RootScreenProps<'JobDetail'>): ReactElement {
  return <Screen header={<ScreenHeader title="JobDetail" />}>{null}</Screen>;
}
