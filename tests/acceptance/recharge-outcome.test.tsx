import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/app/render-app';
import { pressControl, waitUntilTextIsGone } from '@/tests/support/app/user-actions';
import { createRecharge } from '@/tests/support/server/arrangements';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

/** Returns the ledger document of a pending recharge of 100 points. */
async function openTransferDetails() {
  const { rep, entryId } = await createRecharge(server);
  await renderApp({ account: rep, initialUrl: '/rep/recharge' });
  await screen.findByText('Transfer code');
  return server.firestore.doc(`ledger/${entryId}`);
}

test('the transfer screen says so when the operator rejects the recharge', async () => {
  const entry = await openTransferDetails();

  await entry.update({ status: 'rejected' });

  expect(await screen.findByText(/couldn’t confirm your recharge of 100 points/)).toBeOnTheScreen();
});

test('the transfer screen says so when the recharge is credited', async () => {
  const entry = await openTransferDetails();

  await entry.update({ status: 'confirmed' });

  expect(await screen.findByText('100 points were added to your wallet.')).toBeOnTheScreen();
});

test('a credited recharge keeps Done in place of a button that would request another', async () => {
  const entry = await openTransferDetails();

  await entry.update({ status: 'confirmed' });

  await screen.findByText('Recharge confirmed');
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Request recharge/ })).toBeNull();
});

test('Request another opens the packages after a credited recharge', async () => {
  const entry = await openTransferDetails();
  await entry.update({ status: 'confirmed' });
  await screen.findByText('Recharge confirmed');

  await pressControl('Request another');

  expect(await screen.findByText('Choose a package')).toBeOnTheScreen();
});

test('a new request removes the notice of the rejected recharge', async () => {
  const entry = await openTransferDetails();
  await entry.update({ status: 'rejected' });
  await screen.findByText('Recharge not confirmed');

  await pressControl('Request recharge · ₩55,000');

  await screen.findByText('Transfer code');
  await waitUntilTextIsGone('Recharge not confirmed');
});
