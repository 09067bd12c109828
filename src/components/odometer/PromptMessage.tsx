import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';

import { Text } from '@/components/Text';

/** Shows a translated `text` whose values are marked with `<b>`. It must hold no user text. */
export function PromptMessage({ text }: { text: string }): ReactElement {
  // A no-break space keeps a value and its unit on one line.
  const markup = text.replace(/(\d) (?=(mi|km|h)\b)/g, '$1\u00a0');
  return (
    <Text tone="neutral">
      <Trans defaults={markup} components={{ b: <Text variant="bodyStrong" /> }} />
    </Text>
  );
}
