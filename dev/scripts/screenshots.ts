import { parseArgs } from 'node:util';

import { mapValues, memoize } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Page } from 'playwright-core';

import { assertPortIsFree } from '../cli/preflight';
import { addCleanup, runScript } from '../cli/run-script';
import {
  assertEmulatorsAreRunning,
  clearAuthAccounts,
  clearFirestore,
  setTriggersEnabled,
} from '../emulators/emulator-api';
import { applyEmulatorEnvironment } from '../emulators/environment';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../emulators/ports';
import { startEmulators } from '../emulators/start-emulators';
import { createEmulatorAdminApp } from '../functions/admin-app';
import { captureLogin, getAccountEmail, launchBrowser } from '../screenshots/browser-session';
import { readSnapshot, restoreSnapshot } from '../screenshots/firestore-snapshot';
import { padTextFields } from '../screenshots/long-text';
import { groupIntoBatches, planScreenshots, type Screenshot } from '../screenshots/plan-screenshots';
import { exportPreview, servePreview } from '../screenshots/preview-server';
import { NO_PROFILE_ACCOUNT } from '../screenshots/scenario';
import { openPage, takeScreenshot } from '../screenshots/take-screenshot';
import { seedEmulators } from '../seed/seed-emulators';
import { TEST_PASSWORD } from '../seed/test-logins';

runScript(async () => {
  const { values: flags, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: { 'skip-export': { type: 'boolean' }, 'reuse-emulators': { type: 'boolean' } },
  });
  const screenshots = await planScreenshots(filters);
  await assertPortIsFree('app', LOOPBACK_HOST);
  await Promise.all([
    flags['skip-export'] ? null : exportPreview(),
    flags['reuse-emulators'] ? null : startEmulators(),
  ]);
  await servePreview();

  await assertEmulatorsAreRunning();
  applyEmulatorEnvironment();
  const adminApp = createEmulatorAdminApp(EMULATOR_PROJECT_ID, 'screenshots');
  const firestore = getFirestore(adminApp);
  await clearFirestore();
  await clearAuthAccounts();
  await seedEmulators();
  await setTriggersEnabled(false);
  if (flags['reuse-emulators']) addCleanup(() => setTriggersEnabled(true));
  await getAuth(adminApp).createUser({
    uid: NO_PROFILE_ACCOUNT,
    email: getAccountEmail(NO_PROFILE_ACCOUNT),
    password: TEST_PASSWORD,
  });
  const seed = await readSnapshot(firestore);
  const longTextSeed = mapValues(seed, padTextFields);

  const browser = await launchBrowser();
  const getLogin = memoize((userId: string) => captureLogin(browser, userId));
  const getPage = memoize<(indexInBatch: number) => Promise<Page>>(() => openPage(browser));
  const failedNames: string[] = [];
  async function runScenario(screenshot: Screenshot, indexInBatch: number): Promise<void> {
    const { account, prepare } = screenshot.scenario;
    try {
      const login = account === undefined ? [] : await getLogin(account);
      await prepare?.(firestore);
      await takeScreenshot(await getPage(indexInBatch), screenshot, login, firestore);
      console.log(`screenshots/${screenshot.name}.png`);
    } catch (error) {
      failedNames.push(screenshot.name);
      console.error(`${screenshot.name} failed: ${String(error)}`);
    }
  }
  for (const batch of groupIntoBatches(screenshots)) {
    await restoreSnapshot(firestore, batch.some(({ hasLongText }) => hasLongText) ? longTextSeed : seed);
    await Promise.all(batch.map(runScenario));
  }
  if (failedNames.length > 0) throw new Error(`These screenshots failed: ${failedNames.join(', ')}`);
});
