import { Children, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { insertSoftHyphens } from '../i18n/hyphenation';
import {
  colors,
  getMaxFontScale,
  typography,
  type ColorName,
  type TextVariant,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row, and wraps within it. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      android_hyphenationFrequency="normal"
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        fill && { flex: 1 },
        style,
      ]}
    >
      {Children.map(children, child =>
        typeof child === 'string' ? insertSoftHyphens(child) : child,
      )}
    </NativeText>
  );
}
