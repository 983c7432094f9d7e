import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

export const codeLength = 6;

/** Separates the characters, so that a screen reader does not read the code as a word. */
export function spellCode(code: string): string {
  return [...code].join(' ');
}

interface CodeSquaresProps {
  code: string;
  focusedIndex?: number;
  hasError?: boolean;
}

export function CodeSquares({
  code,
  focusedIndex,
  hasError,
}: CodeSquaresProps): ReactNode {
  return (
    <Row
      accessible
      role="img"
      aria-label={spellCode(code)}
      justify="center"
      style={styles.row}
    >
      {Array.from({ length: codeLength }, (_, index) => (
        <View
          key={index}
          style={[
            styles.square,
            index === focusedIndex && styles.focused,
            hasError && styles.invalid,
          ]}
        >
          <Text variant="display" color={hasError ? 'danger' : 'text'}>
            {code[index]}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, alignSelf: 'stretch' },
  square: {
    flex: 1,
    maxWidth: 48,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primaryTint,
  },
  focused: {
    borderWidth: 2,
    borderColor: colors.primaryFill,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
});
