import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createRep } from '@/tests/support/server/accounts';
import { createRecharge } from '@/tests/support/server/arrangements';
import { getLedgerEntry, getWalletBalance } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

/** Runs `npm run operator` without npm. Rejects with its `stderr` when it fails. */
function runOperator(...commandArguments: string[]) {
  const nodeArguments = ['--import', 'tsx', 'dev/scripts/operator.ts', ...commandArguments];
  return promisify(execFile)(process.execPath, nodeArguments);
}

test('recharges lists a pending recharge', async () => {
  const { entryId } = await createRecharge(server);

  expect((await runOperator('recharges')).stdout).toContain(entryId);
});

test('confirm sets the status of a recharge', async () => {
  const { entryId } = await createRecharge(server);

  await runOperator('confirm', entryId);

  expect(await getLedgerEntry(server, entryId)).toMatchObject({ status: 'confirmed' });
});

test('confirm refuses an unknown id', async () => {
  await expect(runOperator('confirm', 'missing')).rejects.toThrow('ledger/missing does not exist.');
});

test('adjust changes the balance of the rep with that e-mail address', async () => {
  const rep = await createRep(server, { balance: 100 });

  await runOperator('adjust', rep.email, '-30');

  expect(await getWalletBalance(server, rep.id)).toBe(70);
});
