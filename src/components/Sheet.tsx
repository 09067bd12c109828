import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

type SheetModalProps = PropsWithChildren<Pick<SheetPanelProps, 'title' | 'onClose'>>;

/** The modal of a sheet with several steps, each of which renders its own SheetPanel. */
export function SheetModal({ title, onClose, children }: SheetModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/**
 * A modal sheet, open while it is rendered. iOS cannot present two sibling modals, so a second
 * sheet must be a child of the first, or the first must change its own content.
 */
export function Sheet(props: SheetPanelProps): ReactElement {
  return (
    <SheetModal title={props.title} onClose={props.onClose}>
      <SheetPanel {...props} />
    </SheetModal>
  );
}
