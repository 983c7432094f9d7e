import { AffectedOrdersScreen } from '../staff/branchControls/screens/AffectedOrdersScreen';
import { BranchControlsScreen } from '../staff/branchControls/screens/BranchControlsScreen';
import { HoursOverrideScreen } from '../staff/branchControls/screens/HoursOverrideScreen';
import { OpeningHoursScreen } from '../staff/branchControls/screens/OpeningHoursScreen';
import { OrderLimitsScreen } from '../staff/branchControls/screens/OrderLimitsScreen';
import { HandoverScreen } from '../staff/handover/screens/HandoverScreen';
import { ProductionListScreen } from '../staff/queue/screens/ProductionListScreen';
import { QueueScreen } from '../staff/queue/screens/QueueScreen';
import { QueueSearchScreen } from '../staff/queue/screens/QueueSearchScreen';
import { Stack } from './stack';

/** The counter's screens. Each takes a `branchId`, so the operator can open them for any branch. */
export const counterScreens = (
  <>
    <Stack.Screen name="Queue">
      {({ route }) => <QueueScreen branchId={route.params.branchId} />}
    </Stack.Screen>
    <Stack.Screen name="QueueSearch" component={QueueSearchScreen} />
    <Stack.Screen name="ProductionList" component={ProductionListScreen} />
    <Stack.Screen name="Handover" component={HandoverScreen} />
    <Stack.Screen name="BranchControls" component={BranchControlsScreen} />
    <Stack.Screen name="OrderLimits" component={OrderLimitsScreen} />
    <Stack.Screen name="OpeningHours" component={OpeningHoursScreen} />
    <Stack.Screen name="HoursOverride" component={HoursOverrideScreen} />
    <Stack.Screen name="AffectedOrders" component={AffectedOrdersScreen} />
  </>
);
