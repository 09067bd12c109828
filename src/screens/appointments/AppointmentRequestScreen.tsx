import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function AppointmentRequestScreen(
  _props: RootScreenProps<'AppointmentRequest'>,
): ReactElement {
  return <Screen header={<ScreenHeader title="AppointmentRequest" />}>{null}</Screen>;
}
