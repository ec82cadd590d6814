import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { deleteAccount } from '@/functions/src/accounts/delete-account';
import {
  chooseMenuAction,
  renderProjectDetail,
  renderProposalDetail,
} from '@/tests/support/app/designer-app';
import { renderApp } from '@/tests/support/app/render-app';
import { pressControl, pressText } from '@/tests/support/app/user-actions';
import { createRep } from '@/tests/support/server/accounts';
import {
  acceptAsDesigner,
  acceptWithOption,
  closeAsDesigner,
  createProposalWithStatus,
  editAsDesigner,
  setRepBlocked,
} from '@/tests/support/server/arrangements';
import {
  buildTileRequirements,
  createOpenProject,
  createProposal,
  type TestProposal,
} from '@/tests/support/server/marketplace';
import { getAllReports, getProposal } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

async function blockFromProposalDetail({ project }: TestProposal) {
  await renderProjectDetail(project);
  await pressText('Terrazzo 600');
  await chooseMenuAction(/Block this rep/);
  await pressControl('Block');
  await screen.findByText('Park Junho is blocked');
}

test('acceptance check 6: opening a sent proposal changes the rep’s badge to viewed', async () => {
  const { project, rep } = await createProposal(server);
  await renderProjectDetail(project);

  await pressText('Terrazzo 600');
  await screen.findByText('Viewed');

  await renderApp({ account: rep, initialUrl: '/rep/proposals' });
  expect(await screen.findByRole('button', { name: /Terrazzo 600.*Viewed/ })).toBeOnTheScreen();
});

describe('after the designer blocks a rep', () => {
  test('acceptance check 8: their proposals vanish from the designer’s list', async () => {
    await blockFromProposalDetail(await createProposal(server));

    expect(await screen.findByRole('heading', { name: 'No proposals yet' })).toBeOnTheScreen();
  });

  test('acceptance check 8: their proposal shows as blocked', async () => {
    const proposal = await createProposal(server);
    await blockFromProposalDetail(proposal);

    await renderApp({ account: proposal.rep, initialUrl: '/rep/proposals' });

    expect(await screen.findByRole('button', { name: /Terrazzo 600.*Blocked/ })).toBeOnTheScreen();
  });

  test('acceptance check 8: the project leaves their feed', async () => {
    const proposal = await createProposal(server);
    await createOpenProject(server, { title: 'Another designer’s office' });
    await blockFromProposalDetail(proposal);

    await renderApp({ account: proposal.rep, initialUrl: '/rep/feed' });

    await screen.findByText('Another designer’s office');
    expect(screen.queryByText('Seongsu café')).not.toBeOnTheScreen();
  });
});

test('a proposal that is opened offline becomes viewed on reconnecting', async () => {
  const { id, project } = await createProposal(server);
  const app = await renderProjectDetail(project);
  await screen.findByText('Terrazzo 600');
  await app.goOffline();
  await pressText('Terrazzo 600');

  await app.goOnline();

  await waitFor(async () => expect(await getProposal(server, id)).toMatchObject({ status: 'viewed' }));
});

test('the Block confirmation names an accepted proposal in another project', async () => {
  const accepted = await createProposal(server);
  await acceptAsDesigner(accepted);
  const project = await createOpenProject(server, { designer: accepted.designer });
  await renderProposalDetail(await createProposal(server, { project, rep: accepted.rep }));

  await chooseMenuAction(/Block this rep/);

  expect(await screen.findByText(/This also hides 1 proposal that you accepted/)).toBeOnTheScreen();
});

test('unblocking a rep brings their proposals back', async () => {
  const { project, designer, rep } = await createProposal(server);
  await setRepBlocked({ designer, rep });
  const app = await renderApp({ account: designer, initialUrl: '/designer/blocked-reps' });

  await pressControl('Unblock Park Junho');
  await screen.findByText('No blocked reps');
  await app.navigate(`/designer/projects/${project.id}`);

  expect(await screen.findByText('Terrazzo 600')).toBeOnTheScreen();
});

test('an open proposal disappears when its rep is blocked from another phone', async () => {
  const proposal = await createProposal(server);
  await renderProposalDetail(proposal);
  await screen.findByText('Viewed');

  await setRepBlocked(proposal);

  expect(await screen.findByText('This proposal is no longer available')).toBeOnTheScreen();
});

test.each([
  ['Like', 'viewed', 'liked'],
  ['Unlike', 'liked', 'viewed'],
] as const)('%s turns a %s proposal into a %s one', async (action, status, expectedStatus) => {
  const proposal = await createProposalWithStatus(server, status);
  await renderProposalDetail(proposal);

  await pressControl(`${action} Terrazzo 600`);

  await waitFor(async () => expect((await getProposal(server, proposal.id))?.status).toBe(expectedStatus));
});

test('Accept records the chosen option', async () => {
  const proposal = await createProposal(server, { options: ['Moss', 'Jade'] });
  await renderProposalDetail(proposal);

  await pressControl('Accept for tile');
  await pressControl('Jade', 'radio');
  await pressControl('Accept proposal');

  await screen.findByText('Jade · chosen');
  expect(await getProposal(server, proposal.id)).toMatchObject({
    status: 'accepted',
    acceptedOption: 'Jade',
  });
});

