import { CategoryFormScreen } from '../staff/menuAdmin/screens/CategoryFormScreen';
import { ComponentFormScreen } from '../staff/menuAdmin/screens/ComponentFormScreen';
import { ComponentGroupFormScreen } from '../staff/menuAdmin/screens/ComponentGroupFormScreen';
import { ItemFormScreen } from '../staff/menuAdmin/screens/ItemFormScreen';
import { MenuAdminScreen } from '../staff/menuAdmin/screens/MenuAdminScreen';
import { MenuSortScreen } from '../staff/menuAdmin/screens/MenuSortScreen';
import { Stack } from './stack';

/** The screens that edit a branch's menu, for its staff and the operator. */
export const menuAdminScreens = (
  <>
    <Stack.Screen name="MenuAdmin">
      {({ route }) => <MenuAdminScreen {...route.params} />}
    </Stack.Screen>
    <Stack.Screen name="CategoryForm" component={CategoryFormScreen} />
    <Stack.Screen name="ItemForm" component={ItemFormScreen} />
    <Stack.Screen
      name="ComponentGroupForm"
      component={ComponentGroupFormScreen}
    />
    <Stack.Screen name="ComponentForm" component={ComponentFormScreen} />
    <Stack.Screen name="MenuSort" component={MenuSortScreen} />
  </>
);
