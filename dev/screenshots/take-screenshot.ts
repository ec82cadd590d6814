import type { Browser, Page } from 'playwright-core';

import { createI18n } from '@/locales/create-i18n';
import type { Preferences } from '@/stores/preferences-store';

import { resolveProjectPath } from '../cli/paths';
import { getLoopbackUrl } from '../emulators/ports';
import { AppDriver } from './app-driver';
import { toStoreEntry, type StorageEntry } from './browser-session';
import type { Screenshot } from './plan-screenshots';

const STEP_TIMEOUT_MS = 20_000;

async function openPage(browser: Browser, screenshot: Screenshot, login: StorageEntry[]): Promise<Page> {
  const preferences: Preferences = { themePreference: screenshot.theme, language: screenshot.language };
  const localStorage = [
    ...login.filter(({ name }) => name !== 'preferences'),
    toStoreEntry('preferences', preferences),
  ];
  const page = await browser.newPage({
    baseURL: getLoopbackUrl('app'),
    viewport: screenshot.viewport,
    deviceScaleFactor: 2,
    colorScheme: screenshot.theme,
    locale: screenshot.language,
    timezoneId: 'Asia/Seoul',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: getLoopbackUrl('app'), localStorage }] },
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: screenshot.safeAreaInsets });
  return page;
}

async function arrangeState(app: AppDriver, { scenario }: Screenshot): Promise<void> {
  const { page } = app;
  const firestoreUrls = `${getLoopbackUrl('firestore')}/**`;
  if (scenario.state === 'loading') await page.route(firestoreUrls, () => undefined);
  if (scenario.state === 'error') await page.route(firestoreUrls, (route) => route.abort());

  await page.goto(scenario.path);
  // A browser draws a focus ring that a phone does not.
  await page.addStyleTag({ content: '* { outline: none !important; }' });
  const waitForScreen = (): Promise<void> =>
    scenario.state === 'loading' ? app.waitUntilStill() : app.waitUntilLoaded();
  await waitForScreen();

  if (scenario.steps) {
    await scenario.steps(app);
    await waitForScreen();
  }
  if (scenario.state === 'offline') {
    await page.context().setOffline(true);
    await app.waitUntilStill();
  }
}

/** Writes screenshots/<name>.png, also when a step fails or the page throws, and then rejects. */
export async function takeScreenshot(
  browser: Browser,
  screenshot: Screenshot,
  login: StorageEntry[],
): Promise<void> {
  const page = await openPage(browser, screenshot, login);
  const errors: unknown[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error));
  page.on('console', (message) => {
    // React reports an error that a boundary catches only on the console.
    if (message.type() === 'error' && /^\w*Error: /.test(message.text())) errors.push(message.text());
  });

  await arrangeState(new AppDriver(page, createI18n(screenshot.language)), screenshot).catch(
    (error: unknown) => errors.push(error),
  );
  await page.screenshot({ path: resolveProjectPath('screenshots', `${screenshot.name}.png`) });
  await page.close();
  if (errors.length > 0) throw new Error(errors.map(String).join('\n'));
}
