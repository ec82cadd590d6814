import type { AppDriver } from '../app-driver';
import { NO_PROFILE_ACCOUNT, withGenericStates, type Scenario } from '../scenario';

async function signInWithWrongPassword(app: AppDriver): Promise<void> {
  await app.fill(app.t('auth.email'), 'designer@example.com');
  await app.page.getByLabel(app.t('auth.password'), { exact: true }).fill('not the password');
  await app.press(app.t('auth.signIn'));
  await app.findElement(app.t('errors.invalid-credentials'));
}

async function clearSavedProfile(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith('mirror:')) localStorage.removeItem(key);
  });
  await app.page.reload();
  await app.findElement(app.t('auth.profileUnavailable.title'));
}

const signedOutScenarios: Scenario[] = [
  { screen: 'welcome', state: 'content', path: '/welcome' },
  { screen: 'welcome', state: 'invalid', path: '/welcome', steps: (app) => app.press(app.t('auth.signIn')) },
  { screen: 'welcome', state: 'refused', path: '/welcome', steps: signInWithWrongPassword },
  { screen: 'create-account', state: 'content', path: '/create-account' },
  {
    screen: 'create-account',
    state: 'invalid',
    path: '/create-account',
    steps: (app) => app.press(app.t('auth.signUp.submit')),
  },
  { screen: 'request-link', state: 'content', path: '/request-link' },
  {
    screen: 'request-link',
    state: 'sent',
    path: '/request-link?email=designer@example.com',
    steps: async (app) => {
      await app.press(app.t('auth.link.submit'));
      await app.findElement(app.t('auth.checkMail'));
    },
  },
  { screen: 'reset-password', state: 'content', path: '/reset-password' },
  {
    screen: 'sign-in-link',
    state: 'refused',
    path: '/sign-in?code=used',
    steps: async (app) => {
      await app.findElement(app.t('auth.redeem.newLink'));
    },
  },
  { screen: 'terms', state: 'content', path: '/legal/terms' },
  { screen: 'privacy', state: 'content', path: '/legal/privacy' },
  { screen: 'not-found', state: 'content', path: '/no/such/screen' },
];

const repSetup = {
  screen: 'profile-setup-rep',
  account: NO_PROFILE_ACCOUNT,
  path: '/profile-setup?role=rep',
};
const profileScenarios: Scenario[] = [
  { screen: 'role-select', state: 'content', account: NO_PROFILE_ACCOUNT, path: '/role' },
  {
    screen: 'profile-setup-designer',
    state: 'content',
    account: NO_PROFILE_ACCOUNT,
    path: '/profile-setup?role=designer',
  },
  { ...repSetup, state: 'content' },
  { ...repSetup, state: 'invalid', steps: (app) => app.press(app.t('profile.start')) },
  { ...repSetup, state: 'terms', steps: (app) => app.scrollBy(2000) },
  { screen: 'profile-unavailable', state: 'error', account: 'rep', path: '/', steps: clearSavedProfile },
  { screen: 'edit-profile', state: 'content', account: 'rep', path: '/profile' },
  { screen: 'edit-profile', state: 'offline', account: 'rep', path: '/profile' },
  {
    screen: 'edit-profile',
    state: 'discard-dialog',
    account: 'rep',
    path: '/rep/more',
    steps: async (app) => {
      await app.press(app.t('profile.editTitle'));
      await app.fill(app.t('profile.company'), '새 회사');
      await app.press(app.t('common.back'));
    },
  },
];

const repSettings = { screen: 'settings-rep', account: 'rep', path: '/rep/settings' };
const settingsScenarios: Scenario[] = [
  { screen: 'sign-in-link', state: 'signed-in', account: 'rep', path: '/sign-in?code=other' },
  { screen: 'more', state: 'content', account: 'rep', path: '/rep/more' },
  { screen: 'settings-designer', state: 'content', account: 'designer', path: '/designer/settings' },
  { ...repSettings, state: 'content' },
  { ...repSettings, state: 'offline', steps: (app) => app.scrollBy(2000) },
  { ...repSettings, state: 'deletion-dialog', steps: (app) => app.press(app.t('settings.deletion.open')) },
  ...withGenericStates({ screen: 'inbox', account: 'rep', path: '/notifications' }),
  { screen: 'inbox', state: 'empty', account: 'designer-empty', path: '/notifications' },
];

export const scenarios: Scenario[] = [...signedOutScenarios, ...profileScenarios, ...settingsScenarios];
