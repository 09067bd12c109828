import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function ScheduleScreen(_props: RootScreenProps<'Schedule'>): ReactElement {
  return <Screen header={<ScreenHeader title="Schedule" />}>{null}</Screen>;
}
