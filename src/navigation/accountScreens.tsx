import { TownPickerScreen } from '../shops/screens/TownPickerScreen';
import { Stack } from './stack';

/** The screens behind Profile, which every role has. */
export const accountScreens = (
  <>
    <Stack.Screen name="TownPicker" component={TownPickerScreen} />
  </>
);
