import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, fonts, type ColorName } from '../theme';

export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        { fontSize: size, lineHeight: size, color: colors[color] },
      ]}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: fonts.icons,
    includeFontPadding: false,
    userSelect: 'none',
  },
});
