import { useCallback, useEffect, useRef, type ComponentRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';
import { spacing } from '@presentation/theme';

/** Leaves room for the label above an input, and for the hint or error under it. */
const INPUT_MARGIN = spacing.xxxl;

interface FocusedInputScrollProps extends Pick<
  ScrollViewProps,
  'onLayout' | 'onScroll' | 'scrollEventThrottle'
> {
  ref: RefObject<ComponentRef<typeof ScrollView> | null>;
}

/** Scrolls the focused input back into view when the keyboard shortens the scroll view. */
export function useFocusedInputScroll(): FocusedInputScrollProps {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  const revealFocusedInput = useCallback(() => {
    const content = ref.current?.getInnerViewRef();
    if (!content || !Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, top, _width, height) => {
      // An input that is taller than the viewport keeps its top visible.
      const y = Math.min(top - INPUT_MARGIN, top + height + INPUT_MARGIN - viewportHeight.current);
      if (y > scrollOffset.current) ref.current?.scrollTo({ y });
    });
  }, []);

  // iOS resizes the view before this event, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    ref,
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewportHeight.current = nativeEvent.layout.height;
      revealFocusedInput();
    },
  };
}
