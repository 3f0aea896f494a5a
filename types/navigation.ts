import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QueueItem } from './queue';

export type TabParams = {
  Boxes: undefined;
  Today: undefined;
  Water: { systemId?: string } | undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackParams = {
  // Signed out
  SignIn: undefined;
  SignUp: undefined;
  Verify: { email: string; password: string };
  PasswordReset: { email?: string } | undefined;
  NewPassword: { email: string };

  // Signed in, with or without an open farm
  FarmPicker: undefined;
  CreateFarm: undefined;
  JoinFarm: undefined;
  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  SyncQueue: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;

  ItemCorrection: { item: QueueItem };

  // Layout
  BoxSearch: { opensStatusSheet?: boolean } | undefined;
  Rows: undefined;
  RowForm: { rowId?: string } | undefined;
  RowBoxes: { rowId: string };
  Labels: { rowId?: string; boxIds?: string[] } | undefined;

  // Crabs
  BoxDetail: { boxId: string; opensStatusSheet?: boolean };
  CrabRecord: { crabId: string };
  Transfer: { boxId: string };
  IssueForm: { boxId: string };
  IssueDetail: { issueId: string };
  OpenIssues: undefined;

  // Routine work
  Scanner: undefined;
  BatchEntry: { rowId: string; activityType: 'feeding' | 'moult_check' };
  BulkStocking: { rowId: string };
  AlertBoxes: { alertId: string };

  // Water
  AddReading: { systemId?: string } | undefined;
  Readings: { parameterId: string; systemId?: string };
  Parameters: undefined;
  ParameterForm: { parameterId?: string } | undefined;
  WaterSystems: undefined;

  // Farm settings
  FarmSettings: undefined;
  Members: undefined;
  Statuses: undefined;
  StatusForm: { statusId?: string } | undefined;
  Symptoms: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
