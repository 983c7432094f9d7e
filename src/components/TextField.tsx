import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
  colors,
  fonts,
  maxFontScale,
  radii,
  spacing,
  typography,
} from '../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style'>, Omit<FieldProps, 'children'> {
  icon?: IconName;
  /** A unit shown after the value, such as "€". */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  icon,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <Row
        gap="sm"
        style={[
          styles.frame,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={maxFontScale}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix && (
          <Text variant="bodyLarge" color="textSecondary">
            {suffix}
          </Text>
        )}
      </Row>
    </Field>
  );
}

export const inputStyles = StyleSheet.create({
  // No lineHeight: on iOS it shifts the text of a single-line input downwards.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primaryFill,
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: colors.primaryBorder,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.dangerTint },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
