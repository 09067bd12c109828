import { createContext, type ReactElement, type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  type TextInput,
  type View,
} from 'react-native';

/** Leaves room for the hint or the error under an input. */
const BOTTOM_MARGIN = 40;

/** A text field stores its input here while it has the focus. */
export const FocusedInputContext = createContext<RefObject<TextInput | null>>({ current: null });

/**
 * Keeps the focused field in view when the keyboard makes the viewport shorter. Android and
 * browsers do so themselves, but iOS leaves a multiline input under the keyboard.
 */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const focusedInputRef = useRef<TextInput>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = Math.min(top, top + height + BOTTOM_MARGIN - viewportHeight);
      if (minimumOffset > scrollOffsetRef.current)
        scrollRef.current?.scrollTo({ y: minimumOffset });
    });
  }

  const iosProps: ScrollViewProps = {
    innerViewRef: contentRef,
    onLayout: scrollToFocusedInput,
    onScroll({ nativeEvent }) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
  return (
    <FocusedInputContext value={focusedInputRef}>
      <ScrollView
        {...props}
        {...(Platform.OS === 'ios' && iosProps)}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
      />
    </FocusedInputContext>
  );
}
