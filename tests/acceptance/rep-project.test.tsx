import { screen, waitFor } from '@testing-library/react-native';

import { getReceivedMails } from '@/dev/emulators/emulator-api';
import { renderApp } from '@/tests/support/app/render-app';
import { fillField, pressControl } from '@/tests/support/app/user-actions';
import { createDesigner, createRep, type TestAccount } from '@/tests/support/server/accounts';
import {
  closeAsDesigner,
  createProposalWithStatus,
  setRepBlocked,
} from '@/tests/support/server/arrangements';
import {
  createOpenProject,
  createProposal,
  getDateFromToday,
  saveSettings,
} from '@/tests/support/server/marketplace';
import { getAllReports } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();
const GONE_TEXT = 'This project is no longer available';

async function openProject(rep: TestAccount, projectId: string) {
  const app = await renderApp({ account: rep, initialUrl: `/rep/projects/${projectId}` });
  await screen.findByText('Write proposal');
  return app;
}

test('it shows the cost, the balance and how many proposals are left', async () => {
  const { rep, project } = await createProposal(server, { rep: await createRep(server, { balance: 125 }) });
  await saveSettings(server, { proposalCost: 15 });

  await openProject(rep, project.id);

  expect(await screen.findByLabelText('Per proposal: 15 points')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Your balance: 115 points')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Proposals left: 2 of 3')).toBeOnTheScreen();
});

test('it shows the designer’s brief', async () => {
  const project = await createOpenProject(server, {
    preferredBrands: ['Onggi'],
    notes: 'Warm, matt finishes',
  });

  await openProject(await createRep(server), project.id);

  expect(screen.getByText('Onggi')).toBeOnTheScreen();
  expect(screen.getByText('Warm, matt finishes')).toBeOnTheScreen();
});

test('it shows nothing that identifies the designer', async () => {
  const designer = await createDesigner(server, { phone: '+821020000000' });
  const project = await createOpenProject(server, { designer });

  await openProject(await createRep(server), project.id);

  expect(screen.queryByText(/Kim Seoyeon|Studio Onyu|2000-?0000|@example\.com/)).toBeNull();
});

test('it shows how many proposals a category has, and that one is accepted', async () => {
  const { project } = await createProposalWithStatus(server, 'accepted');
  await createProposal(server, { project });

  await openProject(await createRep(server), project.id);

  expect(await screen.findByText('2 proposals')).toBeOnTheScreen();
  expect(await screen.findByText('One accepted')).toBeOnTheScreen();
});

test('it warns when the end date has passed', async () => {
  const project = await createOpenProject(server, { startDate: null, endDate: getDateFromToday(-1) });

  await openProject(await createRep(server), project.id);

  expect(screen.getByText(/end date, .*, has passed/)).toBeOnTheScreen();
});

test('Write proposal is disabled after three proposals, and says why', async () => {
  const { rep, project } = await createProposal(server);
  await createProposal(server, { rep, project });
  await createProposal(server, { rep, project });

  await openProject(rep, project.id);

  await screen.findByText('You can send at most 3 proposals per project.');
  expect(screen.getByRole('button', { name: 'Write proposal' })).toBeDisabled();
});

test('a project that closes while it is open says that it is gone', async () => {
  const project = await createOpenProject(server);
  await openProject(await createRep(server), project.id);

  await closeAsDesigner(project, 'cancelled');

  expect(await screen.findByText(GONE_TEXT)).toBeOnTheScreen();
});

test('a block hides the open project, and an unblock shows it again', async () => {
  const { rep, designer, project } = await createProposal(server);
  await openProject(rep, project.id);
  await setRepBlocked({ designer, rep });
  await screen.findByText(GONE_TEXT);

  await setRepBlocked({ designer, rep }, false);

  expect(await screen.findByText('Write proposal')).toBeOnTheScreen();
});

test('a malformed project id shows the gone state', async () => {
  await renderApp({ account: await createRep(server), initialUrl: '/rep/projects/a%2Fb' });

  expect(await screen.findByText(GONE_TEXT)).toBeOnTheScreen();
});

test('the gone state leads back to the feed', async () => {
  await renderApp({ account: await createRep(server), initialUrl: '/rep/projects/missing' });

  await pressControl('Browse projects');

  expect(await screen.findByText('Project feed')).toBeOnTheScreen();
});

test('a report reaches the back office with its reason and details', async () => {
  const project = await createOpenProject(server);
  await openProject(await createRep(server), project.id);
  await pressControl('Report this project');
  await pressControl('Spam or advertising', 'radio');
  await fillField('Details', 'It advertises a course.');

  await pressControl('Send report');

  await screen.findByText('Report sent. Thank you for telling us.');
  expect(await getAllReports(server)).toMatchObject([
    { targetType: 'project', targetId: project.id, reason: 'spam', details: 'It advertises a course.' },
  ]);
});

test('a report is e-mailed to the operator', async () => {
  const project = await createOpenProject(server);
  await openProject(await createRep(server), project.id);
  await pressControl('Report this project');
  await pressControl('Spam or advertising', 'radio');

  await pressControl('Send report');

  await waitFor(async () => {
    const mails = await getReceivedMails(server.bindings.config.operatorEmail);
    expect(mails.filter(({ text }) => text.includes(`projects/${project.id}`))).toHaveLength(1);
  });
});
