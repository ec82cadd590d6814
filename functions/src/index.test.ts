import { compact, uniq } from 'es-toolkit';
import type { HttpsFunction } from 'firebase-functions/v2/https';

import { CALLABLE_INPUT_SCHEMAS } from '@/domain/callables';
import rootManifest from '@/package.json';

import functionsLockfile from '../package-lock.json';
import functionsManifest from '../package.json';

/** Loads the entry point as a deploy does: without any release variable or secret. */
function loadEntryPoint() {
  return jest.requireActual<Record<string, HttpsFunction>>('./index');
}

/** The settings that a deploy reads from each function. */
function getEndpoints() {
  return Object.values(loadEntryPoint()).map(({ __endpoint }) => __endpoint);
}

test('the entry point exports every callable that the app may call', () => {
  expect(Object.keys(loadEntryPoint())).toEqual(expect.arrayContaining(Object.keys(CALLABLE_INPUT_SCHEMAS)));
});

test('the entry point exports the sign-in page, the triggers and the schedules', () => {
  const otherNames = Object.keys(loadEntryPoint()).filter((name) => !(name in CALLABLE_INPUT_SCHEMAS));

  expect(otherNames.sort()).toEqual([
    'applyAdjustment',
    'applySuspension',
    'handleBlockChange',
    'handleProjectChange',
    'handleProposalChange',
    'mailReport',
    'openSignInLink',
    'purgeAccount',
    'purgeExpiredData',
    'sendDailyDigest',
    'settleRecharge',
  ]);
});

test('every function runs in the Seoul region', () => {
  expect(uniq(getEndpoints().flatMap(({ region }) => region))).toEqual(['asia-northeast3']);
});

test('every Firestore trigger is retried after a failure', () => {
  const triggers = compact(getEndpoints().map(({ eventTrigger }) => eventTrigger));

  expect(uniq(triggers.map(({ retry }) => retry))).toEqual([true]);
});

test('the daily digest runs at 09:00 in Korea', () => {
  expect(loadEntryPoint().sendDailyDigest?.__endpoint.scheduleTrigger).toMatchObject({
    schedule: '0 9 * * *',
    timeZone: 'Asia/Seoul',
  });
});

test('a deploy installs the library versions that the tests run', () => {
  expect(rootManifest.devDependencies).toMatchObject(functionsManifest.dependencies);
});

test('the lockfile of the functions matches their package.json', () => {
  expect(functionsLockfile.packages[''].dependencies).toEqual(functionsManifest.dependencies);
});
