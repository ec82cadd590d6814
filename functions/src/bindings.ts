import type { MediaRequest } from '@/domain/callables';
import type { PUSH_CHANNELS, PushData } from '@/domain/notification';
import type { PushPlatform } from '@/domain/user';

export interface StoredObject {
  path: string;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

export interface ObjectStorage {
  /** An upload URL accepts only the `mime` and `byteLength` of `request`. */
  signUrl: (request: MediaRequest, expiresInSeconds: number) => Promise<string>;
  /** Yields in path order, beginning after the path `startAfter`. */
  listObjects: (prefix: string, startAfter?: string) => AsyncIterable<StoredObject>;
  /** A path that holds no object is not an error. */
  removeObjects: (paths: readonly string[]) => Promise<void>;
}

export interface PushMessage {
  token: string;
  platform: PushPlatform;
  title: string;
  body: string;
  data: PushData;
  priority: 'high' | 'normal';
  channel: keyof typeof PUSH_CHANNELS;
}

export interface PushSender {
  /** Takes any number of messages. `deadTokens` are those that the platform no longer accepts. */
  sendBatch: (messages: readonly PushMessage[]) => Promise<{ deadTokens: string[] }>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
}

export interface ServerConfig {
  /** Receives recharge requests and reports. */
  operatorEmail: string;
  /** The address of the `openSignInLink` function, without a query. */
  signInLinkUrl: string;
  /** The app's sign-in route, without a query. The page of `openSignInLink` opens it. */
  appSignInUrl: string;
}

/** Everything outside Firebase that the functions use. An entry point hands it to `createFunctions`. */
export interface ServerBindings {
  objectStorage: ObjectStorage;
  pushSender: PushSender;
  mailer: Mailer;
  config: ServerConfig;
}
