import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { TabActions, type NavigationAction } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { colors, shadows, spacing, typography } from '../theme';

const tabBarHeight = 58;

type WithoutOutline<Name> = Name extends `${infer FilledName}-outline`
  ? FilledName
  : never;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primaryText,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      ...typography.captionStrong,
      fontSize: 11,
      marginHorizontal: -spacing.lg,
      maxWidth: 120,
    },
    tabBarBadgeStyle: {
      end: -spacing.md,
      fontFamily: typography.captionStrong.fontFamily,
      color: colors.textInverse,
      backgroundColor: colors.danger,
    },
    tabBarStyle: {
      height: tabBarHeight + insets.bottom,
      paddingTop: spacing.xxs,
      borderTopWidth: 0,
      boxShadow: shadows.docked,
    },
  };
}

/** Opens a tab on a long press too, because the tab bar ignores a press held for over 500 ms. */
export function createTabListeners({
  navigation,
  route,
}: {
  navigation: { dispatch: (action: NavigationAction) => void };
  route: { name: string };
}): { tabLongPress: () => void } {
  return {
    tabLongPress: () => navigation.dispatch(TabActions.jumpTo(route.name)),
  };
}

export function createTabOptions(
  label: string,
  icon: WithoutOutline<IconName>,
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={icon} size={24} color="primaryFill" />
      ) : (
        <Icon name={`${icon}-outline`} size={24} color="textSecondary" />
      ),
  };
}
