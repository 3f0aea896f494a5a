import { randomUUID } from 'node:crypto';

import type {
  CameraPreviewProps,
  DeviceServices,
  DownloadRequest,
  LocalNotification,
  PrintJob,
  TokenStore,
} from '@/services/device/DeviceServices';
import type { SqliteConnection } from '@/storage/SqliteConnection';
import type { TokenPair } from '@/types/api';
import type { DateTimePickerProps } from '@/types/dateTimePicker';

import { createEmitter } from './createEmitter';
import { createSqlJsConnection } from './createSqlJsConnection';
import { createStubPermission } from './createStubPermission';
import { createStubView } from './createStubView';

type StubDeviceOptions = { isConnected?: boolean; languageCodes?: string[]; timeZone?: string };

export type StubDevice = ReturnType<typeof createStubDevice>;

/**
 * A phone for Jest and Node. Its database and tokens outlive the services built on it, so passing
 * it to `createServices` again simulates a restart of the app.
 */
export function createStubDevice({
  isConnected = true,
  languageCodes = ['en'],
  timeZone = 'UTC',
}: StubDeviceOptions = {}) {
  let connection: Promise<SqliteConnection> | undefined;
  const connectivityEmitter = createEmitter<boolean>();
  const foregroundEmitter = createEmitter();
  const picker = createStubView<DateTimePickerProps>('DateTimePicker');

  const services = {
    openDatabase: () => (connection ??= createSqlJsConnection()),
    createUuid: (): string => randomUUID(),
    tokenStore: createStubTokenStore(),
    connectivity: {
      subscribe(listener: (isConnected: boolean) => void) {
        listener(isConnected);
        return connectivityEmitter.subscribe(listener);
      },
    },
    lifecycle: { subscribeToForeground: foregroundEmitter.subscribe },
    haptics: createStubHaptics(),
    camera: createStubCamera(),
    printer: createStubPrinter(),
    sharing: createStubSharing(),
    notifications: createStubNotifications(),
    localization: { getLanguageCodes: () => languageCodes, getTimeZone: () => timeZone },
    DateTimePicker: picker.StubView,
  } satisfies DeviceServices;

  return {
    ...services,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      connectivityEmitter.emit(isConnected);
    },
    emitForeground: () => foregroundEmitter.emit(),
    dateTimePicker: {
      isMounted: picker.isMounted,
      getProps: picker.getProps,
      confirm: (value: Date) => picker.getProps().onConfirm(value),
      cancel: () => picker.getProps().onCancel(),
    },
  };
}

function createStubTokenStore(): TokenStore {
  let storedTokens: TokenPair | null = null;
  return {
    load: async () => storedTokens,
    async save(tokens) {
      storedTokens = tokens;
    },
    async clear() {
      storedTokens = null;
    },
  };
}

function createStubHaptics() {
  const signals: ('success' | 'error')[] = [];
  return {
    signals,
    signalSuccess: () => void signals.push('success'),
    signalError: () => void signals.push('error'),
  };
}

function createStubCamera() {
  const preview = createStubView<CameraPreviewProps>('camera.Preview');
  return {
    permission: createStubPermission('granted'),
    Preview: preview.StubView,
    isMounted: preview.isMounted,
    getProps: preview.getProps,
    emitScan: (payload: string) => preview.getProps().onScan(payload),
    emitError: () => preview.getProps().onError(),
  };
}

function createStubPrinter() {
  const printedJobs: PrintJob[] = [];
  const sharedPdfs: { job: PrintJob; fileName: string }[] = [];
  return {
    printedJobs,
    sharedPdfs,
    async print(job: PrintJob) {
      printedJobs.push(job);
    },
    async sharePdf(job: PrintJob, fileName: string) {
      sharedPdfs.push({ job, fileName });
    },
  };
}

function createStubSharing() {
  const sharedTexts: string[] = [];
  const sharedDownloads: { request: DownloadRequest; fileName: string; mimeType: string }[] = [];
  const sharedImageFileNames: string[] = [];
  return {
    sharedTexts,
    sharedDownloads,
    sharedImageFileNames,
    async shareText(text: string) {
      sharedTexts.push(text);
    },
    async shareDownload(request: DownloadRequest, fileName: string, mimeType: string) {
      sharedDownloads.push({ request, fileName, mimeType });
    },
    async shareViewImage(_view: unknown, fileName: string) {
      sharedImageFileNames.push(fileName);
    },
  };
}

function createStubNotifications() {
  const scheduled: LocalNotification[] = [];
  const tapEmitter = createEmitter<string>();
  return {
    permission: createStubPermission('undetermined'),
    scheduled,
    async replaceScheduled(notifications: LocalNotification[]) {
      scheduled.splice(0, scheduled.length, ...notifications);
    },
    subscribeToTap: tapEmitter.subscribe,
    emitTap: tapEmitter.emit,
  };
}
