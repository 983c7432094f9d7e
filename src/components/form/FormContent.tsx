import {
  createContext,
  use,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type ScrollView,
  type TextInput,
} from 'react-native';
import { spacing } from '../../theme';
import { ScrollContent } from '../ScrollContent';

const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The scrolling body of a form. */
export function FormContent({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y }),
      );
    }
  }, []);

  return (
    <ScrollContent ref={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollContent>
  );
}

interface FocusTargetProps {
  ref: Ref<{ focus: () => void }>;
  /** Receives the focus. Without it, the keyboard is dismissed. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

/** Scrolls a field into view, with its label and error, when the form focuses it. */
export function FocusTarget({
  ref,
  inputRef,
  children,
}: FocusTargetProps): ReactNode {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(
    ref,
    () => ({
      focus: () => {
        if (inputRef) {
          inputRef.current?.focus();
        } else {
          Keyboard.dismiss();
        }
        if (viewRef.current) {
          scrollToView?.(viewRef.current);
        }
      },
    }),
    [inputRef, scrollToView],
  );

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
