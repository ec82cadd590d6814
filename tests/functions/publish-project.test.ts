import { range } from 'es-toolkit';

import { DAY_MS } from '@/domain/calendar-date';
import { getErrorCode } from '@/domain/errors';
import { publishProject } from '@/functions/src/projects/publish-project';
import { createDesigner, createId } from '@/tests/support/server/accounts';
import {
  advanceToNextMorning,
  applyClosure,
  applyEdit,
  applyProjectStatus,
} from '@/tests/support/server/arrangements';
import {
  buildMediaItem,
  buildProjectContent,
  buildProjectInput,
  buildTileRequirements,
  createOpenProject,
  createProposal,
  type ProjectOptions,
} from '@/tests/support/server/marketplace';
import {
  getProject,
  getProjectMedia,
  getProjectStats,
  getStoredProjectStatus,
} from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

async function createInput(options?: ProjectOptions) {
  const designer = await createDesigner(server);
  return { designer, input: buildProjectInput(designer.id, options) };
}

/** Stores a draft with the photos `first` and `second`, as the app does. */
async function createDraft() {
  const designer = await createDesigner(server);
  const id = createId('project');
  await server.firestore.doc(`projects/${id}`).set({
    ...buildProjectContent({ title: 'Draft' }),
    designerId: designer.id,
    status: 'draft',
    coverPath: null,
    mediaCount: 2,
    updatedAt: new Date(),
  });
  for (const [order, fileId] of ['first', 'second'].entries()) {
    const item = {
      ...buildMediaItem(designer.id, id, fileId),
      projectId: id,
      designerId: designer.id,
      order,
    };
    await server.firestore.doc(`media/${id}_${order}`).set(item);
  }
  return { id, designer };
}

test('publishProject opens a project that has no stored draft', async () => {
  const { designer, input } = await createInput({ title: 'Hannam showroom' });

  await designer.call(publishProject, input);

  expect(await getProject(server, input.projectId)).toMatchObject({
    title: 'Hannam showroom',
    status: 'open',
    designerId: designer.id,
    mediaCount: 1,
    coverPath: `users/${designer.id}/projects/${input.projectId}/photo.thumb.jpg`,
  });
});

test('the feed index entry holds no content', async () => {
  const project = await createOpenProject(server);

  const entry = await server.firestore.doc(`feedIndex/${project.id}`).get();

  expect(Object.keys(entry.data() ?? {}).sort()).toEqual([
    'categories',
    'publishedAt',
    'region',
    'updatedAt',
  ]);
});

test('a published project starts with counts of zero', async () => {
  const project = await createOpenProject(server);

  expect(await getProjectStats(server, project.id)).toMatchObject({ proposalCount: 0, unreadCount: 0 });
});

test('publishing a draft replaces its media documents', async () => {
  const { id, designer } = await createDraft();
  const keptItem = buildMediaItem(designer.id, id, 'second');

  await designer.call(publishProject, buildProjectInput(designer.id, { projectId: id, media: [keptItem] }));

  expect(await getProjectMedia(server, id)).toMatchObject([{ order: 0, storagePath: keptItem.storagePath }]);
});

test('a retry with the same content changes nothing', async () => {
  const { designer, input } = await createInput({ quantityRequirements: buildTileRequirements() });
  await designer.call(publishProject, input);
  const publishedProject = await getProject(server, input.projectId);

  await designer.call(publishProject, input);

  expect(await getProject(server, input.projectId)).toEqual(publishedProject);
});

test('publishing different content over an open project is refused', async () => {
  const { id, designer } = await createOpenProject(server);

  const request = designer.call(
    publishProject,
    buildProjectInput(designer.id, { projectId: id, title: 'Other' }),
  );

  await expect(request).rejects.toHaveProperty('code', 'already-published');
});

test.each(['completed', 'cancelled'] as const)('a %s project cannot be published again', async (status) => {
  const project = await createOpenProject(server);
  await applyClosure(server, project, status);

  const request = project.designer.call(
    publishProject,
    buildProjectInput(project.designer.id, { projectId: project.id }),
  );

  await expect(request).rejects.toHaveProperty('code', 'already-published');
});

test("publishing under the id of another designer's draft is refused", async () => {
  const draft = await createDraft();
  const { designer, input } = await createInput({ projectId: draft.id });

  await expect(designer.call(publishProject, input)).rejects.toHaveProperty('code', 'forbidden');
});

