import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

import type { CreateDetector } from './detector';
import type { SpatialSession } from './spatialSession';

/** The app's private files. Paths are relative, with `/`; writing creates parent directories. */
export interface FileStore {
  /** Null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  readBytes(path: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  /** Replaces the file atomically. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  append(path: string, text: string): Promise<void>;
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a whole directory; a missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Bytes in a file or a whole directory; null when the path does not exist. */
  getSize(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** A URI that image and video components can load. */
  getUri(path: string): Promise<string>;
}

/** Secrets, kept in the platform's keychain. */
export interface TokenStore {
  get(key: string): Promise<string | null>;
  set(key: string, token: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
  setUserId(userId: string | null): void;
}

/** `blocked`: only the system's Settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'blocked';

export interface CameraPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Files that enter and leave the app through the system's picker, share sheet and printer. */
export interface DocumentExchange {
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareText(file: { name: string; mimeType: string; text: string }): Promise<void>;
  sharePdf(file: { name: string; html: string }): Promise<void>;
  /** Downloads `url` and shares the result; rejects unless the response is a success. */
  shareDownload(file: {
    name: string;
    mimeType: string;
    url: string;
    headers: Record<string, string>;
  }): Promise<void>;
  print(html: string): Promise<void>;
}

export interface QrScannerProps extends ViewProps {
  onScan(text: string): void;
}

export interface DatePickerProps {
  accessibilityLabel: string;
  value: Date;
  onChange(value: Date): void;
}

/** Everything that differs between a phone and the browser preview. */
export interface Services {
  spatialSession: SpatialSession;
  createDetector: CreateDetector;
  fileStore: FileStore;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  cameraPermission: CameraPermission;
  documentExchange: DocumentExchange;
  QrScanner: ComponentType<QrScannerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  server: {
    /** Offered at sign-in; null when the build has no server of its own. */
    defaultUrl: string | null;
    /** Whether account tokens may travel over plain HTTP, as in development builds. */
    allowsCleartext: boolean;
  };
}
