import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

/** Text that screen readers list as a heading. A screen has one heading of level 1. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }): ReactElement {
  return <Text role="heading" aria-level={level} {...props} />;
}
