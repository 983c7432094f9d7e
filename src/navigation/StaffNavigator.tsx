import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuAdminScreen } from '../staff/menuAdmin/screens/MenuAdminScreen';
import { QueueScreen } from '../staff/queue/screens/QueueScreen';
import { selectStaffBranchId } from '../staff/selectStaffBranchId';
import { useAppSelector } from '../store/hooks';
import type { StaffTabParams } from '../types/navigation';
import { accountScreens } from './accountScreens';
import { counterScreens } from './counterScreens';
import { menuAdminScreens } from './menuAdminScreens';
import { Stack, stackOptions } from './stack';
import { createTabOptions, useTabBarOptions } from './tabOptions';

const Tabs = createBottomTabNavigator<StaffTabParams>();

function StaffTabs(): ReactNode {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  const branchId = useAppSelector(selectStaffBranchId);
  if (!branchId) {
    return null;
  }
  return (
    <Tabs.Navigator key={branchId} screenOptions={tabBarOptions}>
      <Tabs.Screen
        name="QueueTab"
        options={createTabOptions(t('common.tabs.queue'), 'list')}
      >
        {() => <QueueScreen branchId={branchId} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="MenuTab"
        options={createTabOptions(t('common.tabs.menu'), 'restaurant')}
      >
        {() => <MenuAdminScreen branchId={branchId} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}

export function StaffNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      {counterScreens}
      {menuAdminScreens}
      {accountScreens}
    </Stack.Navigator>
  );
}
