import { screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/calendar-date';
import { getListTexts } from '@/tests/support/app/list-queries';
import { renderApp } from '@/tests/support/app/render-app';
import { pressControl, pressText, waitUntilTextIsGone } from '@/tests/support/app/user-actions';
import {
  acceptAsDesigner,
  closeAsDesigner,
  createProposalWithStatus,
  editAsDesigner,
  setLike,
  setRepBlocked,
  viewProposal,
  withdrawAsRep,
} from '@/tests/support/server/arrangements';
import {
  buildTileRequirements,
  createOpenProject,
  createProposal,
  type TestProposal,
} from '@/tests/support/server/marketplace';
import { getProposal, getWalletBalance } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

const findRowWithBadge = (badge: string) =>
  screen.findByRole('button', { name: new RegExp(`Terrazzo 600.*${badge}`) });

const openProposal = ({ id, rep }: TestProposal) =>
  renderApp({ account: rep, initialUrl: `/rep/proposals/${id}` });

describe('My Proposals', () => {
  test.each<[string, (proposal: TestProposal) => Promise<unknown>]>([
    ['Viewed', viewProposal],
    ['Liked', (proposal) => setLike(proposal, true)],
    ['Accepted', acceptAsDesigner],
    ['Blocked', setRepBlocked],
    ['Withdrawn', withdrawAsRep],
  ])('the badge changes from Sent to %s while the list is open', async (badge, changeStatus) => {
    const proposal = await createProposal(server);
    await renderApp({ account: proposal.rep, initialUrl: '/rep/proposals' });
    await findRowWithBadge('Sent');

    await changeStatus(proposal);

    expect(await findRowWithBadge(badge)).toBeOnTheScreen();
  });

  test('it groups proposals by project, under the total', async () => {
    const { rep, project } = await createProposal(server);
    await createProposal(server, { rep, project });
    await createProposal(server, { rep });

    await renderApp({ account: rep, initialUrl: '/rep/proposals' });

    expect(await screen.findByText('3 in total')).toBeOnTheScreen();
    expect(await screen.findByText('Seongdong-gu · 2 proposals')).toBeOnTheScreen();
    expect(screen.getByText('Seongdong-gu · 1 proposal')).toBeOnTheScreen();
  });

  test('the Accepted card counts accepted proposals, and filters the list to them', async () => {
    const proposal = await createProposal(server);
    await createProposal(server, { rep: proposal.rep, productName: 'Cotto 200' });
    await acceptAsDesigner(proposal);
    await renderApp({ account: proposal.rep, initialUrl: '/rep/proposals' });
    await screen.findByText('Cotto 200');

    await pressControl(/^(1 ?Accepted|Accepted\W+1)$/);

    await waitUntilTextIsGone('Cotto 200');
    expect(screen.getByText('Terrazzo 600')).toBeOnTheScreen();
  });

  test('a proposal that is unopened for 48 hours can be withdrawn from the list for a refund', async () => {
    const { id, rep } = await createProposal(server);
    await server.firestore.doc(`proposals/${id}`).update({ createdAt: new Date(Date.now() - 49 * HOUR_MS) });
    await renderApp({ account: rep, initialUrl: '/rep/proposals' });
    await screen.findByText('Unopened for 2 days');

    await pressControl('Withdraw, get 10 back');
    await pressControl('Withdraw');

    await screen.findByText('Withdrawn. 10 points are back in your wallet.');
    expect(await getWalletBalance(server, rep.id)).toBe(100);
  });

  test('a listed proposal opens after an offline restart, with Withdraw disabled', async () => {
    const { rep } = await createProposal(server);
    const app = await renderApp({ account: rep, initialUrl: '/rep/proposals' });
    await screen.findByText('Terrazzo 600');
    await app.goOffline();
    await app.restartApp({ initialUrl: '/rep/proposals' });

    await pressText('Terrazzo 600');

    expect(await screen.findByText('600×600×10 mm')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Withdraw proposal' })).toBeDisabled();
  });
});

describe('Proposal Detail', () => {
  test('the Withdraw confirmation says how many proposals remain', async () => {
    await openProposal(await createProposal(server));
    await screen.findByText('Terrazzo 600');

    await pressControl('Withdraw proposal');

    expect(await screen.findByText(/leaving you 2 of 3 proposals/)).toBeOnTheScreen();
  });

  test('a withdrawal is refused when the designer opens the proposal during the confirmation', async () => {
    const proposal = await createProposal(server);
    await openProposal(proposal);
    await pressControl('Withdraw proposal');
    await viewProposal(proposal);

    await pressControl('Withdraw');

    await screen.findByText('The designer has opened this proposal, so it can’t be withdrawn.');
    expect(await getProposal(server, proposal.id)).toMatchObject({ status: 'viewed', refundedAt: null });
  });

  test('it says which quantity was quoted for once the project’s quantity changes', async () => {
    const project = await createOpenProject(server, { quantityRequirements: buildTileRequirements(50) });
    await openProposal(await createProposal(server, { project }));
    await screen.findByText('₩1,813,240');

    await editAsDesigner(project, { quantityRequirements: buildTileRequirements(80) });

    expect(await screen.findByText('Quoted for 50 m²')).toBeOnTheScreen();
  });
});

test('the Sent tab of History lists every proposal', async () => {
  const { rep } = await createProposalWithStatus(server, 'accepted');
  await createProposal(server, { rep, productName: 'Cotto 200' });

  await renderApp({ account: rep, initialUrl: '/rep/history' });

  await screen.findByRole('tab', { name: 'Sent 2', selected: true });
  await waitFor(() =>
    expect(getListTexts(/^(Terrazzo 600|Cotto 200)$/)).toEqual(['Cotto 200', 'Terrazzo 600']),
  );
});

test('the Accepted tab of History lists only accepted proposals, with their project’s state', async () => {
  const proposal = await createProposal(server);
  const { rep, project } = proposal;
  await createProposal(server, { rep, productName: 'Cotto 200' });
  await acceptAsDesigner(proposal);
  await closeAsDesigner(project, 'completed');
  await renderApp({ account: rep, initialUrl: '/rep/history' });

  await pressControl('Accepted 1', 'tab');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(screen.queryByText('Cotto 200')).toBeNull();
});
