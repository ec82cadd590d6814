import { cancelRecharge, requestRecharge } from '@/functions/src/wallet/recharge-requests';
import { settleRecharge } from '@/functions/src/wallet/settle-recharge';
import { createRep } from '@/tests/support/server/accounts';
import { applyRechargeStatus, createRecharge } from '@/tests/support/server/arrangements';
import { createProposal, saveSettings } from '@/tests/support/server/marketplace';
import {
  getInboxEntries,
  getInboxEvents,
  getLedgerEntries,
  getLedgerEntry,
  getWalletBalance,
} from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

async function getStoredEntry(entryId: string) {
  return (await server.firestore.doc(`ledger/${entryId}`).get()).data();
}

describe('requestRecharge', () => {
  test("creates a pending entry from the server's package", async () => {
    const { entryId } = await createRecharge(server);

    expect(await getLedgerEntry(server, entryId)).toMatchObject({
      status: 'pending',
      amount: 100,
      priceKrw: 55_000,
      balanceAfter: null,
      settledAt: null,
    });
  });

  test('creates one entry when it is retried', async () => {
    const [rep] = await Promise.all([createRep(server, { balance: 0 }), saveSettings(server)]);
    await rep.call(requestRecharge, { requestId: 'request-1', packageId: 'starter' });

    await rep.call(requestRecharge, { requestId: 'request-1', packageId: 'starter' });

    expect(await getLedgerEntries(server, rep.id)).toMatchObject([{ id: 'recharge_request-1' }]);
  });

  test("refuses another rep's request id", async () => {
    const [{ entryId }, rep] = await Promise.all([createRecharge(server), createRep(server)]);

    const request = rep.call(requestRecharge, {
      requestId: entryId.replace('recharge_', ''),
      packageId: 'starter',
    });

    await expect(request).rejects.toHaveProperty('code', 'forbidden');
  });

  test('refuses a package that is not on sale', async () => {
    const [rep] = await Promise.all([createRep(server), saveSettings(server)]);

    const request = rep.call(requestRecharge, { requestId: 'request-1', packageId: 'retired' });

    await expect(request).rejects.toHaveProperty('code', 'package-changed');
  });

  async function createThreeRecharges() {
    const recharge = await createRecharge(server);
    await createRecharge(server, recharge.rep);
    await createRecharge(server, recharge.rep);
    return recharge;
  }

  test.each(['pending', 'checking'])('refuses a fourth request while one of three is %s', async (status) => {
    const { rep, entryId } = await createThreeRecharges();
    await applyRechargeStatus(server, entryId, status);

    await expect(createRecharge(server, rep)).rejects.toHaveProperty('code', 'recharge-limit');
  });

  test.each(['confirmed', 'rejected'])('takes a fourth request once one of three is %s', async (status) => {
    const { rep, entryId } = await createThreeRecharges();
    await applyRechargeStatus(server, entryId, status);

    await createRecharge(server, rep);

    expect(await getLedgerEntries(server, rep.id)).toHaveLength(4);
  });
});

