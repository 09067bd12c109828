import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function AppointmentDetailScreen(
  _props: RootScreenProps<'AppointmentDetail'>,
): ReactElement {
  return <Screen header={<ScreenHeader title="AppointmentDetail" />}>{null}</Screen>;
}
