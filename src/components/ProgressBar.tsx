import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';

const variants = {
  onSurface: { track: colors.border, fill: colors.primary },
  onHeader: { track: colors.overlayLight, fill: colors.surface },
};

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  variant?: keyof typeof variants;
}

/** Decorative: the text beside it states the progress. */
export function ProgressBar({
  fraction,
  variant = 'onSurface',
}: ProgressBarProps): ReactNode {
  const { track, fill } = variants[variant];
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View style={[styles.bar, { backgroundColor: track }]}>
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: fill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.round },
});
