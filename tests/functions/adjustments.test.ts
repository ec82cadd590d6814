import { applyAdjustment } from '@/functions/src/wallet/apply-adjustment';
import { createRep } from '@/tests/support/server/accounts';
import { applyRechargeStatus, createRecharge } from '@/tests/support/server/arrangements';
import { getLedgerEntry, getWalletBalance } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

async function submitAdjustment(fields: object): Promise<unknown> {
  const reference = server.firestore.doc('adjustments/correction');
  await reference.set(fields);
  await applyAdjustment(server, reference.id);
  return (await reference.get()).get('result');
}

test.each([
  [20, 120],
  [-100, 0],
  ['-30', 70],
  ['−30', 70],
  [' +1,000 ', 1100],
])('an adjustment of %j changes a balance of 100 to %d', async (amount, expectedBalance) => {
  const rep = await createRep(server);

  await submitAdjustment({ repId: ` ${rep.id} `, amount });

  expect(await getWalletBalance(server, rep.id)).toBe(expectedBalance);
});

test('an adjustment posts a ledger entry', async () => {
  const rep = await createRep(server);

  await submitAdjustment({ repId: rep.id, amount: -30, reason: 'Credited twice' });

  expect(await getLedgerEntry(server, 'adjustment_correction')).toMatchObject({
    type: 'adjustment',
    amount: -30,
    balanceAfter: 70,
  });
});

test('the rep is told of an adjustment', async () => {
  const rep = await createRep(server);

  await submitAdjustment({ repId: rep.id, amount: -30 });

  expect(server.sentPushes).toMatchObject([{ body: 'We corrected your balance by −30 points.' }]);
});

test.each([0, 1.5, 'ten', null])('an amount of %j is refused with a note', async (amount) => {
  const rep = await createRep(server);

  expect(await submitAdjustment({ repId: rep.id, amount })).toContain('amount a whole number');
});

test('an adjustment that would make the balance negative is refused with a note', async () => {
  const rep = await createRep(server);

  expect(await submitAdjustment({ repId: rep.id, amount: -101 })).toBe('refused: the balance is only 100');
});

test('an adjustment for a user without a wallet is refused with a note', async () => {
  expect(await submitAdjustment({ repId: 'nobody', amount: 10 })).toBe('refused: nobody has no wallet');
});

test('a refused adjustment is not applied by a repeated event after the balance has grown', async () => {
  const { rep, entryId } = await createRecharge(server);
  await submitAdjustment({ repId: rep.id, amount: -50 });
  await applyRechargeStatus(server, entryId, 'confirmed');

  await applyAdjustment(server, 'correction');

  expect(await getWalletBalance(server, rep.id)).toBe(100);
});

test.each([20, 50])('rewriting an applied adjustment of 20 with %d posts nothing more', async (amount) => {
  const rep = await createRep(server);
  await submitAdjustment({ repId: rep.id, amount: 20 });

  await submitAdjustment({ repId: rep.id, amount });

  expect(await getWalletBalance(server, rep.id)).toBe(120);
});
