import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { Modal, Platform } from 'react-native';

import { SheetCloseContext } from '@/context/SheetCloseContext';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

type SheetModalProps = PropsWithChildren<Pick<SheetPanelProps, 'title'>>;

/**
 * The modal of a sheet with several steps, each of which renders its own SheetPanel. Android's back
 * button and the Escape key call the `onClose` of the current step.
 */
export function SheetModal({ title, children }: SheetModalProps): ReactElement {
  const closeRef = useRef<() => void>(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={() => closeRef.current?.()}
    >
      <SheetCloseContext value={closeRef}>{children}</SheetCloseContext>
    </Modal>
  );
}

/**
 * A modal sheet, open while it is rendered. iOS cannot present two sibling modals, so a second
 * sheet must be a child of the first, or the first must change its own content.
 */
export function Sheet(props: SheetPanelProps): ReactElement {
  return (
    <SheetModal title={props.title}>
      <SheetPanel {...props} />
    </SheetModal>
  );
}
