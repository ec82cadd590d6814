import { createHash } from 'node:crypto';

import { range } from 'es-toolkit';

import { getReceivedMails } from '@/dev/emulators/emulator-api';
import { createDevMailer } from '@/dev/functions/dev-mailer';
import type { Language } from '@/domain/catalog';
import { getErrorCode } from '@/domain/errors';
import { redeemLink } from '@/functions/src/accounts/redeem-link';
import { requestSignInLink } from '@/functions/src/accounts/request-sign-in-link';
import { createProfile } from '@/functions/src/profiles/create-profile';
import { registerPushToken } from '@/functions/src/profiles/register-push-token';
import {
  buildProfile,
  createAccount,
  createDesigner,
  createId,
  type TestAccount,
} from '@/tests/support/server/accounts';
import { signInWithPassword, signInWithToken } from '@/tests/support/server/auth-api';
import { captureErrorLogs } from '@/tests/support/server/error-logs';
import { getOutcome } from '@/tests/support/server/outcome';
import { getUser } from '@/tests/support/server/queries';
import { getEmulatorServer, type TestServer } from '@/tests/support/server/test-server';

const MINUTE_MS = 60_000;

// The Auth emulator signs users in only to its default project.
const emulatorServer = getEmulatorServer();
let clockOffsetMs = 0;
const server = {
  ...emulatorServer,
  clock: { now: () => Date.now() + clockOffsetMs },
  bindings: { ...emulatorServer.bindings, mailer: createDevMailer() },
};

afterEach(() => {
  clockOffsetMs = 0;
  jest.restoreAllMocks();
});

const createEmail = () => `${createId('new')}@example.com`;

function requestLink(email: string, language: Language = 'en') {
  return requestSignInLink(server, { login: null, data: { email, language } });
}

async function requestFiveLinks(email: string) {
  for (let count = 0; count < 5; count++) await requestLink(email).catch(getErrorCode);
}

function redeemCode(code: unknown) {
  return redeemLink(server, { login: null, data: { code } });
}

async function receiveLink(email: string) {
  await requestLink(email);
  return (await getReceivedMails(email)).at(-1)?.links[0] ?? '';
}

async function receiveCode(email: string) {
  return new URL(await receiveLink(email)).searchParams.get('code') ?? '';
}

