import { handleProjectChange } from '@/functions/src/projects/handle-project-change';
import { createDesigner, createRep } from '@/tests/support/server/accounts';
import { applyClosure, applyEdit, createProposalWithStatus } from '@/tests/support/server/arrangements';
import {
  buildMediaItem,
  buildTileRequirements,
  createOpenProject,
  createProposal,
} from '@/tests/support/server/marketplace';
import {
  getFeedIndexEntry,
  getInboxEntries,
  getInboxEvents,
  getProject,
  getProposal,
} from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

test('updateProject moves the feed index entry to the new region', async () => {
  const project = await createOpenProject(server);

  await applyEdit(server, project, { region: 'busan' });

  expect(await getFeedIndexEntry(server, project.id)).toMatchObject({
    region: 'busan',
    updatedAt: (await getProject(server, project.id))?.updatedAt,
  });
});

test('updateProject keeps the publication time', async () => {
  const project = await createOpenProject(server);
  const publishedAt = (await getProject(server, project.id))?.publishedAt;

  await applyEdit(server, project, { title: 'New title' });

  expect(await getProject(server, project.id)).toMatchObject({ title: 'New title', publishedAt });
});

test('updateProject applies the validation of publishing', async () => {
  const project = await createOpenProject(server);

  await expect(applyEdit(server, project, { notes: 'call 01020000000' })).rejects.toHaveProperty(
    'code',
    'invalid-input',
  );
});

test("updateProject refuses another designer's project", async () => {
  const [{ id }, designer] = await Promise.all([createOpenProject(server), createDesigner(server)]);

  await expect(applyEdit(server, { id, designer }, {})).rejects.toHaveProperty('code', 'forbidden');
});

test('updateProject refuses a file of another project', async () => {
  const project = await createOpenProject(server);
  const media = [buildMediaItem(project.designer.id, 'another-project')];

  await expect(applyEdit(server, project, { media })).rejects.toHaveProperty('code', 'forbidden');
});

test.each(['completed', 'cancelled'] as const)('a %s project cannot be edited', async (status) => {
  const project = await createOpenProject(server);
  await applyClosure(server, project, status);

  await expect(applyEdit(server, project, { title: 'New title' })).rejects.toHaveProperty('code', 'closed');
});

test('a category that has a live proposal cannot be removed', async () => {
  const { project } = await createProposal(server, { category: 'tile' });

  await expect(applyEdit(server, project, { categories: ['paint'] })).rejects.toHaveProperty(
    'code',
    'category-in-use',
  );
});

test('a category whose only proposal is withdrawn can be removed', async () => {
  const { project } = await createProposalWithStatus(server, 'withdrawn', { category: 'tile' });

  await applyEdit(server, project, { categories: ['paint'] });

  expect(await getProject(server, project.id)).toMatchObject({ categories: ['paint'] });
});

test('a dropped file and its thumbnail are removed from storage', async () => {
  const project = await createOpenProject(server);
  const prefix = `users/${project.designer.id}/projects/${project.id}`;

  await applyEdit(server, project, { media: [buildMediaItem(project.designer.id, project.id, 'other')] });

  expect(server.objectStorage.removedPaths).toEqual([`${prefix}/photo.jpg`, `${prefix}/photo.thumb.jpg`]);
});

test('a file that only moves in the list stays in storage', async () => {
  const project = await createOpenProject(server);
  const media = ['other', 'photo'].map((fileId) => buildMediaItem(project.designer.id, project.id, fileId));

  await applyEdit(server, project, { media });

  expect(server.objectStorage.removedPaths).toEqual([]);
});

test("an edit updates the proposals' copies of the project", async () => {
  const proposal = await createProposal(server);

  await applyEdit(server, proposal.project, { title: 'New title', areaText: 'Mapo-gu' });

  expect(await getProposal(server, proposal.id)).toMatchObject({
    projectTitle: 'New title',
    projectArea: 'Mapo-gu',
  });
});

test('a proposal keeps the quantity that it was quoted for', async () => {
  const project = await createOpenProject(server, { quantityRequirements: buildTileRequirements(50) });
  const proposal = await createProposal(server, { project });

  await applyEdit(server, project, { quantityRequirements: buildTileRequirements(80) });

  expect(await getProposal(server, proposal.id)).toMatchObject({ quotedRequirement: { quantity: 50 } });
});

test('a rep with two proposals gets one edit notice, which opens the newer proposal', async () => {
  const { project, rep } = await createProposal(server, {
    rep: await createRep(server, { regions: ['jeju'] }),
  });
  const newerProposal = await createProposal(server, { project, rep });

  await applyEdit(server, project, { title: 'New title' });

  expect(await getInboxEntries(server, rep.id)).toMatchObject([
    { type: 'progress', event: 'project_edited', refId: newerProposal.id },
  ]);
});

test('saving an unchanged project sends no edit notice', async () => {
  const { project, rep } = await createProposal(server);

  await applyEdit(server, project, {});

  expect(await getInboxEvents(server, rep.id)).not.toContain('project_edited');
});

test('a rep who proposes after an edit gets no notice of it', async () => {
  const project = await createOpenProject(server);
  await applyEdit(server, project, { title: 'New title' });
  const { rep } = await createProposal(server, { project });

  await handleProjectChange(server, project.id);

  expect(await getInboxEvents(server, rep.id)).toEqual([]);
});
