import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';

import { once } from 'es-toolkit';

import { EMULATOR_PROJECT_ID } from '@/dev/emulators/ports';
import { createEmulatorAdminApp } from '@/dev/functions/admin-app';
import { DEV_SERVER_CONFIG } from '@/dev/functions/dev-config';
import { createFakeObjectStorage, type FakeObjectStorage } from '@/dev/functions/fake-object-storage';
import type { Mail, PushMessage } from '@/functions/src/bindings';
import { createServerContext, type ServerContext } from '@/functions/src/core/context';

/** A server context with fakes. To simulate an outage, replace a method of `bindings` with `jest.spyOn`. */
export interface TestServer extends ServerContext {
  projectId: string;
  objectStorage: FakeObjectStorage;
  /** What handlers sent in this process. The emulator's triggers record theirs in `getRecordedPushes`. */
  sentPushes: PushMessage[];
  sentMails: Mail[];
  advanceClock: (durationMs: number) => void;
}

/** `npm test` checks the index usage of each Firestore project that is listed in this file. */
function recordProjectId(projectId: string) {
  const filePath = process.env.GYEOL_PROJECT_IDS_FILE;
  if (filePath) appendFileSync(filePath, `${projectId}\n`);
}

/** By default the server has a project of its own: it starts empty, and no trigger fires for its writes. */
export function createTestServer(projectId = `demo-${randomUUID().slice(0, 18)}`): TestServer {
  recordProjectId(projectId);
  const objectStorage = createFakeObjectStorage();
  const sentPushes: PushMessage[] = [];
  const sentMails: Mail[] = [];
  let clockOffsetMs = 0;

  const context = createServerContext(
    createEmulatorAdminApp(projectId, randomUUID()),
    {
      objectStorage,
      pushSender: {
        sendBatch(messages) {
          sentPushes.push(...messages);
          return Promise.resolve({ deadTokens: [] });
        },
      },
      mailer: {
        sendMail(mail) {
          sentMails.push(mail);
          return Promise.resolve();
        },
      },
      config: DEV_SERVER_CONFIG,
    },
    { now: () => Date.now() + clockOffsetMs },
  );
  return {
    ...context,
    projectId,
    objectStorage,
    sentPushes,
    sentMails,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
  };
}

/** The project that the app under test uses. The Functions emulator runs the triggers of its writes. */
export const getEmulatorServer = once(() => createTestServer(EMULATOR_PROJECT_ID));
