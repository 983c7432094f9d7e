import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInScreen } from '../auth/screens/SignInScreen';
import { BonusScreen } from '../bonus/screens/BonusScreen';
import { ProfileScreen } from '../profile/screens/ProfileScreen';
import { ShopsScreen } from '../shops/screens/ShopsScreen';
import type { CustomerTabParams } from '../types/navigation';
import { accountScreens } from './accountScreens';
import { shoppingScreens } from './shoppingScreens';
import { slideUpOptions, Stack, stackOptions } from './stack';
import { createTabOptions, useTabBarOptions } from './tabOptions';

const Tabs = createBottomTabNavigator<CustomerTabParams>();

function CustomerTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Shops"
        component={ShopsScreen}
        options={createTabOptions(t('common.tabs.shops'), 'storefront')}
      />
      <Tabs.Screen
        name="Bonus"
        component={BonusScreen}
        options={createTabOptions(t('common.tabs.bonus'), 'gift')}
      />
      <Tabs.Screen
        name="ProfileTab"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), 'person')}
      />
    </Tabs.Navigator>
  );
}

export function CustomerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="CustomerTabs" component={CustomerTabs} />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={slideUpOptions}
      />
      {shoppingScreens}
      {accountScreens}
    </Stack.Navigator>
  );
}
