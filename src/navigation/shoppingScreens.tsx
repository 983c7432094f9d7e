import { ConfiguratorScreen } from '../menu/screens/ConfiguratorScreen';
import { MenuScreen } from '../menu/screens/MenuScreen';
import { MenuSearchScreen } from '../menu/screens/MenuSearchScreen';
import { BranchMapScreen } from '../shops/screens/BranchMapScreen';
import { RecommendScreen } from '../shops/screens/RecommendScreen';
import { slideUpOptions, Stack } from './stack';

/** The screens behind the Shops tab. */
export const shoppingScreens = (
  <>
    <Stack.Screen name="BranchMap" component={BranchMapScreen} />
    <Stack.Screen name="Recommend" component={RecommendScreen} />
    <Stack.Screen name="Menu" component={MenuScreen} />
    <Stack.Screen name="MenuSearch" component={MenuSearchScreen} />
    <Stack.Screen
      name="Configurator"
      component={ConfiguratorScreen}
      options={slideUpOptions}
    />
  </>
);
