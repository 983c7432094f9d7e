import { AddressesScreen } from '../profile/screens/AddressesScreen';
import { AddressFormScreen } from '../profile/screens/AddressFormScreen';
import { ProfileScreen } from '../profile/screens/ProfileScreen';
import { TownPickerScreen } from '../shops/screens/TownPickerScreen';
import { Stack } from './stack';

/** Profile and the screens behind it, which every role has. */
export const accountScreens = (
  <>
    <Stack.Screen name="TownPicker" component={TownPickerScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Addresses" component={AddressesScreen} />
    <Stack.Screen name="AddressForm" component={AddressFormScreen} />
  </>
);
