import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, minTouchSize, spacing } from '../theme';
import { BackButton } from './BackButton';
import { Column, Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenStatusBar } from './Screen';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The white title bar of a screen that lies above the tabs. */
export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScreenStatusBar barStyle="dark-content" />
      <Row style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
        <View style={styles.side}>{leading}</View>
        <Column fill>
          <Text
            variant="heading"
            role="heading"
            align="center"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              numberOfLines={1}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        <View style={styles.side}>{trailing}</View>
      </Row>
      <OfflineBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: 6,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  side: { minWidth: minTouchSize, minHeight: minTouchSize },
});
