import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// NOT_IMPLEMENTED
export function SignInScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="SignIn" />}>{null}</Screen>;
}
