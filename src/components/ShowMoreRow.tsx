import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** The last row of a CardList, which reveals the hidden ones. */
export function ShowMoreRow({ title, onPress }: { title: string; onPress(): void }): ReactElement {
  return (
    <ListRow
      title={title}
      titleTone="primary"
      leading={<Icon name="expand-more" tone="primary" />}
      trailing={null}
      onPress={onPress}
    />
  );
}
