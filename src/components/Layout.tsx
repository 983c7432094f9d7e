import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../theme';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({
  gap,
  padding,
  align,
  justify,
  fill,
  style,
  ...props
}: LayoutProps): ReactNode {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Column align="center" {...props} style={[layout, style]} />;
}
