import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';

import { Text } from '@/components/Text';

/** Shows a translated `text` whose values are marked with `<b>`. It must hold no user text. */
export function PromptMessage({ text }: { text: string }): ReactElement {
  return (
    <Text tone="neutral">
      <Trans defaults={text} components={{ b: <Text variant="bodyStrong" /> }} />
    </Text>
  );
}
