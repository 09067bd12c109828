import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/types/navigation';

// NOT_IMPLEMENTED
export function JobEditorScreen(_props: RootScreenProps<'JobEditor'>): ReactElement {
  return <Screen header={<ScreenHeader title="JobEditor" />}>{null}</Screen>;
}
