import { createElement } from 'react';

import type {
  CameraPermission,
  CrashReporter,
  DatePickerProps,
  DocumentExchange,
  PermissionStatus,
  PickedFile,
  QrScannerProps,
  TokenStore,
} from '@/types/services';

export function createFakeTokenStore(): TokenStore & { tokens: Map<string, string> } {
  const tokens = new Map<string, string>();
  return {
    tokens,
    get: async (key) => tokens.get(key) ?? null,
    set: async (key, token) => void tokens.set(key, token),
    remove: async (key) => void tokens.delete(key),
  };
}

export interface FakeCrashReporter extends CrashReporter {
  errors: unknown[];
  userId: string | null;
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reporter: FakeCrashReporter = {
    errors: [],
    userId: null,
    reportError: (error) => void reporter.errors.push(error),
    setUserId(userId) {
      reporter.userId = userId;
    },
  };
  return reporter;
}

export interface FakeCameraPermission extends CameraPermission {
  status: PermissionStatus;
  /** The user's answer to the system prompt. */
  statusAfterRequest: PermissionStatus;
  openSettingsCount: number;
}

export function createFakeCameraPermission(status: PermissionStatus = 'granted'): FakeCameraPermission {
  const permission: FakeCameraPermission = {
    status,
    statusAfterRequest: 'granted',
    openSettingsCount: 0,
    getStatus: async () => permission.status,
    async request() {
      if (permission.status === 'undetermined') permission.status = permission.statusAfterRequest;
      return permission.status;
    },
    async openSettings() {
      permission.openSettingsCount += 1;
    },
  };
  return permission;
}

export interface FakeDocumentExchange extends DocumentExchange {
  /** The file that the user picks next; null cancels the picker. */
  pickedFile: PickedFile | null;
  sharedTexts: { name: string; mimeType: string; text: string }[];
  sharedPdfs: { name: string; html: string }[];
  sharedDownloads: Parameters<DocumentExchange['shareDownload']>[0][];
  printedPages: string[];
}

export function createFakeDocumentExchange(): FakeDocumentExchange {
  const exchange: FakeDocumentExchange = {
    pickedFile: null,
    sharedTexts: [],
    sharedPdfs: [],
    sharedDownloads: [],
    printedPages: [],
    pickFile: async () => exchange.pickedFile,
    shareText: async (file) => void exchange.sharedTexts.push(file),
    sharePdf: async (file) => void exchange.sharedPdfs.push(file),
    shareDownload: async (file) => void exchange.sharedDownloads.push(file),
    print: async (html) => void exchange.printedPages.push(html),
  };
  return exchange;
}

/** A test scans with `fireEvent(screen.getByTestId('qr-scanner'), 'scan', text)`. */
export function FakeQrScanner(props: QrScannerProps) {
  return createElement('View', { ...props, testID: 'qr-scanner' });
}

/** A test picks with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
export function FakeDatePicker(props: DatePickerProps) {
  return createElement('View', props);
}
