import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from './BrandGradient';

/** Keeps the status bar readable above a `GradientHeader` that scrolls away. Place it after the list. */
export function StatusBarBackdrop(): ReactNode {
  return (
    <BrandGradient
      style={[styles.backdrop, { height: useSafeAreaInsets().top }]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0 },
});
