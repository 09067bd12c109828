import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function TripPlannerScreen(_props: RootScreenProps<'TripPlanner'>): ReactElement {
  return <Screen header={<ScreenHeader title="TripPlanner" />}>{null}</Screen>;
}
