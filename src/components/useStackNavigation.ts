import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParams } from '../types/navigation';

type StackNavigation = NativeStackNavigationProp<StackParams>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
