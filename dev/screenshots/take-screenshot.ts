import type { Firestore } from 'firebase-admin/firestore';
import type { Browser, CDPSession, Page } from 'playwright-core';

import { createI18n } from '@/locales/create-i18n';
import type { Preferences } from '@/stores/preferences-store';

import { resolveProjectPath } from '../cli/paths';
import { getLoopbackUrl } from '../emulators/ports';
import { AppDriver } from './app-driver';
import { toStoreEntry, type StorageEntry } from './browser-session';
import type { Screenshot } from './plan-screenshots';

const STEP_TIMEOUT_MS = 40_000;
/** A file of the export that gives access to the app's storage without starting the app. */
const BLANK_PATH = '/metadata.json';

/** Opens a page for many screenshots. Reusing it saves starting a renderer and compiling the bundle each time. */
export async function openPage(browser: Browser): Promise<Page> {
  const page = await browser.newPage({
    baseURL: getLoopbackUrl('app'),
    deviceScaleFactor: 2,
    timezoneId: 'Asia/Seoul',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.goto(BLANK_PATH);
  return page;
}

/** Stops the app, so that it writes nothing while the next screenshot's data is restored. */
async function closeApp(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.goto(BLANK_PATH);
}

async function arrangeDevice(
  page: Page,
  devTools: CDPSession,
  screenshot: Screenshot,
  login: StorageEntry[],
): Promise<void> {
  const preferences: Preferences = { themePreference: screenshot.theme, language: screenshot.language };
  await devTools.send('Storage.clearDataForOrigin', {
    origin: getLoopbackUrl('app'),
    storageTypes: 'indexeddb,cache_storage',
  });
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      for (const { name, value } of entries) localStorage.setItem(name, value);
    },
    [...login, toStoreEntry('preferences', preferences)],
  );
  await page.setViewportSize(screenshot.viewport);
  await page.emulateMedia({ colorScheme: screenshot.theme });
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: screenshot.safeAreaInsets });
  // The error boundary follows the phone's language.
  await devTools.send('Emulation.setUserAgentOverride', {
    userAgent: await page.evaluate(() => navigator.userAgent),
    acceptLanguage: screenshot.language,
  });
}

async function arrangeState(
  app: AppDriver,
  { scenario, fontScale }: Screenshot,
  firestore: Firestore,
): Promise<void> {
  const { page } = app;
  const firestoreUrls = `${getLoopbackUrl('firestore')}/**`;
  if (scenario.state === 'loading') await page.route(firestoreUrls, () => undefined);
  if (scenario.state === 'error') await page.route(firestoreUrls, (route) => route.abort());

  await page.goto(scenario.path);
  // A browser draws a focus ring that a phone does not.
  await page.addStyleTag({ content: '* { outline: none !important; }' });
  if (fontScale !== 1) await app.applyFontScale(fontScale);
  const waitForScreen = (): Promise<void> =>
    scenario.state === 'loading' ? app.waitUntilIdle() : app.waitUntilLoaded();
  await waitForScreen();

  if (scenario.steps) {
    await scenario.steps(app);
    await waitForScreen();
  }
  if (scenario.changeData) {
    const textBeforeChange = await page.locator('body').innerText();
    await scenario.changeData(firestore);
    await page.waitForFunction((text) => document.body.innerText !== text, textBeforeChange);
    await waitForScreen();
  }
  if (scenario.state === 'offline') {
    await page.context().setOffline(true);
    await app.waitUntilIdle();
  }
}

/** Writes screenshots/<name>.png, also when a step fails or the page throws, and then rejects. */
export async function takeScreenshot(
  page: Page,
  screenshot: Screenshot,
  login: StorageEntry[],
  firestore: Firestore,
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await arrangeDevice(page, devTools, screenshot, login);
  const errors: unknown[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error));
  page.on('console', (message) => {
    // React reports an error that a boundary catches only on the console.
    if (message.type() === 'error' && /^\w*Error: /.test(message.text())) errors.push(message.text());
  });

  await arrangeState(new AppDriver(page, createI18n(screenshot.language)), screenshot, firestore).catch(
    (error: unknown) => errors.push(error),
  );
  await page.screenshot({
    path: resolveProjectPath('screenshots', `${screenshot.name}.png`),
    animations: 'disabled',
  });
  page.removeAllListeners('pageerror').removeAllListeners('console');
  await closeApp(page);
  await devTools.detach();
  const { expectedError } = screenshot.scenario;
  const messages = errors.map(String).filter((message) => !expectedError || !message.includes(expectedError));
  if (messages.length > 0) throw new Error(messages.join('\n'));
}
