import { screen, waitFor } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';

import { listDraftKeys, waitForStoredDraft } from '@/tests/support/app/editor-actions';
import { renderApp } from '@/tests/support/app/render-app';
import { fillField, pressControl } from '@/tests/support/app/user-actions';
import { createDesigner } from '@/tests/support/server/accounts';
import { applyEdit, closeAsDesigner } from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal, type TestProject } from '@/tests/support/server/marketplace';
import { getDesignerProjects, getProject } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

function renderProjectEditor({ id, designer }: TestProject) {
  return renderApp({ account: designer, initialUrl: `/designer/projects/${id}/edit` });
}

test('Save changes updates an open project', async () => {
  const project = await createOpenProject(server);
  await renderProjectEditor(project);
  await fillField('Title', 'Seongsu bakery');

  await pressControl('Save changes');

  await screen.findByText('Project updated');
  expect(await getProject(server, project.id)).toMatchObject({ title: 'Seongsu bakery', mediaCount: 1 });
});

test('changes cannot be saved over an edit that another device made to the open project', async () => {
  const project = await createOpenProject(server);
  await renderProjectEditor(project);
  await fillField('Title', 'This phone');

  await applyEdit(server, project, { title: 'Other phone' });

  expect(await screen.findByRole('button', { name: 'Keep as new draft' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});

test('a category that has proposals cannot be deselected', async () => {
  const { project } = await createProposal(server);

  await renderProjectEditor(project);

  await screen.findByText('Categories that have proposals stay in the project.');
  expect(screen.getByRole('checkbox', { name: 'Tile' })).toBeDisabled();
});

test('removing a category that has since received a proposal is refused', async () => {
  const project = await createOpenProject(server, { categories: ['tile', 'stone'] });
  await renderProjectEditor(project);
  await pressControl('Tile', 'checkbox');
  await createProposal(server, { project });

  await pressControl('Save changes');

  expect(await screen.findByText('A category that has proposals can’t be removed.')).toBeOnTheScreen();
});

describe('a project that closes while it is being edited', () => {
  async function closeDuringEdit() {
    const project = await createOpenProject(server);
    await renderProjectEditor(project);
    await fillField('Title', 'Seongsu bakery');
    await closeAsDesigner(project, 'completed');
    await screen.findByText(/This project is closed, so it can’t be changed/);
    return project;
  }

  test('cannot be saved', async () => {
    await closeDuringEdit();

    expect(screen.queryByRole('button', { name: 'Save changes' })).not.toBeOnTheScreen();
  });

  test('stays as it was when the changes are kept as a new draft', async () => {
    const { designer } = await closeDuringEdit();

    await pressControl('Keep as new draft');
    await pressControl('Save draft');

    await waitFor(async () =>
      expect(sortBy(await getDesignerProjects(server, designer.id), ['status'])).toMatchObject([
        { status: 'completed', title: 'Seongsu café', mediaCount: 1 },
        { status: 'draft', title: 'Seongsu bakery', mediaCount: 1 },
      ]),
    );
  });

  test('leaves no draft on the phone when the changes are discarded', async () => {
    await closeDuringEdit();
    await waitForStoredDraft('Seongsu bakery');
    await pressControl('Discard');
    await screen.findByText('Discard your changes?');

    await pressControl('Discard');

    await waitFor(async () => expect(await listDraftKeys()).toEqual([]));
  });
});

test('a closed project does not open in the editor', async () => {
  const project = await createOpenProject(server);
  await closeAsDesigner(project, 'cancelled');

  await renderProjectEditor(project);

  expect(await screen.findByText('This project can’t be edited')).toBeOnTheScreen();
});

test('a malformed project id shows that there is nothing to edit', async () => {
  await renderApp({ account: await createDesigner(server), initialUrl: '/designer/projects/a%2Fb/edit' });

  expect(await screen.findByText('This project can’t be edited')).toBeOnTheScreen();
});
