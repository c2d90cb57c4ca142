import { useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import { ScrollView, type FocusEvent, type ScrollViewProps, type View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Room for the focused field's label, and for its hint or error. */
const SPACE = { over: 28, under: 96 };

/**
 * Keeps the focused field in view while a KeyboardFrame shrinks around it. The library's KeyboardAwareScrollView
 * would allow for the keyboard a second time, and scroll by where the field was before its sheet rose.
 */
export function FormScrollView({
  ref,
  onLayout,
  onScroll,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<FocusEvent['target']>(null);
  const inView = useRef({ top: 0, height: Infinity });
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);

  function reveal(animated: boolean): void {
    field.current?.measureLayout(content.current as View, (_x, fieldTop, _width, fieldHeight) => {
      const { top, height } = inView.current;
      const least = fieldTop + fieldHeight + SPACE.under - height;
      const y = Math.max(Math.min(Math.max(top, least), fieldTop - SPACE.over), 0);
      if (y !== top) scroller.current?.scrollTo({ y, animated });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      onFocus={(event) => {
        // It would bubble out of a dialog, to the form behind.
        event.stopPropagation();
        field.current = event.target;
        reveal(true);
      }}
      onBlur={({ target }) => {
        if (field.current === target) field.current = null;
      }}
      onLayout={(event) => {
        const { height } = event.nativeEvent.layout;
        const shrank = height < inView.current.height;
        inView.current.height = height;
        if (shrank && KeyboardController.isVisible()) reveal(false);
        onLayout?.(event);
      }}
      onScroll={(event) => {
        inView.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...props}
    />
  );
}
