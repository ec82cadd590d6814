import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/app/render-app';
import { pressControl, pressText, waitUntilTextIsGone } from '@/tests/support/app/user-actions';
import { createDesigner, createRep } from '@/tests/support/server/accounts';
import { getUser } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

beforeEach(async () => {
  await server.firestore.doc('brands/doldam').set({
    name: 'Doldam',
    categories: ['stone'],
    productLines: [{ name: 'Jeju basalt', description: 'Honed, 20 mm' }],
  });
  await server.firestore.doc('brands/haneul').set({ name: '하늘세라믹', categories: ['tile'] });
});

async function openGallery() {
  const app = await renderApp({ account: await createDesigner(server), initialUrl: '/designer/brands' });
  await screen.findByText('Doldam');
  return app;
}

test('a category keeps only its brands', async () => {
  await openGallery();

  await pressControl('Tile', 'radio');

  await waitUntilTextIsGone('Doldam');
  expect(screen.getByText('하늘세라믹')).toBeOnTheScreen();
});

test('a search in decomposed Hangul finds the brand', async () => {
  await openGallery();

  await fireEvent.changeText(screen.getByRole('searchbox'), '하늘'.normalize('NFD'));

  await waitUntilTextIsGone('Doldam');
  expect(screen.getByText('하늘세라믹')).toBeOnTheScreen();
});

test('brands that the operator mistyped leave the gallery working', async () => {
  await server.firestore.doc('brands/unnamed').set({ categories: ['tile'] });
  await server.firestore
    .doc('brands/나무 바닥')
    .set({ name: 'Namu', categories: 7, imagePaths: {}, productLines: 'Oak' });
  await openGallery();

  await pressText('Namu');

  expect(await screen.findByText('Oak')).toBeOnTheScreen();
});

test('a brand’s product lines are readable after an offline restart', async () => {
  const app = await openGallery();
  await app.goOffline();
  await app.restartApp({ initialUrl: '/designer/brands' });

  await pressText('Doldam');

  expect(await screen.findByText('Honed, 20 mm')).toBeOnTheScreen();
});

test('a rep links a brand to their profile', async () => {
  const rep = await createRep(server, { brandIds: ['haneul'] });
  await renderApp({ account: rep, initialUrl: '/brands/doldam' });

  await pressControl('Link to my profile');

  await screen.findByText('Doldam is linked to your profile');
  expect((await getUser(server, rep.id))?.brandIds).toEqual(['haneul', 'doldam']);
});

test('a rep unlinks a brand from their profile', async () => {
  const rep = await createRep(server, { brandIds: ['haneul', 'doldam'] });
  await renderApp({ account: rep, initialUrl: '/brands/doldam' });

  await pressControl('Unlink from my profile');

  await screen.findByText('Doldam is no longer linked');
  expect((await getUser(server, rep.id))?.brandIds).toEqual(['haneul']);
});

test('the profile’s brand picker saves the chosen brands, and drops a deleted one', async () => {
  const rep = await createRep(server, { brandIds: ['deleted'] });
  await renderApp({ account: rep, initialUrl: '/profile' });
  await pressControl('Brands you represent');
  await pressControl('Doldam', 'checkbox');
  await pressControl('Done');

  await pressControl('Save');

  await screen.findByText('Profile saved');
  expect((await getUser(server, rep.id))?.brandIds).toEqual(['doldam']);
});