test.each([
  ['storagePath', 'users/another-designer/projects/p1/photo.jpg'],
  ['thumbnailPath', 'brands/doldam/logo.jpg'],
])("a %s outside the project's prefix is refused", async (field, path) => {
  const { designer, input } = await createInput();
  const media = input.media.map((item) => ({ ...item, [field]: path }));

  await expect(designer.call(publishProject, { ...input, media })).rejects.toHaveProperty(
    'code',
    'forbidden',
  );
});

test.each<[string, ProjectOptions]>([
  ['a blank title', { title: '   ' }],
  ['a title of 81 characters', { title: 'a'.repeat(81) }],
  ['notes of 2,001 characters', { notes: 'a'.repeat(2001) }],
  ['21 preferred brands', { preferredBrands: range(21).map(String) }],
  [
    '21 media items',
    { media: range(21).map((index) => buildMediaItem('designer', 'project', `photo-${index}`)) },
  ],
  ['a budget over ₩100,000,000,000', { budgetMax: 100_000_000_001 }],
  ['a quantity over 100,000', { quantityRequirements: buildTileRequirements(100_001) }],
  ['no region', { region: null }],
  ['no category', { categories: [] }],
  ['no media', { media: [] }],
  ['a reversed budget', { budgetMin: 2, budgetMax: 1 }],
  ['reversed dates', { startDate: '2030-02-01', endDate: '2030-01-01' }],
  ['a phone number in its notes', { notes: '문의 010-2000-0000' }],
  ['an e-mail address in its title', { title: 'studio@example.com' }],
])('a project with %s is refused', async (_, content) => {
  const { designer, input } = await createInput(content);

  await expect(designer.call(publishProject, input)).rejects.toHaveProperty('code', 'invalid-input');
});

test('a refused publish creates nothing', async () => {
  const { designer, input } = await createInput({ region: null });

  await designer.call(publishProject, input).catch(getErrorCode);

  expect((await server.firestore.listCollections()).map(({ id }) => id)).toEqual(['users']);
});

test.each([
  ['plan 010-2000-0000.jpg', null],
  ['평면도 1층 #2.jpg', '평면도 1층 #2.jpg'],
])('the file name %s is published as %s', async (fileName, expectedFileName) => {
  const { designer, input } = await createInput();

  await designer.call(publishProject, {
    ...input,
    media: input.media.map((item) => ({ ...item, fileName })),
  });

  expect(await getProjectMedia(server, input.projectId)).toMatchObject([{ fileName: expectedFileName }]);
});

test('the quantity of a category that is not selected is dropped', async () => {
  const requirement = { quantity: 4, unit: 'ea', lossPercent: 0, location: '' } as const;

  const project = await createOpenProject(server, {
    categories: ['tile'],
    quantityRequirements: { lighting: requirement },
  });

  expect((await getProject(server, project.id))?.quantityRequirements).toEqual({});
});

describe('after 30 publishes in a day', () => {
  async function createDesignerAtLimit() {
    advanceToNextMorning(server);
    const designer = await createDesigner(server);
    for (let index = 0; index < 30; index++) await createOpenProject(server, { designer });
    return designer;
  }

  test('the next publish is refused', async () => {
    const designer = await createDesignerAtLimit();

    await expect(createOpenProject(server, { designer })).rejects.toHaveProperty('code', 'publish-limit');
  });

  test('a publish on the next day succeeds', async () => {
    const designer = await createDesignerAtLimit();
    server.advanceClock(DAY_MS);

    const project = await createOpenProject(server, { designer });

    expect(await getProject(server, project.id)).toMatchObject({ status: 'open' });
  });
});

describe('a draft', () => {
  test('cannot be updated', async () => {
    const { id, designer } = await createDraft();

    await expect(applyEdit(server, { id, designer }, {})).rejects.toHaveProperty('code', 'not-found');
  });

  test.each(['completed', 'cancelled'] as const)('cannot be %s', async (status) => {
    await expect(applyClosure(server, await createDraft(), status)).rejects.toHaveProperty(
      'code',
      'not-found',
    );
  });

  test('takes no proposal', async () => {
    const project = await createDraft();

    await expect(createProposal(server, { project })).rejects.toHaveProperty('code', 'not-found');
  });

  test('stays a draft when the operator types open', async () => {
    const { id } = await createDraft();

    await applyProjectStatus(server, id, 'open');

    expect(await getStoredProjectStatus(server, id)).toBe('draft');
  });
});
