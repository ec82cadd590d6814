import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { setTriggersEnabled } from '@/dev/emulators/emulator-api';
import {
  getListedProducts,
  renderProjectDetail,
  selectForComparison,
} from '@/tests/support/app/designer-app';
import { renderApp } from '@/tests/support/app/render-app';
import { pressControl, pressText, waitUntilTextIsGone } from '@/tests/support/app/user-actions';
import { buildProposal } from '@/tests/support/proposal-builder';
import { setLike, withdrawAsRep } from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal, type TestProject } from '@/tests/support/server/marketplace';
import { getProposal } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

/** Stores "Tile 0" as the newest proposal, "Tile 1" as the next and so on, without running their triggers. */
async function storeProposals({ id: projectId, designer }: TestProject, proposalCount: number) {
  const batch = server.firestore.batch();
  for (const index of range(proposalCount)) {
    const { id, ...fields } = buildProposal({
      id: `${projectId}-${index}`,
      projectId,
      designerId: designer.id,
      productName: `Tile ${index}`,
    });
    batch.create(server.firestore.doc(`proposals/${id}`), {
      ...fields,
      createdAt: new Date(Date.now() - index * 1000),
    });
  }
  await setTriggersEnabled(false);
  await batch.commit().finally(() => setTriggersEnabled(true));
}

/** A text gets a new style array whenever it renders, so the array's identity shows whether its row rendered. */
function getRenderMarkers() {
  return new Map(
    getListedProducts().map((product): [string, unknown] => [product, screen.getByText(product).props.style]),
  );
}

test('acceptance check 7: a liked proposal appears under the Liked filter', async () => {
  const { project } = await createProposal(server, { productName: 'Celadon brick' });
  await createProposal(server, { project, productName: 'Terrazzo 600' });
  await renderProjectDetail(project);

  await pressControl('Like Celadon brick');
  await pressControl('Liked only', 'checkbox');

  await waitFor(() => expect(getListedProducts()).toEqual(['Celadon brick']));
});

test('acceptance check 7: the rep of a liked proposal is notified', async () => {
  const { id, project, rep } = await createProposal(server, { productName: 'Celadon brick' });
  await renderProjectDetail(project);

  await pressControl('Like Celadon brick');
  await waitFor(async () => expect((await getProposal(server, id))?.status).toBe('liked'));

  await renderApp({ account: rep, initialUrl: '/notifications' });
  expect(await screen.findByText('The designer of Seongsu café liked Celadon brick.')).toBeOnTheScreen();
});

test('a Like shows before the server answers', async () => {
  const { project } = await createProposal(server);
  const app = await renderProjectDetail(project);
  await screen.findByText('Terrazzo 600');
  app.dropResponses('firestore');
  app.dropResponses('functions');

  await pressControl('Like Terrazzo 600');

  expect(screen.getByRole('button', { name: 'Unlike Terrazzo 600' })).toBeOnTheScreen();
});

test('a Like that fails is rolled back with a message', async () => {
  const { project } = await createProposal(server);
  const app = await renderProjectDetail(project);
  await screen.findByText('Terrazzo 600');
  app.setServerReachable('functions', false);

  await pressControl('Like Terrazzo 600');

  await screen.findByText(/We can’t reach the server/);
  expect(screen.getByRole('button', { name: 'Like Terrazzo 600' })).toBeOnTheScreen();
});

test('after a rapid Like and Unlike, the proposal is viewed and not liked', async () => {
  const { id, project } = await createProposal(server);
  await renderProjectDetail(project);

  await pressControl('Like Terrazzo 600');
  await pressControl('Unlike Terrazzo 600');

  await waitFor(async () =>
    expect(await getProposal(server, id)).toMatchObject({ status: 'viewed', likedAt: null }),
  );
  expect(screen.getByRole('button', { name: 'Like Terrazzo 600' })).toBeOnTheScreen();
});

test('a list of 500 proposals mounts only the rows near the screen', async () => {
  const project = await createOpenProject(server);
  await storeProposals(project, 500);

  await renderProjectDetail(project);

  await screen.findByText('Proposals 500');
  await screen.findByText('Tile 0');
  expect(getListedProducts().length).toBeLessThan(25);
});

test('a Like in a list of 500 proposals renders only its own row again', async () => {
  const project = await createOpenProject(server);
  await storeProposals(project, 500);
  await renderProjectDetail(project);
  await screen.findByText('Tile 2');
  const markersBefore = getRenderMarkers();

  await pressControl('Like Tile 1');
  await waitFor(() => expect(screen.queryByRole('button', { name: /New.*Tile 1\b/ })).not.toBeOnTheScreen());

  const markersAfter = getRenderMarkers();
  const renderedProducts = [...markersBefore.keys()].filter(
    (product) => markersAfter.get(product) !== markersBefore.get(product),
  );
  expect(renderedProducts).toEqual(['Tile 1']);
});

