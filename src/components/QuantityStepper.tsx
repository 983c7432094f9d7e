import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '../api';
import { colors, minTouchSize, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { announceOnIos } from './LiveText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface QuantityStepperProps {
  /** What is counted, for the buttons' labels. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  minimum?: number;
  maximum?: number;
  /** Shows a bin in place of the minus when the next step is 0. */
  isRemovable?: boolean;
  size?: 'medium' | 'large';
  disabled?: boolean;
}

export function QuantityStepper({
  name,
  value,
  onChange,
  minimum = 0,
  maximum = limits.Quantity.maximum,
  isRemovable = false,
  size = 'medium',
  disabled = false,
}: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  const willRemove = isRemovable && value === 1;
  const isLarge = size === 'large';

  // `LiveText` would also announce the values of a recycled list row.
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    announceOnIos(String(nextValue));
  }

  return (
    <Row style={isLarge && styles.large}>
      <View style={[styles.pill, !isLarge && styles.mediumPill]} />
      <StepButton
        icon={willRemove ? 'trash-outline' : 'remove'}
        label={t(willRemove ? 'common.remove' : 'common.decrease', { name })}
        disabled={disabled || value <= minimum}
        onPress={() => changeValue(value - 1)}
      />
      <Text
        aria-live="polite"
        variant={isLarge ? 'heading' : 'label'}
        color="primaryText"
        align="center"
        style={styles.value}
      >
        {value}
      </Text>
      <StepButton
        icon="add"
        label={t('common.increase', { name })}
        disabled={disabled || value >= maximum}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function StepButton({
  icon,
  label,
  disabled,
  onPress,
}: StepButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon
        name={icon}
        size={18}
        color={disabled ? 'controlOff' : 'primaryText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  large: { minHeight: 52, gap: spacing.xs, paddingHorizontal: spacing.xxs },
  pill: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
  mediumPill: { top: spacing.xs, bottom: spacing.xs },
  button: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The number overlaps the buttons' padding, which keeps the pill narrow and the targets full size.
  value: { minWidth: 22, marginHorizontal: -10, pointerEvents: 'none' },
});
