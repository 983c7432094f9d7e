import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  colors,
  maxBarFontScale,
  minTouchSize,
  radii,
  shadows,
  spacing,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" align="stretch" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Row
              justify="center"
              style={[styles.segment, isSelected && styles.selected]}
            >
              {option.icon && (
                <Icon name={option.icon} size={18} color={color} />
              )}
              <Text
                variant="bodyStrong"
                color={color}
                align="center"
                maxFontSizeMultiplier={maxBarFontScale}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.input, backgroundColor: colors.border },
  target: { flex: 1, minHeight: minTouchSize, padding: 3 },
  segment: {
    flexGrow: 1,
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.input - 3,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { flexShrink: 1 },
});