test.each([
  ['Unit price', ['Per m²', 'Per box']],
  ['Comparable cost', ['Per box', 'Per m²']],
])('sorting by %s lists %j', async (sort, expectedProducts) => {
  const { project } = await createProposal(server, { productName: 'Per box' });
  await createProposal(server, {
    project,
    productName: 'Per m²',
    unit: 'm2',
    unitPrice: 32_000,
    coverage: null,
  });
  await createProposal(server, { project, productName: 'No coverage', unitPrice: 50_000, coverage: null });
  await renderProjectDetail(project);

  await pressControl('Sort by: Newest');
  await pressControl(new RegExp(sort), 'radio');

  await waitFor(() => expect(getListedProducts()).toEqual([...expectedProducts, 'No coverage']));
});

test('sorting by Delivery date lists the earliest delivery first', async () => {
  const { project } = await createProposal(server, { productName: 'March', deliveryDate: '2099-03-02' });
  await createProposal(server, { project, productName: 'April', deliveryDate: '2099-04-01' });
  await renderProjectDetail(project);

  await pressControl('Sort by: Newest');
  await pressControl(/Delivery date/, 'radio');

  await waitFor(() => expect(getListedProducts()).toEqual(['March', 'April']));
});

test('the category filter shows only that category', async () => {
  const project = await createOpenProject(server, { categories: ['tile', 'stone'] });
  await createProposal(server, { project });
  await createProposal(server, { project, category: 'stone', productName: 'Travertine' });
  await renderProjectDetail(project);

  await pressControl('Stone 1', 'radio');

  await waitFor(() => expect(getListedProducts()).toEqual(['Travertine']));
});

test('a withdrawn proposal leaves the open list and the selection', async () => {
  const withdrawn = await createProposal(server, { productName: 'Celadon brick' });
  const { project } = withdrawn;
  await createProposal(server, { project, productName: 'Terrazzo 600' });
  await renderProjectDetail(project);
  await selectForComparison('Celadon brick');
  await selectForComparison('Terrazzo 600');

  await withdrawAsRep(withdrawn);

  await waitUntilTextIsGone('Celadon brick');
  expect(screen.getByRole('button', { name: 'Select one more' })).toBeDisabled();
});

test('a fifth selection is refused with the limit', async () => {
  const project = await createOpenProject(server);
  await Promise.all(
    range(5).map((index) => createProposal(server, { project, productName: `Tile ${index}` })),
  );
  await renderProjectDetail(project);

  for (const index of range(5)) await selectForComparison(`Tile ${index}`);

  expect(await screen.findByText(/You can compare up to 4 proposals/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Compare 4' })).toBeEnabled();
});

test('a proposal that only the list has shown opens offline after a restart', async () => {
  const { project } = await createProposal(server, { message: 'Samples ship tomorrow.' });
  const app = await renderProjectDetail(project);
  await screen.findByText('Terrazzo 600');
  await app.goOffline();
  await app.restartApp({ initialUrl: `/designer/projects/${project.id}` });

  await pressText('Terrazzo 600');

  expect(await screen.findByText('Samples ship tomorrow.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept for tile' })).toBeDisabled();
});

test('the Liked tab gathers the liked proposals of every project', async () => {
  const cafeProposal = await createProposal(server, { productName: 'Celadon brick' });
  const { designer } = cafeProposal;
  const office = await createOpenProject(server, { designer, title: 'Loft office' });
  const officeProposal = await createProposal(server, { project: office, productName: 'Cotto 200' });
  await createProposal(server, { project: office, productName: 'Terrazzo 600' });
  await setLike(cafeProposal, true);
  await setLike(officeProposal, true);

  await renderApp({ account: designer, initialUrl: '/designer/liked' });

  await waitFor(() => expect(getListedProducts()).toEqual(['Cotto 200', 'Celadon brick']));
});

test('a proposal opens offline from the Liked tab', async () => {
  const proposal = await createProposal(server, { message: 'Samples ship tomorrow.' });
  await setLike(proposal, true);
  const app = await renderApp({ account: proposal.designer, initialUrl: '/designer/liked' });
  await screen.findByText('Terrazzo 600');
  await app.goOffline();

  await pressText('Terrazzo 600');

  expect(await screen.findByText('Samples ship tomorrow.')).toBeOnTheScreen();
});
