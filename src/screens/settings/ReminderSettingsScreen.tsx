import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function ReminderSettingsScreen(_props: RootScreenProps<'ReminderSettings'>): ReactElement {
  return <Screen header={<ScreenHeader title="ReminderSettings" />}>{null}</Screen>;
}
