import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function ResetScheduleScreen(_props: RootScreenProps<'ResetSchedule'>): ReactElement {
  return <Screen header={<ScreenHeader title="ResetSchedule" />}>{null}</Screen>;
}
