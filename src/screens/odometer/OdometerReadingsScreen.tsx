import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function OdometerReadingsScreen(_props: RootScreenProps<'OdometerReadings'>): ReactElement {
  return <Screen header={<ScreenHeader title="OdometerReadings" />}>{null}</Screen>;
}
