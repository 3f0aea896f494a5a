import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { SqliteConnection } from '@/storage/SqliteConnection';
import type { TokenPair } from '@/types/api';
import type { DateTimePickerProps } from '@/types/dateTimePicker';

export type Unsubscribe = () => void;

export type TokenStore = {
  load(): Promise<TokenPair | null>;
  save(tokens: TokenPair): Promise<void>;
  clear(): Promise<void>;
};

export type Connectivity = {
  /** Reports the network link, not internet reachability. Also emits the current state. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

export type AppLifecycle = {
  subscribeToForeground(listener: () => void): Unsubscribe;
};

export type Haptics = {
  signalSuccess(): void;
  signalError(): void;
};

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'blocked';

export type Permission = {
  getState(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
  openSettings(): Promise<void>;
};

export type CameraPreviewProps = {
  isTorchOn: boolean;
  /** From 0 (none) to 1 (maximum). */
  zoom: number;
  /** Called repeatedly while a QR code is in view. */
  onScan(payload: string): void;
  onError(): void;
};

export type Camera = {
  permission: Permission;
  Preview: ComponentType<CameraPreviewProps>;
};

/** `width` and `height` are the page size in points (1/72 inch). */
export type PrintJob = { html: string; width: number; height: number };

export type Printer = {
  print(job: PrintJob): Promise<void>;
  sharePdf(job: PrintJob, fileName: string): Promise<void>;
};

export type DownloadRequest = { url: string; headers: Record<string, string> };

export type Sharing = {
  shareText(text: string): Promise<void>;
  /** Streams the response to a file, then opens the share sheet. Rejects on a non-2xx status. */
  shareDownload(request: DownloadRequest, fileName: string, mimeType: string): Promise<void>;
  /** Captures a mounted, non-collapsable view as a PNG, then opens the share sheet. */
  shareViewImage(view: View, fileName: string): Promise<void>;
};

export type LocalNotification = { id: string; title: string; body: string; triggerAt: Date };

export type Notifications = {
  permission: Permission;
  /** Cancels every scheduled notification and schedules `notifications` instead. */
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  subscribeToTap(listener: (notificationId: string) => void): Unsubscribe;
};

export type Localization = {
  /** ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  getTimeZone(): string;
};

/** Everything the app needs from the phone. The entry point passes it to `createServices`. */
export type DeviceServices = {
  openDatabase(): Promise<SqliteConnection>;
  createUuid(): string;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  camera: Camera;
  printer: Printer;
  sharing: Sharing;
  notifications: Notifications;
  localization: Localization;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
