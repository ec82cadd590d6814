import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { requestRecharge } from '@/functions/src/wallet/recharge-requests';
import { renderApp } from '@/tests/support/app/render-app';
import { pressControl, pressText, scrollList, waitUntilTextIsGone } from '@/tests/support/app/user-actions';
import { createId, createRep, type TestAccount } from '@/tests/support/server/accounts';
import { createProposalWithStatus, createRecharge } from '@/tests/support/server/arrangements';
import { createBulkDataServer, createSpendEntries } from '@/tests/support/server/bulk-data';
import { createProposal, saveSettings } from '@/tests/support/server/marketplace';
import { getLedgerEntries, getLedgerEntry } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

beforeEach(() => saveSettings(server));

test('requesting a package shows its bank-transfer details as pending', async () => {
  const rep = await createRep(server, { balance: 0 });
  await renderApp({ account: rep, initialUrl: '/rep/wallet' });
  await pressControl('Recharge');
  await pressControl(/300 points/, 'radio');

  await pressControl('Request recharge · ₩154,000');

  expect(await screen.findByText('000-1234-5678')).toBeOnTheScreen();
  expect(screen.getByText(/^G\d{6}$/)).toBeOnTheScreen();
  expect(await getLedgerEntries(server, rep.id)).toMatchObject([{ amount: 300, status: 'pending' }]);
});

test('the account number of a pending recharge can be copied', async () => {
  const setClipboardText = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
  const rep = await createRep(server);
  await rep.call(requestRecharge, { requestId: createId('request'), packageId: 'standard' });
  await renderApp({ account: rep, initialUrl: '/rep/recharge' });

  await pressControl('Copy: Account number');

  expect(setClipboardText).toHaveBeenCalledWith('000-1234-5678');
});

test('a request that is repeated after a lost response creates one entry', async () => {
  const rep = await createRep(server, { balance: 0 });
  await rep.call(requestRecharge, { requestId: createId('request'), packageId: 'standard' });
  const app = await renderApp({ account: rep, initialUrl: '/rep/recharge' });
  await pressControl('Request another');
  app.dropResponses('functions');
  await pressControl('Request recharge · ₩55,000');
  await waitFor(async () => expect(await getLedgerEntries(server, rep.id)).toHaveLength(2));
  app.setServerReachable('functions', false);
  await screen.findByText(/can’t reach the server/);
  app.setServerReachable('functions', true);

  await pressControl('Request recharge · ₩55,000');

  await screen.findByText('Request another');
  expect(await getLedgerEntries(server, rep.id)).toHaveLength(2);
});

describe('a pending recharge of 100 points', () => {
  async function openWallet() {
    const { rep, entryId } = await createRecharge(server);
    await renderApp({ account: rep, initialUrl: '/rep/wallet' });
    await screen.findByText('Pending');
    return server.firestore.doc(`ledger/${entryId}`);
  }

  test('is credited when the operator confirms it', async () => {
    const entry = await openWallet();

    await entry.update({ status: 'confirmed' });

    expect(await screen.findByText('Enough for 10 proposals')).toBeOnTheScreen();
    await waitUntilTextIsGone('Pending');
  });

  test('shows as rejected when the operator rejects it', async () => {
    const entry = await openWallet();

    await entry.update({ status: 'rejected' });

    expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  });

  test('can be cancelled from its row', async () => {
    const entry = await openWallet();
    await pressText('Pending');
    await pressControl('Cancel this recharge');

    await pressControl('Cancel recharge');

    await screen.findByText('Recharge cancelled');
    expect(await getLedgerEntry(server, entry.id)).toMatchObject({ status: 'rejected', settledAt: null });
  });
});

describe('a wallet with one spend', () => {
  async function openWallet() {
    const { rep } = await createProposal(server);
    const app = await renderApp({ account: rep, initialUrl: '/rep/wallet' });
    await screen.findByText('−10');
    return app;
  }

  test('opens the proposal from the spend’s row', async () => {
    await openWallet();

    await pressText('−10');

    expect(await screen.findByText('Withdraw proposal')).toBeOnTheScreen();
  });

  test('leaves the spend out of the Refunds filter', async () => {
    await openWallet();

    await pressControl('Refunds', 'radio');

    expect(await screen.findByText('No refunds')).toBeOnTheScreen();
  });

  test('is readable after an offline restart, with Recharge disabled', async () => {
    const app = await openWallet();
    await screen.findByText('90');
    await app.goOffline();

    await app.restartApp({ initialUrl: '/rep/wallet' });

    expect(await screen.findByText('−10')).toBeOnTheScreen();
    expect(await screen.findByText('90')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Recharge' })).toBeDisabled();
  });
});

test('the Refunds filter lists the refund of a withdrawn proposal', async () => {
  const { rep } = await createProposalWithStatus(server, 'withdrawn');
  await renderApp({ account: rep, initialUrl: '/rep/wallet' });

  await pressControl('Refunds', 'radio');

  expect(await screen.findByRole('button', { name: /Proposal withdrawn.*\+10/ })).toBeOnTheScreen();
});

describe('a ledger of 5,000 entries', () => {
  const bulkServer = createBulkDataServer();
  let rep: TestAccount;
  beforeAll(async () => {
    rep = await createRep(bulkServer, { balance: 0 });
    await createSpendEntries(bulkServer, rep.id, 5000);
  });

  async function openWallet() {
    const app = await renderApp({ account: rep, projectId: bulkServer.projectId, initialUrl: '/rep/wallet' });
    await screen.findByText('Project 0');
    return app;
  }

  test('opens with one page of 30 entries', async () => {
    const app = await openWallet();

    expect(app.countDocumentReads('ledger')).toBe(30);
  });

  test('mounts the rows of the next page in place of the first ones when scrolled', async () => {
    await openWallet();

    await scrollList('ledger-list', 2500);

    expect(await screen.findByText('Project 30')).toBeOnTheScreen();
    expect(screen.queryByText('Project 0')).toBeNull();
  });
});