describe('requestSignInLink', () => {
  test.each([
    ['en', 'Your Gyeol sign-in link'],
    ['ko', '결 로그인 링크를 보내 드려요'],
  ] as const)('mails the link in %s, as text and as a button', async (language, expectedSubject) => {
    const email = createEmail();

    await requestLink(email, language);

    const [mail] = await getReceivedMails(email);
    expect(mail?.subject).toBe(expectedSubject);
    expect(mail?.links).toEqual([
      expect.stringMatching(`/openSignInLink\\?lang=${language}&code=[0-9a-f]{64}$`),
    ]);
    expect(mail?.html).toContain(`href="${mail?.links[0]?.replace('&', '&amp;') ?? ''}"`);
  });

  test('answers the same for a known and an unknown address', async () => {
    const { email } = await createAccount(server);

    expect([await requestLink(email), await requestLink(createEmail())]).toEqual([null, null]);
  });

  test('stores the hash of the code and not the code', async () => {
    const code = await receiveCode(createEmail());

    const stored = await server.firestore
      .doc(`signInCodes/${createHash('sha256').update(code).digest('hex')}`)
      .get();

    expect(Object.keys(stored.data() ?? {}).sort()).toEqual([
      'createdAt',
      'email',
      'expiresAt',
      'redeemedAt',
    ]);
  });

  test('refuses the sixth link of an hour, however the address is typed', async () => {
    const email = createEmail();
    await requestFiveLinks(email);

    await expect(requestLink(` ${email.toUpperCase()} `)).rejects.toMatchObject({ code: 'link-limit' });
  });

  test('sends a sixth link after an hour', async () => {
    const email = createEmail();
    await requestFiveLinks(email);
    clockOffsetMs = 60 * MINUTE_MS;

    await requestLink(email);

    expect(await getReceivedMails(email)).toHaveLength(6);
  });

  test.each(['', 'name', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
    'refuses the address %j',
    async (email) => {
      await expect(requestLink(email)).rejects.toMatchObject({ code: 'invalid-input' });
    },
  );

  describe('when SMTP is down', () => {
    function simulateSmtpOutage(email: string) {
      jest.spyOn(server.bindings.mailer, 'sendMail').mockRejectedValue(new Error(`451 ${email} deferred`));
      return captureErrorLogs();
    }

    test('refuses with mail-failed, without using up the hourly limit', async () => {
      const email = createEmail();
      simulateSmtpOutage(email);
      await requestFiveLinks(email);

      await expect(requestLink(email)).rejects.toMatchObject({ code: 'mail-failed' });
    });

    test('logs the failure without the address', async () => {
      const email = createEmail();
      const logs = simulateSmtpOutage(email);

      await requestLink(email).catch(getErrorCode);

      expect(logs).toEqual([['requestSignInLink failed', { errorName: 'Error' }]]);
    });
  });
});

describe('openSignInLink', () => {
  test('links to the sign-in route of the app with the code', async () => {
    const link = await receiveLink(createEmail());

    const html = await (await fetch(link)).text();

    expect(html).toContain(`/sign-in?code=${link.slice(-64)}"`);
  });

  test('does not spend the code', async () => {
    const link = await receiveLink(createEmail());
    await fetch(link);

    await expect(redeemCode(link.slice(-64))).resolves.toMatchObject({ wasPasswordReset: false });
  });

  test('forbids caching and referrers', async () => {
    const { headers } = await fetch(await receiveLink(createEmail()));

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  test.each([
    ['lang=en', 'This link is incomplete'],
    ['lang=ko&code=abc', '링크가 올바르지 않아요'],
    ['lang=fr&code=1&code=2', '링크가 올바르지 않아요'],
    ['lang=en&code="><b>', 'This link is incomplete'],
  ])('explains the malformed query %s', async (query, expectedHeading) => {
    const response = await fetch(`${server.bindings.config.signInLinkUrl}?${query}`);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain(`>${expectedHeading}</h1>`);
  });
});

describe('redeemLink', () => {
  test('creates a verified account for a new address', async () => {
    const email = createEmail();

    const { customToken } = await redeemCode(await receiveCode(email));

    const { userId } = await signInWithToken(customToken);
    expect(await server.auth.getUser(userId)).toMatchObject({ email, emailVerified: true });
  });

  test('keeps the password of a verified account', async () => {
    const account = await createDesigner(server);
    await server.auth.updateUser(account.id, { emailVerified: true });

    const { wasPasswordReset } = await redeemCode(await receiveCode(account.email));

    expect(wasPasswordReset).toBe(false);
    expect(await signInWithPassword(account)).toMatchObject({ userId: account.id });
  });

  test('accepts one of two simultaneous uses of a code', async () => {
    const code = await receiveCode(createEmail());

    const results = await Promise.all(range(2).map(() => getOutcome(redeemCode(code))));

    expect(results.sort()).toEqual(['link-invalid', 'ok']);
  });

  test.each([
    [14, 'ok'],
    [15, 'link-expired'],
  ])('after %d minutes gives %s', async (minuteCount, expectedResult) => {
    const code = await receiveCode(createEmail());
    clockOffsetMs = minuteCount * MINUTE_MS;

    expect(await getOutcome(redeemCode(code))).toBe(expectedResult);
  });

  test.each([
    ['', 'link-invalid'],
    ['../users/designer', 'link-invalid'],
    [7, 'invalid-input'],
  ])('refuses the code %j with %s', async (code, expectedCode) => {
    await expect(redeemCode(code)).rejects.toMatchObject({ code: expectedCode });
  });

  test('refuses a disabled account', async () => {
    const account = await createDesigner(server);
    await server.auth.updateUser(account.id, { disabled: true });

    await expect(redeemCode(await receiveCode(account.email))).rejects.toMatchObject({
      code: 'account-disabled',
    });
  });
});

describe('redeemLink into an unverified account', () => {
  async function claimAccount(
    createEarlierAccount: (server: TestServer) => Promise<TestAccount> = createDesigner,
  ) {
    const account = await createEarlierAccount(server);
    return { account, ...(await redeemCode(await receiveCode(account.email))) };
  }

  test('replaces the password and says so', async () => {
    const { account, wasPasswordReset } = await claimAccount();

    expect(wasPasswordReset).toBe(true);
    await expect(signInWithPassword(account)).rejects.toThrow('INVALID_LOGIN_CREDENTIALS');
  });

  test('marks the address verified', async () => {
    const { account } = await claimAccount();

    expect(await server.auth.getUser(account.id)).toMatchObject({ emailVerified: true });
  });

  test('ends an earlier login, even one of the same second', async () => {
    const { account } = await claimAccount();

    await expect(account.call(registerPushToken, { registration: null })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('ends an earlier login that predates the profile', async () => {
    const { account, customToken } = await claimAccount(createAccount);
    const data = { profile: buildProfile(), language: 'en', hasAcceptedTerms: true };
    await createProfile(server, { login: await signInWithToken(customToken), data });

    await expect(account.call(registerPushToken, { registration: null })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('stops pushes to the earlier device', async () => {
    const { account } = await claimAccount();

    expect(await getUser(server, account.id)).toMatchObject({ pushToken: null });
  });

  test('gives a login that the callables accept', async () => {
    const { customToken } = await claimAccount();

    const login = await signInWithToken(customToken);

    expect(await registerPushToken(server, { login, data: { registration: null } })).toBeNull();
  });
});
