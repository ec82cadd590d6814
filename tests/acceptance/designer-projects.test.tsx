import { screen, waitFor } from '@testing-library/react-native';

import { chooseMenuAction, renderProjectDetail } from '@/tests/support/app/designer-app';
import { renderApp } from '@/tests/support/app/render-app';
import { fillField, pressControl, pressText, waitUntilTextIsGone } from '@/tests/support/app/user-actions';
import { createDesigner } from '@/tests/support/server/accounts';
import { closeAsDesigner } from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getProject, getWalletBalance } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

async function writeOfflineDraft(title: string) {
  const app = await renderApp({ account: await createDesigner(server) });
  await screen.findByText('No projects yet — create your first');
  await app.goOffline();
  await pressControl('New project');
  await fillField(/^Title/, title);
  await pressControl('Save draft');
}

test('Home shows a new proposal in its project’s counts without a refresh', async () => {
  const project = await createOpenProject(server);
  await renderApp({ account: project.designer });
  await screen.findByText('No proposals yet');

  await createProposal(server, { project });

  expect(
    await screen.findByRole('button', { name: /Seongsu café.*1 proposal.*1 unread.*Open/ }),
  ).toBeOnTheScreen();
});

test('Home lists a draft that is only on this phone', async () => {
  await writeOfflineDraft('Basement bar');

  expect(await screen.findByRole('button', { name: /Basement bar.*Only on this phone/ })).toBeOnTheScreen();
});

test('a draft can be deleted from Home', async () => {
  await writeOfflineDraft('Basement bar');

  await pressControl('Delete draft Basement bar');
  await pressControl('Delete');

  await waitUntilTextIsGone('Basement bar');
  expect(screen.getByText('No projects yet — create your first')).toBeOnTheScreen();
});

test('a project that only Home has shown opens offline after a restart', async () => {
  const project = await createOpenProject(server, { notes: 'Warm, matt finishes' });
  const app = await renderApp({ account: project.designer });
  await screen.findByText('Seongsu café');
  await app.goOffline();
  await app.restartApp();

  await pressText('Seongsu café');
  await pressControl('Brief', 'tab');

  expect(await screen.findByText('Warm, matt finishes')).toBeOnTheScreen();
});

test('Edit project opens the editor with the project’s brief', async () => {
  await renderProjectDetail(await createOpenProject(server, { notes: 'Warm, matt finishes' }));

  await chooseMenuAction(/Edit project/);

  expect(await screen.findByDisplayValue('Warm, matt finishes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
});

test.each(['completed', 'cancelled'] as const)(
  'the menu of a %s project cannot edit or close it',
  async (status) => {
    const project = await createOpenProject(server);
    await closeAsDesigner(project, status);
    await renderProjectDetail(project);

    await pressControl('More actions');

    await screen.findByText('Duplicate');
    expect(screen.queryAllByText(/^(Edit project|Close as completed|Cancel project)$/)).toEqual([]);
  },
);

test('completing a project closes it', async () => {
  const project = await createOpenProject(server);
  await renderProjectDetail(project);

  await chooseMenuAction(/Close as completed/);
  await pressControl('Complete project');

  await screen.findByText('This project is completed and takes no new proposals.');
  expect(await getProject(server, project.id)).toMatchObject({ status: 'completed' });
});

test('cancelling explains the refunds, and then pays them', async () => {
  const { project, rep } = await createProposal(server);
  await renderProjectDetail(project);

  await chooseMenuAction(/Cancel project/);
  await screen.findByText(/in the last 24 hours get their points back/);
  await pressControl('Cancel project');

  await waitFor(async () => expect(await getWalletBalance(server, rep.id)).toBe(100));
});

test('offline, closing a project is disabled and says why', async () => {
  const app = await renderProjectDetail(await createOpenProject(server));
  await screen.findByText('Seongsu café');
  await app.goOffline();

  await pressControl('More actions');

  expect(await screen.findByRole('button', { name: /Cancel project.*You’re offline/ })).toBeDisabled();
});

test('Duplicate opens the editor with a copy of the brief', async () => {
  await renderProjectDetail(await createOpenProject(server, { notes: 'Warm, matt finishes' }));

  await chooseMenuAction(/Duplicate/);

  expect(await screen.findByDisplayValue('Warm, matt finishes')).toBeOnTheScreen();
});

test.each(['deleted', 'not%20an%20id'])('the project id "%s" shows that the project is gone', async (id) => {
  await renderProjectDetail({ id, designer: await createDesigner(server) });

  expect(await screen.findByText('This project is no longer available')).toBeOnTheScreen();
});

test('going back from a linked project leads to Home', async () => {
  await renderProjectDetail(await createOpenProject(server));
  await screen.findByText('Seongsu café');

  await pressControl('Back');

  expect(await screen.findByText('My projects')).toBeOnTheScreen();
});

test('History separates ongoing projects from closed ones', async () => {
  const { designer } = await createOpenProject(server, { title: 'Loft office' });
  const cancelledProject = await createOpenProject(server, { designer, title: 'Wine bar' });
  await closeAsDesigner(cancelledProject, 'cancelled');
  await renderApp({ account: designer, initialUrl: '/designer/history' });
  await screen.findByText('Loft office');

  await pressControl('Completed 1', 'tab');

  expect(await screen.findByRole('button', { name: /Cancelled.*Wine bar/ })).toBeOnTheScreen();
  expect(screen.queryByText('Loft office')).not.toBeOnTheScreen();
});
