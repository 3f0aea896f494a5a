import { memo } from 'react';

import { BoxDetailScreen } from '@/app/screens/box/BoxDetailScreen';
import { BoxSearchScreen } from '@/app/screens/layout/BoxSearchScreen';
import { ScannerScreen } from '@/app/screens/scanner/ScannerScreen';

import { renderAccountScreens } from './renderAccountScreens';
import { Stack, STACK_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';

export const FarmNavigator = memo(function FarmNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="BoxSearch" component={BoxSearchScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="BoxDetail" component={BoxDetailScreen} />
      {renderAccountScreens()}
    </Stack.Navigator>
  );
});
