import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BranchDetailScreen } from '../operator/branches/screens/BranchDetailScreen';
import { BranchesScreen } from '../operator/branches/screens/BranchesScreen';
import { BranchFormScreen } from '../operator/branches/screens/BranchFormScreen';
import { CopyMenuScreen } from '../operator/branches/screens/CopyMenuScreen';
import { ShopFormScreen } from '../operator/branches/screens/ShopFormScreen';
import { RecommendationFormScreen } from '../operator/recommendations/screens/RecommendationFormScreen';
import { RecommendationsScreen } from '../operator/recommendations/screens/RecommendationsScreen';
import { RewardFormScreen } from '../operator/rewards/screens/RewardFormScreen';
import { RewardsScreen } from '../operator/rewards/screens/RewardsScreen';
import { SettlementScreen } from '../operator/settlement/screens/SettlementScreen';
import { OrderHistoryScreen } from '../operator/support/screens/OrderHistoryScreen';
import { SupportScreen } from '../operator/support/screens/SupportScreen';
import { TeamScreen } from '../operator/team/screens/TeamScreen';
import { TownFormScreen } from '../operator/towns/screens/TownFormScreen';
import { TownsScreen } from '../operator/towns/screens/TownsScreen';
import type { OperatorTabParams } from '../types/navigation';
import { accountScreens } from './accountScreens';
import { counterScreens } from './counterScreens';
import { menuAdminScreens } from './menuAdminScreens';
import { Stack } from './stack';
import {
  createTabListeners,
  createTabOptions,
  useTabBarOptions,
} from './tabOptions';

const Tabs = createBottomTabNavigator<OperatorTabParams>();

const tabLabelCharacterWidth = 7.5;

function OperatorTabs(): ReactNode {
  const { t } = useTranslation();
  const recommendationsLabel = t('common.tabs.recommendations');
  return (
    <Tabs.Navigator
      initialRouteName="Branches"
      backBehavior="initialRoute"
      screenOptions={useTabBarOptions()}
      screenListeners={createTabListeners}
    >
      <Tabs.Screen
        name="Towns"
        component={TownsScreen}
        options={createTabOptions(t('common.tabs.towns'), 'map')}
      />
      <Tabs.Screen
        name="Branches"
        component={BranchesScreen}
        options={createTabOptions(t('common.tabs.branches'), 'storefront')}
      />
      <Tabs.Screen
        name="Rewards"
        component={RewardsScreen}
        options={createTabOptions(t('common.tabs.rewards'), 'gift')}
      />
      <Tabs.Screen
        name="Recommendations"
        component={RecommendationsScreen}
        options={{
          ...createTabOptions(recommendationsLabel, 'chatbubble-ellipses'),
          // The English label is wider than a quarter of a phone.
          tabBarItemStyle: {
            minWidth: recommendationsLabel.length * tabLabelCharacterWidth,
          },
        }}
      />
    </Tabs.Navigator>
  );
}

export const operatorScreens = (
  <>
    <Stack.Screen name="OperatorTabs" component={OperatorTabs} />
    <Stack.Screen name="TownForm" component={TownFormScreen} />
    <Stack.Screen name="ShopForm" component={ShopFormScreen} />
    <Stack.Screen name="BranchForm" component={BranchFormScreen} />
    <Stack.Screen name="BranchDetail" component={BranchDetailScreen} />
    <Stack.Screen name="CopyMenu" component={CopyMenuScreen} />
    <Stack.Screen name="Team" component={TeamScreen} />
    <Stack.Screen name="RewardForm" component={RewardFormScreen} />
    <Stack.Screen
      name="RecommendationForm"
      component={RecommendationFormScreen}
    />
    <Stack.Screen name="Support" component={SupportScreen} />
    <Stack.Screen name="OrderHistory" component={OrderHistoryScreen} />
    <Stack.Screen name="Settlement" component={SettlementScreen} />
    {counterScreens}
    {menuAdminScreens}
    {accountScreens}
  </>
);
