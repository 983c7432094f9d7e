import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { useBottomInset } from './useBottomInset';

/** The `bottomClearance` of a list that lies under a `FloatingButton`. */
export const floatingButtonClearance = 68;

export function FloatingButton(props: ButtonProps): ReactNode {
  const bottom = useBottomInset() + spacing.lg;
  return <Button icon="add" {...props} style={[styles.button, { bottom }]} />;
}

const styles = StyleSheet.create({
  // The border separates the button from an orange control that scrolls under it.
  button: {
    position: 'absolute',
    right: spacing.lg,
    borderWidth: 2,
    borderColor: colors.surface,
  },
});
