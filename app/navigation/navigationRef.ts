import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from '@/types/navigation';

/** Navigates within the open farm from outside a screen, such as after a tap on a notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();
