import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { StackParams } from '../types/navigation';

export const Stack = createNativeStackNavigator<StackParams>();

/** Not `presentation: 'modal'`: on iOS that would cover sheets and toasts. */
export const slideUpOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};
