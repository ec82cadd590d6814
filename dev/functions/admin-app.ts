import { initializeApp, type App } from 'firebase-admin/app';

/** With `projectId` and `serviceAccountId` given, the Admin SDK never asks a cloud metadata server for them. */
export function createEmulatorAdminApp(projectId: string, appName?: string): App {
  return initializeApp({ projectId, serviceAccountId: `functions@${projectId}.example.com` }, appName);
}
