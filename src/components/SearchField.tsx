import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, maxBarFontScale, radii } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { inputStyles } from './TextField';

const maxSearchLength = 100;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** `muted` is for a white background. */
  variant?: 'surface' | 'muted';
  autoFocus?: boolean;
}

export function SearchField({
  variant = 'surface',
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={[styles.frame, styles[variant]]}>
      <Icon name="search" color="primary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={maxSearchLength}
        maxFontSizeMultiplier={maxBarFontScale}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={inputStyles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="subtle"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: 14, borderRadius: radii.input },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
});
