import { createProfile } from '@/functions/src/profiles/create-profile';
import { registerPushToken } from '@/functions/src/profiles/register-push-token';
import { buildProfile, createAccount, createDesigner, createRep } from '@/tests/support/server/accounts';
import { getUser, getWalletBalance } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

function buildInput(role: 'designer' | 'rep') {
  return { profile: buildProfile({ role }), language: 'ko', hasAcceptedTerms: true } as const;
}

describe('createProfile', () => {
  test('stores a profile that has no phone', async () => {
    const account = await createAccount(server);

    await account.call(createProfile, buildInput('designer'));

    expect(await getUser(server, account.id)).toMatchObject({
      role: 'designer',
      phone: null,
      language: 'ko',
    });
  });

  test.each([
    ['rep', 0],
    ['designer', undefined],
  ] as const)('leaves a %s with the wallet balance %s', async (role, expectedBalance) => {
    const account = await createAccount(server);

    await account.call(createProfile, buildInput(role));

    expect(await getWalletBalance(server, account.id)).toBe(expectedBalance);
  });

  test('keeps the balance when it is retried', async () => {
    const rep = await createRep(server, { balance: 25 });

    await rep.call(createProfile, buildInput('rep'));

    expect(await getWalletBalance(server, rep.id)).toBe(25);
  });

  test('refuses a second role', async () => {
    const designer = await createDesigner(server);

    await expect(designer.call(createProfile, buildInput('rep'))).rejects.toHaveProperty(
      'code',
      'profile-exists',
    );
  });

  test('refuses a disabled Auth user', async () => {
    const account = await createAccount(server);
    await server.auth.updateUser(account.id, { disabled: true });

    await expect(account.call(createProfile, buildInput('rep'))).rejects.toHaveProperty(
      'code',
      'account-disabled',
    );
  });

  test('refuses a deleted Auth user', async () => {
    const account = await createAccount(server);
    await server.auth.deleteUser(account.id);

    await expect(account.call(createProfile, buildInput('rep'))).rejects.toHaveProperty(
      'code',
      'unauthenticated',
    );
  });

  describe('after the logins of an account without a profile are revoked', () => {
    async function createRevokedLogin() {
      const { id, login } = await createAccount(server);
      await server.auth.revokeRefreshTokens(id);
      return {
        revokedLogin: { ...login, authTimeSeconds: login.authTimeSeconds - 60 },
        newLogin: { ...login, authTimeSeconds: login.authTimeSeconds + 60 },
      };
    }

    test('refuses the revoked login', async () => {
      const { revokedLogin } = await createRevokedLogin();

      const request = createProfile(server, { login: revokedLogin, data: buildInput('rep') });

      await expect(request).rejects.toHaveProperty('code', 'unauthenticated');
    });

    test('does not make the revoked login valid again', async () => {
      const { revokedLogin, newLogin } = await createRevokedLogin();
      await createProfile(server, { login: newLogin, data: buildInput('rep') });

      const request = registerPushToken(server, { login: revokedLogin, data: { registration: null } });

      await expect(request).rejects.toHaveProperty('code', 'unauthenticated');
    });
  });
});

describe('registerPushToken', () => {
  const registration = { token: 'device-1', platform: 'android' } as const;

  test('stores the token and its platform', async () => {
    const rep = await createRep(server);

    await rep.call(registerPushToken, { registration });

    expect(await getUser(server, rep.id)).toMatchObject({ pushToken: 'device-1', pushPlatform: 'android' });
  });

  test('takes the token from the account that held it', async () => {
    const previousHolder = await createDesigner(server, { pushToken: 'device-1' });
    const rep = await createRep(server);

    await rep.call(registerPushToken, { registration });

    expect(await getUser(server, previousHolder.id)).toMatchObject({ pushToken: null, pushPlatform: null });
  });

  test('clears the token for a null registration', async () => {
    const rep = await createRep(server);

    await rep.call(registerPushToken, { registration: null });

    expect(await getUser(server, rep.id)).toMatchObject({ pushToken: null, pushPlatform: null });
  });
});
