import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/app/render-app';
import { applyClosure } from '@/tests/support/server/arrangements';
import { createProposal } from '@/tests/support/server/marketplace';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

async function openProposalAfterClosure(status: 'completed' | 'cancelled') {
  const { id, rep, project } = await createProposal(server);
  await applyClosure(server, project, status);
  await renderApp({ account: rep, initialUrl: `/rep/proposals/${id}` });
  await screen.findByText('Terrazzo 600');
}

test('a proposal that a cancellation refunded says that its points are back', async () => {
  await openProposalAfterClosure('cancelled');

  expect(screen.getByText('The project was cancelled, and your 10 points were refunded.')).toBeOnTheScreen();
});

test('a proposal that a cancellation refunded does not offer Withdraw', async () => {
  await openProposalAfterClosure('cancelled');

  expect(screen.queryByRole('button', { name: 'Withdraw proposal' })).toBeNull();
});

test('an unopened proposal on a completed project still offers Withdraw', async () => {
  await openProposalAfterClosure('completed');

  expect(screen.getByRole('button', { name: 'Withdraw proposal' })).toBeEnabled();
});
