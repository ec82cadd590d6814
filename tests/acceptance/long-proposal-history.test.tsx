import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import type { Proposal } from '@/domain/proposal';
import { renderApp } from '@/tests/support/app/render-app';
import { fillField, pressControl, scrollList } from '@/tests/support/app/user-actions';
import { buildProposal } from '@/tests/support/proposal-builder';
import { createRep } from '@/tests/support/server/accounts';
import {
  createBulkDataServer,
  createOpenProjects,
  createSentProposals,
} from '@/tests/support/server/bulk-data';

/** The oldest of 250 proposals, which are beyond the first page. All others are `sent`. */
const REVIEWED_FIELDS: Record<number, Partial<Proposal>> = {
  243: { status: 'viewed' },
  244: { status: 'liked', likedAt: 1 },
  245: { status: 'liked', likedAt: 1 },
  246: { status: 'accepted', likedAt: 1 },
  247: { status: 'accepted' },
  248: { status: 'accepted', likedAt: 1, hiddenByBlock: true },
  249: { status: 'withdrawn' },
};

async function openWithLongHistory(initialUrl: string) {
  const server = createBulkDataServer();
  const rep = await createRep(server);
  await createOpenProjects(server, 1);
  await createSentProposals(server, rep.id, 250, (index) => REVIEWED_FIELDS[index] ?? {});
  const app = await renderApp({ account: rep, projectId: server.projectId, initialUrl });
  return { server, rep, app };
}

test('My Proposals reads one page of a long history', async () => {
  const { app } = await openWithLongHistory('/rep/proposals');

  await screen.findByText('250 in total');

  expect(app.countDocumentReads('proposals')).toBe(100);
});

test('the cards count the whole history, without blocked and withdrawn proposals', async () => {
  await openWithLongHistory('/rep/proposals');

  await screen.findByRole('button', { name: 'Sent 250' });

  for (const name of ['Viewed 5', 'Liked 3', 'Accepted 2']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('the counts follow a change while the list is open', async () => {
  const { server } = await openWithLongHistory('/rep/proposals');
  await screen.findByRole('button', { name: 'Accepted 2' });

  await server.collections.proposals.doc('bulk-0').update({ status: 'accepted' });

  expect(await screen.findByRole('button', { name: 'Accepted 3' })).toBeOnTheScreen();
});

test.each([
  ['Viewed 5', 'Tile 243'],
  ['Liked 3', 'Tile 244'],
  ['Accepted 2', 'Tile 246'],
])('the card "%s" lists "%s" from beyond the first page', async (cardName, productName) => {
  await openWithLongHistory('/rep/proposals');

  await pressControl(cardName);

  expect(await screen.findByText(productName)).toBeOnTheScreen();
});

test('scrolling to the end loads the next page', async () => {
  await openWithLongHistory('/rep/proposals');
  await screen.findByText('Tile 0');

  await scrollList('sent-proposal-list', 9500);

  expect(await screen.findByText('Tile 100')).toBeOnTheScreen();
});

test('a malformed proposal in the first page does not hide the later pages', async () => {
  const { app, server } = await openWithLongHistory('/rep/wallet');
  await server.firestore.doc('proposals/bulk-5').update({ unit: 'pallet' });

  await app.navigate('/rep/proposals');

  expect(await screen.findByText('250 in total')).toBeOnTheScreen();
});

test('the first page and the counts are shown after an offline restart', async () => {
  const { app } = await openWithLongHistory('/rep/proposals');
  await screen.findByText('250 in total');
  await app.goOffline();

  await app.restartApp({ initialUrl: '/rep/proposals' });

  expect(await screen.findByText('250 in total')).toBeOnTheScreen();
  expect(await screen.findByText('Tile 0')).toBeOnTheScreen();
});

test('a whole history that release 1.0.0 saved opens offline', async () => {
  const { app, rep } = await openWithLongHistory('/rep/wallet');
  await screen.findAllByText('100');
  await app.goOffline();
  const data = range(120).map((index) => buildProposal({ id: `saved-${index}`, projectId: `p-${index}` }));
  await AsyncStorage.setItem(`mirror:${rep.id}:proposals?sent`, JSON.stringify({ data, savedAt: 1 }));

  await app.restartApp({ initialUrl: '/rep/proposals' });

  expect(await screen.findByText('120 in total')).toBeOnTheScreen();
});

test("the editor's search finds a proposal from beyond the first page", async () => {
  await openWithLongHistory('/rep/projects/bulk-0/propose');
  await pressControl('Show all');

  await fillField('Search by product or brand', 'tile 240');

  expect(await screen.findByText('Tile 240')).toBeOnTheScreen();
});

test("offline, the editor's search says that it could not cover the history", async () => {
  const { app } = await openWithLongHistory('/rep/projects/bulk-0/propose');
  await screen.findByText('Show all');
  await app.goOffline();
  await pressControl('Show all');

  await fillField('Search by product or brand', 'tile 240');

  expect(await screen.findByText(/We can’t reach the server/)).toBeOnTheScreen();
});
