import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SelectButtonProps {
  label: string;
  /** Undefined shows a placeholder. */
  valueText: string | undefined;
  hasError: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a sheet of options. */
export function SelectButton({
  label,
  valueText,
  hasError,
  onPress,
}: SelectButtonProps): ReactNode {
  const { t } = useTranslation();
  const text = valueText ?? t('forms.choose');
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={() => onPress()}>
      <Row gap="sm" style={[styles.frame, hasError && styles.invalid]}>
        <Text
          fill
          variant="bodyLarge"
          color={valueText === undefined ? 'textSecondary' : 'text'}
        >
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  invalid: { borderColor: colors.danger },
});
