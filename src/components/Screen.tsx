import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  StyleSheet,
  type StatusBarStyle,
} from 'react-native';
import { colors } from '../theme';

// On Android the activity resizes the whole app.
const keyboardBehavior = Platform.OS === 'ios' ? 'padding' : undefined;

interface ScreenProps {
  background?: 'background' | 'surface';
  children: ReactNode;
}

/** The root of every screen. It shrinks to stay above the keyboard. */
export function Screen({
  background = 'background',
  children,
}: ScreenProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior={keyboardBehavior}
      style={[styles.screen, { backgroundColor: colors[background] }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Styles the status bar only while its screen is the visible one. */
export function ScreenStatusBar({
  barStyle,
}: {
  barStyle: StatusBarStyle;
}): ReactNode {
  return useIsFocused() && <StatusBar barStyle={barStyle} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
