import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { gradients } from '../theme';

const left = { x: 0, y: 0 };
const right = { x: 1, y: 0 };

/** `header` is orange to magenta; `artwork` is the peach ground behind large illustrations. */
export function BrandGradient({
  variant = 'header',
  ...props
}: ViewProps & { variant?: 'header' | 'artwork' }): ReactNode {
  return (
    <LinearGradient
      colors={gradients[variant]}
      start={left}
      end={right}
      {...props}
    />
  );
}
