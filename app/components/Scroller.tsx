import {
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

type ScrollerProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'children'
> & {
  ref?: RefObject<ScrollView | null>;
};

/** Room under a field for its hint or error. */
const MARGIN = 36;

/** Scrolls, and keeps the field in use in sight when the keyboard takes its room. iOS does not. */
export const Scroller = ({ ref, ...rest }: ScrollerProps): ReactNode => {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const content = useRef<View>(null) as RefObject<View>;

  const showField = (): void => {
    const field =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    const frame = scroller.current?.getNativeScrollRef();
    if (!field || !frame || !content.current.contains(field)) {
      return;
    }
    const { top, bottom } = field.getBoundingClientRect();
    const seen = frame.getBoundingClientRect();
    const distance = Math.min(bottom + MARGIN - seen.bottom, top - seen.top);
    if (distance > 0) {
      const scrolled = seen.top - content.current.getBoundingClientRect().top;
      scroller.current?.scrollTo({ y: scrolled + distance });
    }
  };

  // iOS lays the page out before it reports the keyboard, and Android after.
  const onKeyboard = useEffectEvent(showField);
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      onKeyboard(),
    );
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      onLayout={showField}
      {...rest}
    />
  );
};