test('Change option replaces the option of an accepted proposal', async () => {
  const proposal = await createProposal(server, { options: ['Moss', 'Jade'] });
  await acceptWithOption(proposal, 'Jade');
  await renderProposalDetail(proposal);
  await chooseMenuAction(/Change option/);
  await pressControl('Moss', 'radio');

  await pressControl('Save option');

  await screen.findByText('Moss · chosen');
  expect(await getProposal(server, proposal.id)).toMatchObject({
    status: 'accepted',
    acceptedOption: 'Moss',
  });
});

test.each([
  ['is not accepted', 'viewed', ['Moss']],
  ['has no options', 'accepted', []],
] as const)('the menu of a proposal that %s has no Change option', async (_title, status, options) => {
  await renderProposalDetail(await createProposalWithStatus(server, status, { options: [...options] }));

  await pressControl('More actions');

  await screen.findByText('Report this proposal');
  expect(screen.queryByText('Change option')).not.toBeOnTheScreen();
});

test('the menu of a proposal in a cancelled project has no Change option', async () => {
  const proposal = await createProposalWithStatus(server, 'accepted', { options: ['Moss'] });
  await closeAsDesigner(proposal.project, 'cancelled');
  await renderProposalDetail(proposal);

  await pressControl('More actions');

  await screen.findByText('Report this proposal');
  expect(screen.queryByText('Change option')).not.toBeOnTheScreen();
});

test('in a cancelled project, Accept is disabled and says why', async () => {
  const proposal = await createProposal(server);
  await closeAsDesigner(proposal.project, 'cancelled');

  await renderProposalDetail(proposal);

  await screen.findByText('This project is cancelled, so nothing can be accepted.');
  expect(screen.getByRole('button', { name: 'Accept for tile' })).toBeDisabled();
});

test('accepting a second proposal names the first, and replaces it', async () => {
  const first = await createProposal(server, { productName: 'Celadon brick' });
  await acceptAsDesigner(first);
  await renderProposalDetail(await createProposal(server, { project: first.project }));

  await pressControl('Accept for tile');
  await screen.findByText('This replaces Celadon brick');
  await pressControl('Replace and accept');

  await waitFor(async () => expect(await getProposal(server, first.id)).toMatchObject({ status: 'viewed' }));
});

test('Request another opens a draft for the accepted category only', async () => {
  const project = await createOpenProject(server, { categories: ['tile', 'stone'] });
  const proposal = await createProposal(server, { project });
  await acceptAsDesigner(proposal);
  await renderProposalDetail(proposal);

  await pressControl('Request another');
  await pressControl('Create the draft');

  expect(await screen.findByRole('checkbox', { name: 'Tile' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Stone' })).not.toBeChecked();
});

test('after the quantity changes, the proposal says what it was quoted for and prices the new quantity', async () => {
  const project = await createOpenProject(server, { quantityRequirements: buildTileRequirements(50) });
  await renderProposalDetail(await createProposal(server, { project }));
  await screen.findByText('₩1,813,240');

  await editAsDesigner(project, { quantityRequirements: buildTileRequirements(60) });

  expect(await screen.findByText('Quoted for 50 m²')).toBeOnTheScreen();
  expect(screen.getByText('₩2,145,880')).toBeOnTheScreen();
});

test('the proposal shows the rep’s name, company, phone and e-mail', async () => {
  const rep = await createRep(server, { phone: '+821020000000' });

  await renderProposalDetail(await createProposal(server, { rep }));

  expect(await screen.findByText('Park Junho')).toBeOnTheScreen();
  expect(screen.getByText('Doldam Tile')).toBeOnTheScreen();
  expect(screen.getByText(`010-2000-0000 · ${rep.email}`)).toBeOnTheScreen();
});

test('the proposal of a deleted rep says that they have left', async () => {
  const proposal = await createProposal(server);
  await proposal.rep.call(deleteAccount, {});

  await renderProposalDetail(proposal);

  expect(await screen.findByText('This rep has left Gyeol')).toBeOnTheScreen();
});

test.each([
  ['Call Park Junho', /^tel:\+821020000000$/],
  ['E-mail Park Junho', /^mailto:rep-.+@example\.com\?subject=Seongsu%20caf%C3%A9%3A%20Terrazzo%20600$/],
])('"%s" opens the phone’s app for it', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const rep = await createRep(server, { phone: '+821020000000' });
  await renderProposalDetail(await createProposal(server, { rep }));

  await pressControl(label);

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(expectedUrl));
});

test('a proposal can be reported from its menu', async () => {
  const proposal = await createProposal(server);
  await renderProposalDetail(proposal);
  await chooseMenuAction(/Report this proposal/);
  await pressControl('Spam or advertising', 'radio');

  await pressControl('Send report');

  await screen.findByText('Report sent. Thank you for telling us.');
  expect(await getAllReports(server)).toMatchObject([
    { targetType: 'proposal', targetId: proposal.id, reason: 'spam' },
  ]);
});
