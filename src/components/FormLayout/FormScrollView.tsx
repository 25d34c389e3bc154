import {
  createContext,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, View } from 'react-native';
import { space } from '../../theme';
import { contentStyles } from '../ScrollContent';

const FIELD_MARGIN = space.md;
const SCROLL_EVENT_INTERVAL_MS = 32;

/** Receives the container of the field that takes focus, and null when it loses focus. */
export const FocusedFieldContext = createContext<
  ((field: View | null) => void) | null
>(null);

/** Keeps the focused field in view together with its label and error. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToField = useCallback(() => {
    if (contentRef.current === null) {
      return;
    }
    fieldRef.current?.measureLayout(contentRef.current, (_x, y, _w, height) => {
      const viewport = viewportRef.current;
      const minOffset = y + height + FIELD_MARGIN - viewport.height;
      const maxOffset = y - FIELD_MARGIN;
      // A field taller than the viewport shows its end, where the caret usually is.
      const offset = Math.max(minOffset, Math.min(viewport.offset, maxOffset));
      if (offset !== viewport.offset) {
        scrollRef.current?.scrollTo({ y: offset });
      }
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      fieldRef.current = field;
      scrollToField();
    },
    [scrollToField],
  );

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToField();
      }}
      onContentSizeChange={scrollToField}
    >
      <View ref={contentRef} collapsable={false} style={contentStyles.column}>
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
