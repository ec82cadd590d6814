import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { publishProject } from '@/functions/src/projects/publish-project';
import {
  addProjectFiles,
  fillRequiredProjectFields,
  listDraftKeys,
  waitForOnlyProject,
  waitForStoredDraft,
  waitForUpload,
  waitUntilDraftsAreSynced,
} from '@/tests/support/app/editor-actions';
import { renderApp } from '@/tests/support/app/render-app';
import { fillField, pressControl, pressText } from '@/tests/support/app/user-actions';
import { createDesigner } from '@/tests/support/server/accounts';
import { buildProjectInput } from '@/tests/support/server/marketplace';
import { getDesignerProjects, getProject, getProjectMedia } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

async function openNewProject() {
  const designer = await createDesigner(server);
  const app = await renderApp({ account: designer });
  await pressControl('New project');
  await screen.findByLabelText('Title');
  return { designer, app };
}

/** Saves a draft with one photo, lets it sync, and opens it again. */
async function openSyncedDraft() {
  const { designer, app } = await openNewProject();
  await fillField('Title', 'First version');
  await addProjectFiles();
  await waitForUpload('lobby.jpg');
  await pressControl('Save draft');
  const { id: projectId } = await waitForOnlyProject(server, designer.id);
  await waitUntilDraftsAreSynced();
  await app.navigate(`/designer/projects/${projectId}/edit`);
  await screen.findByDisplayValue('First version');
  return { designer, app, projectId };
}

async function getTitlesWithStatus(designerId: string) {
  const projects = await getDesignerProjects(server, designerId);
  return projects.map(({ title, status, mediaCount }) => `${title}, ${status}, ${mediaCount} file`).sort();
}

test('text that does not parse yet is restored after the app is killed', async () => {
  const { app } = await openNewProject();
  await fillField('Title', 'Seongsu loft');
  await fillField('From', '1억 2천');
  await waitForStoredDraft('1억 2천');

  await app.restartApp();
  await pressText('Seongsu loft');

  expect(await screen.findByDisplayValue('1억 2천')).toBeOnTheScreen();
});

test('a draft saved offline syncs with its files after a restart, from another screen', async () => {
  const { designer, app } = await openNewProject();
  await app.goOffline();
  await fillField('Title', 'Basement bar');
  await addProjectFiles();
  await screen.findByLabelText(/^lobby.jpg.*Waiting$/);
  await pressControl('Save draft');
  await screen.findByText(/It syncs when you’re back online/);
  await app.restartApp({ initialUrl: '/designer/settings' });

  await app.goOnline();

  const project = await waitForOnlyProject(server, designer.id);
  expect(project).toMatchObject({ title: 'Basement bar', status: 'draft', mediaCount: 1 });
  expect(app.mediaStore.uploadedPaths).toContain(project.coverPath);
});

test('an upload that is cut halfway finishes after a restart', async () => {
  const { designer, app } = await openNewProject();
  app.mediaStore.pauseUploads();
  await addProjectFiles('Floor plan PDFs');
  await screen.findByText('50%');
  await app.goOffline();
  await screen.findByLabelText('Retry floor-plan.pdf');
  await app.restartApp();

  await app.goOnline();

  const [media] = await getProjectMedia(server, (await waitForOnlyProject(server, designer.id)).id);
  expect(media?.fileName).toBe('floor-plan.pdf');
  expect([...app.mediaStore.uploadedPaths]).toEqual([media?.storagePath]);
});

test('a sync whose reply is lost is not taken for a conflict after a restart', async () => {
  const { designer, app } = await openNewProject();
  await fillField('Title', 'First version');
  app.dropResponsesFrom('firestore', ':commit');
  await pressControl('Save draft');
  const { id } = await waitForOnlyProject(server, designer.id);
  await app.goOffline();
  await app.restartApp({ initialUrl: `/designer/projects/${id}/edit` });
  await screen.findByText('Saved on this phone');
  await fillField('Title', 'Second version');
  await pressControl('Save draft');

  await app.goOnline();

  await waitUntilDraftsAreSynced();
  expect(await getTitlesWithStatus(designer.id)).toEqual(['Second version, draft, 0 file']);
});

test('when the draft changed on the server, the local one is kept as a separate draft', async () => {
  const { designer, app, projectId } = await openSyncedDraft();
  await app.goOffline();
  await fillField('Title', 'This phone');
  await pressControl('Save draft');
  await server.firestore.doc(`projects/${projectId}`).update({ title: 'Other phone' });

  await app.goOnline();

  await screen.findByText(/kept as a separate draft/);
  await waitUntilDraftsAreSynced();
  expect(await getTitlesWithStatus(designer.id)).toEqual([
    'Other phone, draft, 1 file',
    'This phone, draft, 1 file',
  ]);
});

test('a late sync never overwrites a published project', async () => {
  const { designer, app, projectId } = await openSyncedDraft();
  await app.goOffline();
  await fillField('Title', 'This phone');
  await pressControl('Save draft');
  await designer.call(publishProject, buildProjectInput(designer.id, { projectId, title: 'Published' }));

  await app.goOnline();

  await waitUntilDraftsAreSynced();
  expect(await getTitlesWithStatus(designer.id)).toEqual([
    'Published, open, 1 file',
    'This phone, draft, 1 file',
  ]);
});

test('changes typed after a publish whose reply was lost can be applied to the project', async () => {
  const { designer, app } = await openNewProject();
  await fillRequiredProjectFields('First version');
  await addProjectFiles();
  await waitForUpload('lobby.jpg');
  app.dropResponses('functions');
  await pressControl('Publish');
  await waitForOnlyProject(server, designer.id);
  await app.goOffline();
  await screen.findByText(/We can’t reach the server/);
  await app.goOnline();
  await fillField('Title', 'Second version');
  await pressControl('Publish');
  await screen.findByText(/already published/);

  await pressControl('Save changes');

  await screen.findByText('Project updated');
  expect(await getTitlesWithStatus(designer.id)).toEqual(['Second version, open, 1 file']);
});

test('a file removed from a synced draft is deleted from storage once the draft syncs', async () => {
  const { app, projectId } = await openSyncedDraft();
  await pressControl(/^lobby.jpg/);
  await pressControl('Remove');

  await pressControl('Save draft');

  await waitFor(() => expect(app.mediaStore.uploadedPaths.size).toBe(0));
  expect(await getProjectMedia(server, projectId)).toEqual([]);
});

test('deleting a draft removes it and its files everywhere', async () => {
  const { app, projectId } = await openSyncedDraft();

  await pressControl('Delete draft');
  await pressControl('Delete');

  await screen.findByText('Draft deleted');
  expect(await getProject(server, projectId)).toBeNull();
  expect(await getProjectMedia(server, projectId)).toEqual([]);
  expect([...app.fileStorage.contentByKey.keys()]).toEqual([]);
});

test('an unreferenced upload older than 3 days is uploaded again', async () => {
  const { app } = await openNewProject();
  await fillField('From', 'not an amount');
  await addProjectFiles('Floor plan PDFs');
  await waitForUpload('floor-plan.pdf');
  const [key = ''] = await listDraftKeys();
  const storedDraft = (await AsyncStorage.getItem(key)) ?? '';
  await AsyncStorage.setItem(key, storedDraft.replace(/"uploadedAt":\d+/, '"uploadedAt":0'));
  app.mediaStore.uploadedPaths.clear();

  await app.restartApp();

  await waitFor(() => expect(app.mediaStore.uploadedPaths.size).toBe(1));
});
