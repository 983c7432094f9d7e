import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme';
import { Column } from './Layout';
import { useBottomInset } from './useBottomInset';

/** Holds a screen's main action. It is the last child of `Screen`, so it covers no content. */
export function DockedBar({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return (
    <Column gap="sm" style={[styles.bar, { paddingBottom }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.docked,
  },
});
