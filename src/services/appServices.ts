import type { ComponentType } from 'react';

import type { Settings } from '@/types';

import type { PublishApi } from './publishing/publishApi';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** One directory of files that the app owns. */
export interface FileStore {
  listFileNames(): Promise<string[]>;
  readFile(fileName: string): Promise<Uint8Array>;
  writeFile(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Rejects when access to the file is denied. */
  readBytes(): Promise<Uint8Array>;
}

export interface SharedTextFile {
  fileName: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

/** The system's file picker, share sheet and print dialog. */
export interface DocumentServices {
  /** Resolves to null when the officer cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareTextFile(file: SharedTextFile): Promise<void>;
  sharePdf(fileName: string, html: string, paperSize: Settings['paperSize']): Promise<void>;
  printHtml(html: string, paperSize: Settings['paperSize']): Promise<void>;
}

export type Unsubscribe = () => void;

export interface DeviceServices {
  createUuid(): string;
  vibrate(pattern: 'finish' | 'correction' | 'signal'): void;
  playSound(sound: 'long' | 'short'): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** When false, the screen is locked in portrait. */
  setRotationAllowed(isAllowed: boolean): void;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Calls `listener` with the current state, and on each change. */
  subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: () => void): Unsubscribe;
  hideSplashScreen(): void;
}

export interface HtmlViewProps {
  html: string;
}

/** Everything that touches the device or the network. Each entry point passes its own implementations to <App>. */
export interface AppServices {
  storage: KeyValueStorage;
  backupFiles: FileStore;
  documents: DocumentServices;
  device: DeviceServices;
  publishApi: PublishApi;
  HtmlView: ComponentType<HtmlViewProps>;
  appVersion: string;
  /** Empty when the app was built without one. */
  defaultResultsSiteUrl: string;
}
