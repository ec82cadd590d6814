import type { ComponentType } from 'react';

import type { CalendarDate } from '@/domain/calendar-date';
import type { MediaMimeType } from '@/domain/media';
import type { PushData } from '@/domain/notification';
import type { PushPlatform } from '@/domain/user';

import type { FirebaseClient } from './firebase/client';

/** Remote storage of project, proposal and brand files, addressed by storage path. */
export interface MediaStore {
  /** The extension of `path` (`.jpg` or `.pdf`) gives the type. `onProgress` receives 0 to 1. */
  upload(localUri: string, path: string, onProgress?: (fraction: number) => void): Promise<void>;
  getUrl(path: string): Promise<string>;
  /** Succeeds when `path` does not exist. */
  remove(path: string): Promise<void>;
}

export interface PushRegistration {
  token: string;
  platform: PushPlatform;
}

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export interface PushService {
  /**
   * Prompts at most once per launch, and resolves to `null` while notifications are refused.
   * `channelNames` label Android's channels.
   */
  register(channelNames: { priority: string; default: string }): Promise<PushRegistration | null>;
  /** Calls `handler` for a push that arrives in the foreground. Returns the unsubscribe function. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** Calls `handler` for a tapped push, including, once, the push that launched the app. */
  onOpen(handler: (message: PushMessage) => void): () => void;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and with each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface PickedFile {
  uri: string;
  fileName: string | null;
  byteLength: number;
}

export interface FilePicker {
  /** Resolves to an empty list when the user cancels. */
  pickImages(maxCount: number): Promise<PickedFile[] | 'permission-denied'>;
  pickPdfs(): Promise<PickedFile[]>;
}

export interface ProcessedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageProcessor {
  /** Writes an upright JPEG on white, without metadata and never enlarged. Rejects for an unreadable file. */
  convertToJpeg(uri: string, options: { maxLongEdge: number; quality: number }): Promise<ProcessedImage>;
}

/** Files in the app's own storage, addressed by a relative `key`, because iOS moves that directory on updates. */
export interface FileStorage {
  /** Copies a local file, or downloads an HTTP(S) URL, to `key`. */
  importFile(sourceUri: string, key: string): Promise<void>;
  writeBase64(key: string, base64: string): Promise<void>;
  readBase64(key: string): Promise<string>;
  /** Resolves to `null` when `key` does not exist. */
  getUri(key: string): Promise<string | null>;
  /** Removes the file `key`, or every file below `key` when it ends with `/`. Succeeds when there is none. */
  remove(key: string): Promise<void>;
}

export interface PhotoLibrary {
  /** Asks for add-only permission when needed. */
  saveImage(localUri: string): Promise<'saved' | 'permission-denied'>;
}

export type SharedMimeType =
  MediaMimeType | 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface DocumentService {
  /** Renders `html` on A4 pages and resolves to the URI of the PDF. */
  printToPdf(html: string): Promise<string>;
  shareFile(localUri: string, mime: SharedMimeType): Promise<void>;
  /** Opens the file in the phone's viewer. */
  openPdf(localUri: string): Promise<void>;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface DeviceBindings {
  networkMonitor: NetworkMonitor;
  filePicker: FilePicker;
  imageProcessor: ImageProcessor;
  fileStorage: FileStorage;
  photoLibrary: PhotoLibrary;
  documentService: DocumentService;
}

/** Everything outside the app, as an entry point hands it in. */
export interface AppBindings extends DeviceBindings {
  firebase: FirebaseClient;
  mediaStore: MediaStore;
  pushService: PushService;
  DatePicker: ComponentType<DatePickerProps>;
}
