import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { minTouchSize, radii, spacing } from '../theme';
import { BrandGradient } from './BrandGradient';
import { Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenStatusBar } from './Screen';
import { Text } from './Text';

interface GradientHeaderProps {
  /** A string is set as the screen's heading. */
  title?: ReactNode;
  leading?: ReactNode;
  /** `IconButton`s with the variant `onHeader`. */
  actions?: ReactNode;
  /** False on a screen that has its own connection warning. */
  hasOfflineBanner?: boolean;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function GradientHeader({
  title,
  leading,
  actions,
  hasOfflineBanner = true,
  children,
  style,
}: GradientHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient
      style={[
        styles.header,
        { paddingTop: Math.max(insets.top, spacing.sm) + spacing.sm },
        style,
      ]}
    >
      <ScreenStatusBar barStyle="light-content" />
      {hasOfflineBanner && <OfflineBanner style={styles.offlineBanner} />}
      {title !== undefined && (
        <Row gap="sm" style={styles.titleRow}>
          {leading}
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Text variant="title" role="heading" color="textInverse">
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {actions && <Row gap="xs">{actions}</Row>}
        </Row>
      )}
      {children}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  offlineBanner: { borderRadius: radii.input },
  titleRow: { minHeight: minTouchSize },
  title: { flex: 1 },
});
