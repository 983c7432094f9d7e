import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Branch } from '../../api';
import { BackButton } from '../../components/BackButton';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenStatusBar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../components/useStackNavigation';
import { FavoriteButton } from '../../shops/components/FavoriteButton';
import { useFavoriteBranches } from '../../shops/useFavoriteBranches';
import { colors, maxBarFontScale, spacing } from '../../theme';

const fadeDistance = 32;

interface MenuTitleBarProps {
  branch: Branch;
  scrollOffset: SharedValue<number>;
  collapseOffset: number;
  isCollapsed: boolean;
  onLayout: ViewProps['onLayout'];
}

/** Transparent over the cover. It turns white and gains the title as the cover scrolls under it. */
export function MenuTitleBar({
  branch,
  scrollOffset,
  collapseOffset,
  isCollapsed,
  onLayout,
}: MenuTitleBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const favorites = useFavoriteBranches();
  const variant = isCollapsed ? 'plain' : 'onImage';
  const fadeOffset = Math.max(collapseOffset - fadeDistance, 0);
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [fadeOffset, collapseOffset],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  // The title appears once the cover's own heading has scrolled under the bar.
  const titleOffset = collapseOffset + fadeDistance;
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [titleOffset, titleOffset + fadeDistance],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  return (
    <View onLayout={onLayout}>
      <ScreenStatusBar
        barStyle={isCollapsed ? 'dark-content' : 'light-content'}
      />
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, backgroundStyle]}
      />
      <Row
        gap="xxs"
        style={[styles.row, { paddingTop: insets.top + spacing.xs }]}
      >
        <BackButton variant={variant} />
        <Animated.View style={[styles.title, titleStyle]}>
          {isCollapsed && (
            <Text
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={maxBarFontScale}
            >
              {branch.name}
            </Text>
          )}
        </Animated.View>
        <IconButton
          icon="search"
          label={t('menu.search')}
          variant={variant}
          onPress={() =>
            navigation.navigate('MenuSearch', {
              branch: { id: branch.id, name: branch.name },
            })
          }
        />
        <FavoriteButton
          branch={branch}
          favorites={favorites}
          variant={variant}
        />
      </Row>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.surface },
  row: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1 },
});
