import { chromium, type Browser } from 'playwright-core';

import type { Session } from '@/stores/session-store';

import { findProgram } from '../cli/preflight';
import { addCleanup } from '../cli/run-script';
import { getLoopbackUrl, LOOPBACK_HOST } from '../emulators/ports';
import { TEST_PASSWORD } from '../seed/test-logins';

export interface StorageEntry {
  name: string;
  value: string;
}

/** The entry in which zustand persists the store `name`. */
export function toStoreEntry(name: string, state: object): StorageEntry {
  return { name, value: JSON.stringify({ state, version: 0 }) };
}

export async function launchBrowser(): Promise<Browser> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await findProgram('chromium')),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  addCleanup(() => browser.close());
  return browser;
}

export function getAccountEmail(userId: string): string {
  return `${userId}@example.com`;
}

/** Returns the app's storage after a sign-in, with the profile as the only saved data. */
export async function captureLogin(browser: Browser, userId: string): Promise<StorageEntry[]> {
  const mirrorPrefix = `mirror:${userId}:`;
  const profileKey = `${mirrorPrefix}users/${userId}`;

  const page = await browser.newPage();
  page.on('pageerror', console.error);
  await page.goto(getLoopbackUrl('app'));
  await page.waitForFunction(() => 'gyeol' in window);
  await page.evaluate(({ email, password }) => window.gyeol.signIn(email, password), {
    email: getAccountEmail(userId),
    password: TEST_PASSWORD,
  });
  const session: Session = { account: { userId, email: getAccountEmail(userId) } };
  await page.evaluate(
    ({ name, value }) => localStorage.setItem(name, value),
    toStoreEntry('session', session),
  );
  await page.goto(getLoopbackUrl('app'));
  await page.waitForFunction((key) => key in localStorage, profileKey);
  const { origins } = await page.context().storageState();
  await page.close();

  return origins
    .flatMap((origin) => origin.localStorage)
    .filter(
      ({ name }) => !name.startsWith(mirrorPrefix) || [profileKey, `${mirrorPrefix}#index`].includes(name),
    );
}
