import { memo } from 'react';

import { BatchEntryScreen } from '@/app/screens/batchEntry/BatchEntryScreen';
import { BulkStockingScreen } from '@/app/screens/batchEntry/BulkStockingScreen';
import { BoxDetailScreen } from '@/app/screens/box/BoxDetailScreen';
import { CrabRecordScreen } from '@/app/screens/box/CrabRecordScreen';
import { TransferScreen } from '@/app/screens/box/TransferScreen';
import { AlertBoxesScreen } from '@/app/screens/dailySummary/AlertBoxesScreen';
import { ReminderScheduler } from '@/app/screens/dailySummary/ReminderScheduler';
import { FarmSettingsScreen } from '@/app/screens/farms/FarmSettingsScreen';
import { IssueDetailScreen } from '@/app/screens/issues/IssueDetailScreen';
import { IssueFormScreen } from '@/app/screens/issues/IssueFormScreen';
import { OpenIssuesScreen } from '@/app/screens/issues/OpenIssuesScreen';
import { LabelsScreen } from '@/app/screens/labels/LabelsScreen';
import { BoxSearchScreen } from '@/app/screens/layout/BoxSearchScreen';
import { MembersScreen } from '@/app/screens/members/MembersScreen';
import { ParameterFormScreen } from '@/app/screens/parameters/ParameterFormScreen';
import { ParametersScreen } from '@/app/screens/parameters/ParametersScreen';
import { WaterSystemsScreen } from '@/app/screens/parameters/WaterSystemsScreen';
import { RowBoxesScreen } from '@/app/screens/rows/RowBoxesScreen';
import { RowFormScreen } from '@/app/screens/rows/RowFormScreen';
import { RowsScreen } from '@/app/screens/rows/RowsScreen';
import { ScannerScreen } from '@/app/screens/scanner/ScannerScreen';
import { StatusesScreen } from '@/app/screens/statuses/StatusesScreen';
import { StatusFormScreen } from '@/app/screens/statuses/StatusFormScreen';
import { SymptomsScreen } from '@/app/screens/statuses/SymptomsScreen';
import { ItemCorrectionScreen } from '@/app/screens/sync/ItemCorrectionScreen';
import { AddReadingScreen } from '@/app/screens/water/AddReadingScreen';
import { ReadingsScreen } from '@/app/screens/water/ReadingsScreen';
import { DailySummaryProvider } from '@/context/DailySummaryProvider';

import { renderAccountScreens } from './renderAccountScreens';
import { Stack, STACK_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';

export const FarmNavigator = memo(function FarmNavigator() {
  return (
    <DailySummaryProvider>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Rows" component={RowsScreen} />
        <Stack.Screen name="RowForm" component={RowFormScreen} />
        <Stack.Screen name="RowBoxes" component={RowBoxesScreen} />
        <Stack.Screen name="Labels" component={LabelsScreen} />
        <Stack.Screen name="BoxSearch" component={BoxSearchScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="BatchEntry" component={BatchEntryScreen} />
        <Stack.Screen name="BulkStocking" component={BulkStockingScreen} />
        <Stack.Screen name="AlertBoxes" component={AlertBoxesScreen} />
        <Stack.Screen name="BoxDetail" component={BoxDetailScreen} />
        <Stack.Screen name="CrabRecord" component={CrabRecordScreen} />
        <Stack.Screen name="Transfer" component={TransferScreen} />
        <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
        <Stack.Screen name="IssueForm" component={IssueFormScreen} />
        <Stack.Screen name="OpenIssues" component={OpenIssuesScreen} />
        <Stack.Screen name="AddReading" component={AddReadingScreen} />
        <Stack.Screen name="Readings" component={ReadingsScreen} />
        <Stack.Screen name="Parameters" component={ParametersScreen} />
        <Stack.Screen name="ParameterForm" component={ParameterFormScreen} />
        <Stack.Screen name="WaterSystems" component={WaterSystemsScreen} />
        <Stack.Screen name="ItemCorrection" component={ItemCorrectionScreen} />
        <Stack.Screen name="FarmSettings" component={FarmSettingsScreen} />
        <Stack.Screen name="Members" component={MembersScreen} />
        <Stack.Screen name="Statuses" component={StatusesScreen} />
        <Stack.Screen name="StatusForm" component={StatusFormScreen} />
        <Stack.Screen name="Symptoms" component={SymptomsScreen} />
        {renderAccountScreens()}
      </Stack.Navigator>
      {/* After the navigator, which has to be mounted when a notification launches the app. */}
      <ReminderScheduler />
    </DailySummaryProvider>
  );
});
