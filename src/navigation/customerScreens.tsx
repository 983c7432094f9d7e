import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInScreen } from '../auth/screens/SignInScreen';
import { BonusScreen } from '../bonus/screens/BonusScreen';
import { PaymentMonitor } from '../cart/payment/PaymentMonitor';
import { CartScreen } from '../cart/screens/CartScreen';
import { PaymentScreen } from '../cart/screens/PaymentScreen';
import { OrderDetailScreen } from '../orders/screens/OrderDetailScreen';
import { OrdersScreen } from '../orders/screens/OrdersScreen';
import { useOrderNotificationPress } from '../orders/useOrderNotificationPress';
import { ProfileScreen } from '../profile/screens/ProfileScreen';
import { ShopsScreen } from '../shops/screens/ShopsScreen';
import type { CustomerTabParams } from '../types/navigation';
import { accountScreens } from './accountScreens';
import { shoppingScreens } from './shoppingScreens';
import { slideUpOptions, Stack } from './stack';
import {
  createTabListeners,
  createTabOptions,
  useTabBarOptions,
} from './tabOptions';

const Tabs = createBottomTabNavigator<CustomerTabParams>();

function CustomerTabs(): ReactNode {
  const { t } = useTranslation();
  useOrderNotificationPress();
  return (
    <>
      <Tabs.Navigator
        screenOptions={useTabBarOptions()}
        screenListeners={createTabListeners}
      >
        <Tabs.Screen
          name="Shops"
          component={ShopsScreen}
          options={createTabOptions(t('common.tabs.shops'), 'storefront')}
        />
        <Tabs.Screen
          name="Orders"
          component={OrdersScreen}
          options={createTabOptions(t('common.tabs.orders'), 'receipt')}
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
      <PaymentMonitor />
    </>
  );
}

export const customerScreens = (
  <>
    <Stack.Screen name="CustomerTabs" component={CustomerTabs} />
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={slideUpOptions}
    />
    {shoppingScreens}
    <Stack.Screen name="Cart" component={CartScreen} />
    <Stack.Screen
      name="Payment"
      component={PaymentScreen}
      options={slideUpOptions}
    />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    {accountScreens}
  </>
);