describe('settleRecharge', () => {
  test('e-mails the operator the entry and its transfer code', async () => {
    const { entryId } = await createRecharge(server);

    await settleRecharge(server, entryId);

    expect(server.sentMails[0]?.to).toBe('operator@example.com');
    expect(server.sentMails[0]?.text).toMatch(
      new RegExp(`₩55,000\nTransfer code: G\\d{6}\n.*ledger/${entryId}`, 's'),
    );
  });

  test.each([
    [['pending'], 'pending', 0],
    [['confirmed'], 'confirmed', 100],
    [[' Con firmed '], 'confirmed', 100],
    [['REJECTED'], 'rejected', 0],
    [['rejected', 'pending'], 'pending', 0],
    [['rejected', 'confirmed'], 'confirmed', 100],
    [['confirmed', 'rejected'], 'confirmed', 100],
    [['confirmed', 'pending'], 'confirmed', 100],
    [['confirmed', 'paid'], 'confirmed', 100],
    [['confirmed', 'pending', 'confirmed'], 'confirmed', 100],
    [['paid'], 'paid', 0],
  ])('typing %j leaves the status %s and a balance of %d', async (typedStatuses, status, balance) => {
    const { rep, entryId } = await createRecharge(server);

    for (const typedStatus of typedStatuses) await applyRechargeStatus(server, entryId, typedStatus);

    expect([await getStoredEntry(entryId), await getWalletBalance(server, rep.id)]).toMatchObject([
      { status },
      balance,
    ]);
  });

  test('puts an error note on an entry whose status is unknown', async () => {
    const { entryId } = await createRecharge(server);

    await applyRechargeStatus(server, entryId, 'paid');

    expect((await getLedgerEntry(server, entryId))?.statusError).toContain('Unknown status');
  });

  test('removes the error note once the status is corrected', async () => {
    const { entryId } = await createRecharge(server);
    await applyRechargeStatus(server, entryId, 'paid');

    await applyRechargeStatus(server, entryId, 'confirmed');

    expect(await getLedgerEntry(server, entryId)).toMatchObject({ statusError: null, balanceAfter: 100 });
  });

  test.each(['pending', 'confirmed', 'rejected', 'paid'])(
    'writes nothing more to a %s entry',
    async (status) => {
      const { entryId } = await createRecharge(server);
      await applyRechargeStatus(server, entryId, status);
      const { updateTime } = await server.collections.ledger.doc(entryId).get();

      await settleRecharge(server, entryId);

      expect((await server.collections.ledger.doc(entryId).get()).updateTime).toEqual(updateTime);
    },
  );

  test.each(['confirmed', 'rejected'])('tells the rep that the recharge is %s', async (status) => {
    const { rep, entryId } = await createRecharge(server);

    await applyRechargeStatus(server, entryId, status);

    expect(await getInboxEntries(server, rep.id)).toMatchObject([
      { type: 'recharge', event: `recharge_${status}`, textParameters: { count: 100 } },
    ]);
  });

  test('does not credit a deleted account', async () => {
    const { rep, entryId } = await createRecharge(server);
    await server.collections.users.doc(rep.id).delete();

    await applyRechargeStatus(server, entryId, 'confirmed');

    expect(await getLedgerEntry(server, entryId)).toMatchObject({ status: 'rejected', settledAt: null });
  });
});

describe('cancelRecharge', () => {
  test('rejects a pending recharge, also when it is retried', async () => {
    const { rep, entryId } = await createRecharge(server);
    await rep.call(cancelRecharge, { entryId });

    await rep.call(cancelRecharge, { entryId });

    expect(await getLedgerEntry(server, entryId)).toMatchObject({ status: 'rejected' });
  });

  test('does not notify the rep of their own cancellation', async () => {
    const { rep, entryId } = await createRecharge(server);
    await rep.call(cancelRecharge, { entryId });

    await settleRecharge(server, entryId);

    expect(await getInboxEvents(server, rep.id)).toEqual([]);
  });

  test.each(['Confirmed', 'rejected'])(
    'refuses a recharge that the operator has set to %s',
    async (status) => {
      const { rep, entryId } = await createRecharge(server);
      await server.firestore.doc(`ledger/${entryId}`).update({ status });

      await expect(rep.call(cancelRecharge, { entryId })).rejects.toHaveProperty('code', 'recharge-settled');
    },
  );

  test('refuses a spend', async () => {
    const { id, rep } = await createProposal(server);

    await expect(rep.call(cancelRecharge, { entryId: `spend_${id}` })).rejects.toHaveProperty(
      'code',
      'recharge-settled',
    );
  });

  test("refuses another rep's recharge", async () => {
    const [{ entryId }, rep] = await Promise.all([createRecharge(server), createRep(server)]);

    await expect(rep.call(cancelRecharge, { entryId })).rejects.toHaveProperty('code', 'forbidden');
  });

  test('does not stop the operator from crediting a transfer that arrived anyway', async () => {
    const { rep, entryId } = await createRecharge(server);
    await rep.call(cancelRecharge, { entryId });

    await applyRechargeStatus(server, entryId, 'confirmed');

    expect(await getLedgerEntry(server, entryId)).toMatchObject({ balanceAfter: 100, cancelledAt: null });
  });
});
