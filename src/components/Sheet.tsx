import type { ReactElement } from 'react';
import { Modal, Platform } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A modal sheet, open while it is rendered. iOS cannot present two sibling modals, so a second
 * sheet must be a child of the first, or the first must change its own content.
 */
export function Sheet(props: SheetPanelProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}
