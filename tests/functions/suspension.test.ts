import { applySuspension } from '@/functions/src/accounts/apply-suspension';
import { deleteAccount } from '@/functions/src/accounts/delete-account';
import { createDesigner, type TestAccount } from '@/tests/support/server/accounts';
import { createOpenProject } from '@/tests/support/server/marketplace';
import { createTestServer } from '@/tests/support/server/test-server';

const server = createTestServer();
let designer: TestAccount;

beforeEach(async () => {
  designer = await createDesigner(server);
});
afterEach(() => jest.restoreAllMocks());

async function suspendAccount(userId: string) {
  await server.firestore.doc(`suspensions/${userId}`).set({ reason: 'spam' });
  await applySuspension(server, userId);
}

async function restoreAccount(userId: string) {
  await server.firestore.doc(`suspensions/${userId}`).delete();
  await applySuspension(server, userId);
}

test('a suspension disables the Auth user', async () => {
  await suspendAccount(designer.id);

  expect(await server.auth.getUser(designer.id)).toMatchObject({ disabled: true });
});

test('a suspension ends the login that the user still holds', async () => {
  await suspendAccount(designer.id);

  await expect(createOpenProject(server, { designer })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a repeated event keeps the account suspended', async () => {
  await suspendAccount(designer.id);

  await applySuspension(server, designer.id);

  expect(await server.auth.getUser(designer.id)).toMatchObject({ disabled: true });
});

test('a suspension that stopped after disabling the Auth user ends the login when it is rerun', async () => {
  jest.spyOn(server.auth, 'revokeRefreshTokens').mockRejectedValueOnce(new Error('Auth is down.'));
  await expect(suspendAccount(designer.id)).rejects.toThrow('Auth is down.');

  await applySuspension(server, designer.id);

  await expect(createOpenProject(server, { designer })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the event of a suspension that arrives after its deletion leaves the Auth user enabled', async () => {
  await suspendAccount(designer.id);
  await restoreAccount(designer.id);

  await applySuspension(server, designer.id);

  expect(await server.auth.getUser(designer.id)).toMatchObject({ disabled: false });
});

test('deleting the suspension enables the Auth user', async () => {
  await suspendAccount(designer.id);

  await restoreAccount(designer.id);

  expect(await server.auth.getUser(designer.id)).toMatchObject({ disabled: false });
});

test('deleting the suspension does not enable an account that is being deleted', async () => {
  await designer.call(deleteAccount, {});

  await restoreAccount(designer.id);

  expect(await server.auth.getUser(designer.id)).toMatchObject({ disabled: true });
});

test('a suspension whose id is not a uid gets a note for the operator', async () => {
  await suspendAccount(designer.email);

  const suspension = await server.firestore.doc(`suspensions/${designer.email}`).get();
  expect(suspension.get('result')).toBe('refused: no account has this id');
});
