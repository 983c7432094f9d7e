import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors, durationsMs, minTouchSize, radii, shadows } from '../theme';
import { Touchable } from './Touchable';

const thumbTravel = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({
  label,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? thumbTravel : 0, {
          duration: durationsMs.short,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: minTouchSize, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: {
    width: 48,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.controlOff,
  },
  activeTrack: { backgroundColor: colors.primaryFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
