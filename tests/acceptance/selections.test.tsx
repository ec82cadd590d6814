import { screen } from '@testing-library/react-native';

import { renderProjectDetail } from '@/tests/support/app/designer-app';
import { renderApp } from '@/tests/support/app/render-app';
import { pressControl, pressText } from '@/tests/support/app/user-actions';
import { HALL_FLOOR } from '@/tests/support/export-builder';
import { createDesigner } from '@/tests/support/server/accounts';
import { acceptAsDesigner, createProposalWithStatus } from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal, type TestProject } from '@/tests/support/server/marketplace';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

/** A project for tile and stone, whose accepted tile totals ₩1,813,240. */
async function createProjectWithTile(options: Parameters<typeof createOpenProject>[1] = {}) {
  const project = await createOpenProject(server, {
    categories: ['tile', 'stone'],
    quantityRequirements: { tile: HALL_FLOOR },
    ...options,
  });
  await createProposalWithStatus(server, 'accepted', { project });
  return project;
}

function renderSelections({ id, designer }: TestProject) {
  return renderApp({ account: designer, initialUrl: `/designer/projects/${id}/selections` });
}

test('the board shows the running total against the budget', async () => {
  await renderSelections(await createProjectWithTile());

  expect(await screen.findByText('₩18,186,760 left')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 chosen')).toBeOnTheScreen();
});

test('a total above the budget shows the excess', async () => {
  await renderSelections(await createProjectWithTile({ budgetMin: null, budgetMax: 1_800_000 }));

  expect(await screen.findByText('₩13,240 over budget')).toBeOnTheScreen();
});

test('a project without a budget says so', async () => {
  await renderSelections(await createProjectWithTile({ budgetMin: null, budgetMax: null }));

  expect(await screen.findByText('No maximum budget set')).toBeOnTheScreen();
});

test('accepting an item that has no total replaces the amount left with a count', async () => {
  const project = await createProjectWithTile();
  const stone = await createProposal(server, { project, category: 'stone' });
  await renderSelections(project);
  await screen.findByText('₩18,186,760 left');

  await acceptAsDesigner(stone);

  expect(await screen.findByText('1 item not priced')).toBeOnTheScreen();
  expect(screen.queryByText(/ left$/)).not.toBeOnTheScreen();
});

test('with nothing accepted, the export is disabled and says why', async () => {
  await renderSelections(await createOpenProject(server));

  expect(await screen.findByText('Accept a proposal to make a finish schedule.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish schedule PDF' })).toBeDisabled();
});

test('an open category leads to its proposals only', async () => {
  const project = await createProjectWithTile();
  await createProposal(server, { project, category: 'stone', productName: 'Travertine' });
  await renderSelections(project);

  await pressText('1 proposal to review');

  expect(await screen.findByText('Travertine')).toBeOnTheScreen();
  expect(screen.queryByText('Terrazzo 600')).not.toBeOnTheScreen();
});

test('in Project Detail, an open category returns from the Selections segment to its proposals', async () => {
  const project = await createProjectWithTile();
  await createProposal(server, { project, category: 'stone', productName: 'Travertine' });
  await renderProjectDetail(project);
  await pressText('Selections');

  await pressText('1 proposal to review');

  expect(await screen.findByText('Travertine')).toBeOnTheScreen();
  expect(screen.queryByText('Terrazzo 600')).not.toBeOnTheScreen();
});

test('"Request another" opens a copy of the project for the chosen category', async () => {
  await renderSelections(await createProjectWithTile());

  await pressControl(/Request another/);
  await pressControl(/^Tile/);

  expect(await screen.findByDisplayValue(/^Seongsu café.*Tile/)).toBeOnTheScreen();
});

test('another designer’s project shows as gone', async () => {
  const { id } = await createProjectWithTile();

  await renderSelections({ id, designer: await createDesigner(server) });

  expect(await screen.findByText('This project is no longer available')).toBeOnTheScreen();
});
