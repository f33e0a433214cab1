// The app's one stack, to which each feature adds a group of screens.
import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackNavigation, StackParamList } from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Outside a screen, only `navigate`, `goBack` and `reset` are available. */
export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
