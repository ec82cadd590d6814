import { retry } from 'es-toolkit';

import { findAuthUser } from '@/functions/src/accounts/auth-users';
import { deleteAccount } from '@/functions/src/accounts/delete-account';
import { createDesigner } from '@/tests/support/server/accounts';
import { createOpenProject } from '@/tests/support/server/marketplace';
import { getUser } from '@/tests/support/server/queries';
import { createTestServer, getEmulatorServer } from '@/tests/support/server/test-server';

const server = createTestServer();

afterEach(() => jest.restoreAllMocks());

test('deleteAccount disables the Auth user at once', async () => {
  const designer = await createDesigner(server);

  await designer.call(deleteAccount, {});

  expect(await server.auth.getUser(designer.id)).toMatchObject({ disabled: true });
});

test('deleteAccount revokes the refresh tokens', async () => {
  const designer = await createDesigner(server);
  const revokeRefreshTokens = jest.spyOn(server.auth, 'revokeRefreshTokens');

  await designer.call(deleteAccount, {});

  expect(revokeRefreshTokens).toHaveBeenCalledWith(designer.id);
});

test('deleteAccount stops pushes at once', async () => {
  const designer = await createDesigner(server);

  await designer.call(deleteAccount, {});

  expect(await getUser(server, designer.id)).toMatchObject({ pushToken: null });
});

test('deleteAccount makes the callables refuse the token that the user still holds', async () => {
  const designer = await createDesigner(server);

  await designer.call(deleteAccount, {});

  await expect(createOpenProject(server, { designer })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('deleteAccount refuses a caller who is signed out', async () => {
  await expect(deleteAccount(server, { login: null, data: {} })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test("deleteAccount refuses another user's id", async () => {
  const { login } = await createDesigner(server);

  await expect(deleteAccount(server, { login, data: { userId: 'other' } })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('deleteAccount starts the purgeAccount trigger', async () => {
  const emulatorServer = getEmulatorServer();
  const designer = await createDesigner(emulatorServer);

  await designer.call(deleteAccount, {});

  await retry(async () => expect(await findAuthUser(emulatorServer, { uid: designer.id })).toBeNull(), {
    retries: 300,
    delay: 100,
  });
});
