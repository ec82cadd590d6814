import { range } from 'es-toolkit';

import type { MediaRequest } from '@/domain/callables';
import { signMediaUrls } from '@/functions/src/media/sign-media-urls';
import { withdrawProposal } from '@/functions/src/proposals/withdraw-proposal';
import { createAccount, createDesigner, createRep, type TestAccount } from '@/tests/support/server/accounts';
import { applyBlock, closeAsDesigner } from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { createTestServer } from '@/tests/support/server/test-server';

const server = createTestServer();
const accounts: Record<string, TestAccount> = {};
let designer: TestAccount;
let rep: TestAccount;

function buildUpload(path: string, mime: 'image/jpeg' | 'application/pdf' = 'image/jpeg', byteLength = 1000) {
  return { operation: 'upload', path, mime, byteLength } as const;
}

beforeAll(async () => {
  designer = await createDesigner(server, { id: 'designer' });
  rep = await createRep(server, { id: 'rep' });
  const blockedRep = await createRep(server, { id: 'blockedRep' });
  Object.assign(accounts, {
    designer,
    rep,
    blockedRep,
    otherDesigner: await createDesigner(server),
    nonMatchingRep: await createRep(server, { categories: ['paint'] }),
    noProfile: await createAccount(server),
  });

  const project = await createOpenProject(server, { designer, projectId: 'open' });
  await closeAsDesigner(await createOpenProject(server, { designer, projectId: 'completed' }), 'completed');
  await createOpenProject(server, { designer, projectId: 'draft' });
  await server.firestore.doc('projects/draft').update({ status: 'draft', publishedAt: null });

  for (const [proposalId, sender] of [
    ['sent', rep],
    ['withdrawn', rep],
    ['hidden', blockedRep],
  ] as const) {
    const imagePaths = [`users/${sender.id}/proposals/${proposalId}/image.jpg`];
    await createProposal(server, { project, rep: sender, proposalId, imagePaths });
  }
  await rep.call(withdrawProposal, { proposalId: 'withdrawn' });
  await applyBlock(server, { designer, rep: blockedRep });

  await server.firestore.doc('brands/doldam').set({
    name: 'Doldam',
    logoPath: 'brands/doldam/logo.jpg',
    productLines: [{ name: 'Terrazzo', imagePath: 'brands/doldam/line.jpg' }],
  });
});

/** The operations that each account may perform on `path`. An account with none is left out. */
async function findPermissions(path: string) {
  const requests: MediaRequest[] = [
    { operation: 'read', path },
    buildUpload(path),
    { operation: 'delete', path },
  ];
  const entries = await Promise.all(
    Object.entries(accounts).map(async ([name, account]) => {
      const { urls } = await account.call(signMediaUrls, { requests });
      const operations = requests
        .filter((_, index) => urls[index] !== null)
        .map(({ operation }) => operation);
      return [name, operations.join(' ')] as const;
    }),
  );
  return Object.fromEntries(entries.filter(([, operations]) => operations !== ''));
}

const ALL_OPERATIONS = 'read upload delete';
const EVERYONE_READS = {
  designer: 'read',
  rep: 'read',
  blockedRep: 'read',
  otherDesigner: 'read',
  nonMatchingRep: 'read',
  noProfile: 'read',
};

test.each([
  ['users/designer/projects/missing/photo.jpg', { designer: ALL_OPERATIONS }],
  ['users/designer/projects/draft/photo.jpg', { designer: ALL_OPERATIONS }],
  ['users/designer/projects/open/photo.jpg', { designer: 'read', rep: 'read' }],
  ['users/designer/projects/open/photo.thumb.jpg', { designer: 'read', rep: 'read' }],
  ['users/designer/projects/open/unreferenced.jpg', { designer: ALL_OPERATIONS }],
  ['users/designer/projects/completed/photo.jpg', { designer: 'read' }],
  ['users/designer/projects/completed/unreferenced.jpg', { designer: 'read delete' }],
  ['users/designer/proposals/missing/image.jpg', {}],
  ['users/rep/projects/missing/photo.jpg', {}],
  ['users/rep/projects/open/photo.jpg', {}],
  ['users/rep/proposals/missing/image.jpg', { rep: ALL_OPERATIONS }],
  ['users/rep/proposals/sent/image.jpg', { rep: 'read', designer: 'read' }],
  ['users/rep/proposals/sent/image.thumb.jpg', { rep: 'read', designer: 'read' }],
  ['users/rep/proposals/sent/unreferenced.jpg', { rep: 'read delete' }],
  ['users/rep/proposals/withdrawn/image.jpg', { rep: 'read' }],
  ['users/blockedRep/proposals/hidden/image.jpg', { blockedRep: 'read' }],
  ['users/blockedRep/proposals/sent/image.jpg', {}],
  ['brands/doldam/logo.jpg', EVERYONE_READS],
  ['brands/doldam/line.jpg', EVERYONE_READS],
  ['brands/doldam/unreferenced.jpg', {}],
  ['brands/missing/logo.jpg', {}],
])('%s is signed for exactly %j', async (path, expectedPermissions) => {
  expect(await findPermissions(path)).toEqual(expectedPermissions);
});

test.each([
  ['a PDF of 20 MB', 'plan.pdf', 'application/pdf', 20_971_520, true],
  ['a PDF over 20 MB', 'plan.pdf', 'application/pdf', 20_971_521, false],
  ['an image of 10 MB', 'photo.jpg', 'image/jpeg', 10_485_760, true],
  ['an image over 10 MB', 'photo.jpg', 'image/jpeg', 10_485_761, false],
  ['a PDF named as an image', 'photo.jpg', 'application/pdf', 1000, false],
  ['an unknown extension', 'page.html', 'image/jpeg', 1000, false],
] as const)(
  'the upload of %s (%s, %s, %d bytes) is signed: %s',
  async (_title, fileName, mime, byteLength, isSigned) => {
    const request = buildUpload(`users/designer/projects/draft/${fileName}`, mime, byteLength);

    const { urls } = await designer.call(signMediaUrls, { requests: [request] });

    expect(urls[0] !== null).toBe(isSigned);
  },
);

test('a proposal takes no PDF', async () => {
  const requests = [buildUpload('users/rep/proposals/missing/plan.pdf', 'application/pdf')];

  expect(await rep.call(signMediaUrls, { requests })).toMatchObject({ urls: [null] });
});

test('a batch is answered in order, with null for each refusal', async () => {
  const paths = ['users/designer/projects/draft/photo.jpg', 'brands/doldam/logo.jpg'];

  const result = await rep.call(signMediaUrls, {
    requests: paths.map((path) => ({ operation: 'read', path })),
  });

  expect(result).toEqual({
    urls: [null, 'fake-storage://read/brands/doldam/logo.jpg'],
    expiresInSeconds: 600,
  });
});

test.each([
  ['a path that leaves its directory', [buildUpload('users/rep/proposals/missing/../sent/image.jpg')]],
  ['an empty file', [buildUpload('users/rep/proposals/missing/image.jpg', 'image/jpeg', 0)]],
  ['51 requests', range(51).map(() => buildUpload('users/rep/proposals/missing/image.jpg'))],
])('%s is refused as invalid input', async (_title, requests) => {
  await expect(rep.call(signMediaUrls, { requests })).rejects.toMatchObject({ code: 'invalid-input' });
});

test('a caller who is signed out is refused', async () => {
  const data = { requests: [{ operation: 'read', path: 'brands/doldam/logo.jpg' }] };

  await expect(signMediaUrls(server, { login: null, data })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
