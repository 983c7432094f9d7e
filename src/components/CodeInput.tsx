import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { colors, durationsMs } from '../theme';
import { codeLength, CodeSquares } from './CodeSquares';

const shakeOffsets = [-10, 10, -6, 6, 0];

interface CodeInputProps {
  label: string;
  value: string;
  /** Receives at most six characters, in upper case and without separators. */
  onChange: (code: string) => void;
  /** The squares shake when this becomes true. */
  hasError?: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, codeLength);
}

/** One invisible input lies over the squares, so pasting and deleting work as in any field. */
export function CodeInput({
  label,
  value,
  onChange,
  hasError = false,
  autoFocus,
  ref,
}: CodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  useEffect(() => {
    if (hasError) {
      const duration = durationsMs.long / shakeOffsets.length;
      offset.set(
        withSequence(
          ...shakeOffsets.map(target => withTiming(target, { duration })),
        ),
      );
    }
  }, [hasError, offset]);

  return (
    <View>
      <Animated.View aria-hidden style={shakeStyle}>
        <CodeSquares
          code={value}
          focusedIndex={isFocused ? value.length : undefined}
          hasError={hasError}
        />
      </Animated.View>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={text => onChange(normalizeCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view with an opacity below 0.01.
  input: {
    opacity: 0.02,
    color: colors.transparent,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
