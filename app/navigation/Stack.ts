import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParams } from '@/types/navigation';

export const Stack = createNativeStackNavigator<StackParams>();

export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which competes with the zoom slider.
  fullScreenGestureEnabled: false,
};
