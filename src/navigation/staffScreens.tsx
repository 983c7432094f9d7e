import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnansweredOrders } from '../staff/alerts/useUnansweredOrders';
import { MenuAdminScreen } from '../staff/menuAdmin/screens/MenuAdminScreen';
import { QueueScreen } from '../staff/queue/screens/QueueScreen';
import { selectStaffBranchId } from '../staff/selectStaffBranchId';
import { useAppSelector } from '../store/hooks';
import type { StaffTabParams } from '../types/navigation';
import { accountScreens } from './accountScreens';
import { counterScreens } from './counterScreens';
import { menuAdminScreens } from './menuAdminScreens';
import { Stack } from './stack';
import {
  createTabListeners,
  createTabOptions,
  useTabBarOptions,
} from './tabOptions';

const Tabs = createBottomTabNavigator<StaffTabParams>();

function useQueueTabOptions(branchId: string): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const count = useUnansweredOrders(branchId).length;
  const options = createTabOptions(t('common.tabs.queue'), 'list');
  if (count === 0) {
    return options;
  }
  return {
    ...options,
    tabBarBadge: count,
    tabBarAccessibilityLabel: t('queue.tabWithNewOrders', { count }),
  };
}

function StaffTabs(): ReactNode {
  const branchId = useAppSelector(selectStaffBranchId);
  return (
    branchId !== undefined && <BranchTabs key={branchId} branchId={branchId} />
  );
}

function BranchTabs({ branchId }: { branchId: string }): ReactNode {
  const { t } = useTranslation();
  const queueTabOptions = useQueueTabOptions(branchId);
  return (
    <Tabs.Navigator
      screenOptions={useTabBarOptions()}
      screenListeners={createTabListeners}
    >
      <Tabs.Screen name="QueueTab" options={queueTabOptions}>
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

export const staffScreens = (
  <>
    <Stack.Screen name="StaffTabs" component={StaffTabs} />
    {counterScreens}
    {menuAdminScreens}
    {accountScreens}
  </>
);
