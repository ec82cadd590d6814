import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Linking } from 'react-native';

import { buildPickedFile } from '@/dev/fakes/fake-file-picker';
import {
  addProjectFiles,
  fillRequiredProjectFields,
  waitForOnlyProject,
  waitForUpload,
} from '@/tests/support/app/editor-actions';
import { renderApp } from '@/tests/support/app/render-app';
import { fillField, pickDate, pressControl } from '@/tests/support/app/user-actions';
import { createDesigner } from '@/tests/support/server/accounts';
import { applyEdit } from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getDesignerProjects, getProject, getProjectMedia } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

async function openNewProject() {
  const designer = await createDesigner(server);
  const app = await renderApp({ account: designer, initialUrl: '/designer/projects/new' });
  return { designer, app };
}

test('acceptance check 1: publishing with only a title shows three errors and creates nothing', async () => {
  const designer = await createDesigner(server);
  await renderApp({ account: designer });
  await pressControl('New project');
  await fillField('Title', 'Seongsu loft');

  await pressControl('Publish');

  await waitFor(() => expect(screen.getAllByRole('alert')).toHaveLength(3));
  expect(screen.getByRole('alert', { name: 'Choose a region' })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Choose at least one category' })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Add at least one drawing or photo' })).toBeOnTheScreen();
  expect(await getDesignerProjects(server, designer.id)).toEqual([]);
});

test('Publish stores every field and leads to Project Detail', async () => {
  const { designer } = await openNewProject();
  await fillRequiredProjectFields();
  await fillField('District', 'Seongdong-gu');
  await fillField('Tile: Area', '15.5');
  await pressControl('Tile: pyeong', 'radio');
  await fillField('Tile: Location', '홀 바닥');
  await fillField('From', '3천만');
  await fillField('To', '45,000,000');
  await pickDate('Start date', '2031-03-02');
  await pickDate('End date', '2031-04-30');
  await fillField('Preferred brands', 'Doldam');
  await fillField('Notes', 'Matt finish');
  await addProjectFiles();
  await waitForUpload('lobby.jpg');

  await pressControl('Publish');

  expect(await screen.findByLabelText('More actions')).toBeOnTheScreen();
  expect(await waitForOnlyProject(server, designer.id)).toMatchObject({
    status: 'open',
    title: 'Seongsu loft',
    region: 'seoul',
    areaText: 'Seongdong-gu',
    categories: ['tile'],
    quantityRequirements: { tile: { quantity: 15.5, unit: 'pyeong', lossPercent: 5, location: '홀 바닥' } },
    budgetMin: 30_000_000,
    budgetMax: 45_000_000,
    startDate: '2031-03-02',
    endDate: '2031-04-30',
    preferredBrands: ['Doldam'],
    notes: 'Matt finish',
    mediaCount: 1,
  });
});

test('Publish waits while a file is uploading', async () => {
  const { app } = await openNewProject();
  app.mediaStore.pauseUploads();

  await addProjectFiles();

  expect(await screen.findByText('50%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByText('Waiting for 1 upload to finish')).toBeOnTheScreen();
});

test('a failed upload prevents publishing', async () => {
  const { designer, app } = await openNewProject();
  app.mediaStore.shouldFailUploads = true;
  await fillRequiredProjectFields();
  await addProjectFiles();
  await screen.findByLabelText('Retry lobby.jpg');

  await pressControl('Publish');

  expect(await screen.findByText(/retry or remove any that failed/)).toBeOnTheScreen();
  expect(await getDesignerProjects(server, designer.id)).toEqual([]);
});

test('Retry uploads a failed image and its thumbnail', async () => {
  const { app } = await openNewProject();
  app.mediaStore.shouldFailUploads = true;
  await addProjectFiles();
  await screen.findByLabelText('Retry lobby.jpg');
  app.mediaStore.shouldFailUploads = false;

  await pressControl('Retry lobby.jpg');

  await waitForUpload('lobby.jpg');
  expect(app.mediaStore.uploadedPaths.size).toBe(2);
});

test('a file that cannot be used is refused with its reason, and the others are kept', async () => {
  const { app } = await openNewProject();
  app.filePicker.pdfs = [
    buildPickedFile('empty.pdf', 0),
    buildPickedFile('huge.pdf', 20 * 1024 * 1024 + 1),
    buildPickedFile('평면도 1층 #2.PDF'),
  ];

  await addProjectFiles('Floor plan PDFs');

  await waitForUpload('평면도 1층 #2.PDF');
  expect(screen.getByText('empty.pdf is empty.\nhuge.pdf is over the 20 MB limit.')).toBeOnTheScreen();
});

test('the 21st file is refused, and the first 20 are saved', async () => {
  const { designer, app } = await openNewProject();
  app.filePicker.pdfs = range(1, 22).map((number) => buildPickedFile(`plan-${number}.pdf`));
  await addProjectFiles('Floor plan PDFs');
  await screen.findByText('plan-21.pdf wasn’t added: the limit is 20 files.');

  await pressControl('Save draft');

  expect(await waitForOnlyProject(server, designer.id)).toMatchObject({ status: 'draft', mediaCount: 20 });
});

test('the order and the kinds of the files are saved as changed', async () => {
  const { designer, app } = await openNewProject();
  app.filePicker.images = [buildPickedFile('lobby.jpg'), buildPickedFile('render.jpg')];
  await addProjectFiles();
  await pressControl(/^render.jpg.*Uploaded$/);

  await pressControl('Perspective', 'tab');
  await pressControl('Move earlier');
  await pressControl('Close');
  await pressControl('Save draft');

  const project = await waitForOnlyProject(server, designer.id);
  expect(await getProjectMedia(server, project.id)).toMatchObject([
    { fileName: 'render.jpg', kind: 'perspective' },
    { fileName: 'lobby.jpg', kind: 'photo' },
  ]);
});

test('removing a file deletes it from storage and from the phone', async () => {
  const { app } = await openNewProject();
  await addProjectFiles();
  await pressControl(/^lobby.jpg.*Uploaded$/);

  await pressControl('Remove');

  await waitFor(() => expect([...app.fileStorage.contentByKey.keys()]).toEqual([]));
});

test('denied photo access is explained, with a link to the settings', async () => {
  const { app } = await openNewProject();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  app.filePicker.images = 'permission-denied';
  await addProjectFiles();
  await screen.findByText('Photo access is off');

  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('Save changes updates an open project', async () => {
  const project = await createOpenProject(server);
  await renderApp({ account: project.designer, initialUrl: `/designer/projects/${project.id}/edit` });
  await fillField('Title', 'Seongsu bakery');

  await pressControl('Save changes');

  await screen.findByText('Project updated');
  expect(await getProject(server, project.id)).toMatchObject({ title: 'Seongsu bakery', mediaCount: 1 });
});

test('changes cannot be saved over an edit that another device made to the open project', async () => {
  const project = await createOpenProject(server);
  await renderApp({ account: project.designer, initialUrl: `/designer/projects/${project.id}/edit` });
  await fillField('Title', 'This phone');

  await applyEdit(server, project, { title: 'Other phone' });

  expect(await screen.findByRole('button', { name: 'Keep as new draft' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});

test('a category that has proposals cannot be deselected', async () => {
  const { project, designer } = await createProposal(server);

  await renderApp({ account: designer, initialUrl: `/designer/projects/${project.id}/edit` });

  await screen.findByText('Categories that have proposals stay in the project.');
  expect(screen.getByRole('checkbox', { name: 'Tile' })).toBeDisabled();
});

test('removing a category that has since received a proposal is refused', async () => {
  const project = await createOpenProject(server, { categories: ['tile', 'stone'] });
  await renderApp({ account: project.designer, initialUrl: `/designer/projects/${project.id}/edit` });
  await pressControl('Tile', 'checkbox');
  await createProposal(server, { project });

  await pressControl('Save changes');

  expect(await screen.findByText('A category that has proposals can’t be removed.')).toBeOnTheScreen();
});

test('a duplicate is a new draft with its own copies of the files', async () => {
  const { id, designer } = await createOpenProject(server);
  const app = await renderApp({ account: designer, initialUrl: `/designer/projects/${id}` });
  await pressControl('More actions');
  await pressControl(/Duplicate/);
  await waitForUpload('File 1');

  await pressControl('Save draft');

  await waitFor(async () => expect(await getDesignerProjects(server, designer.id)).toHaveLength(2));
  const copy = (await getDesignerProjects(server, designer.id)).find((project) => project.id !== id);
  expect(copy).toMatchObject({ status: 'draft', title: 'Seongsu café', mediaCount: 1 });
  expect(app.mediaStore.uploadedPaths).toContain(copy?.coverPath);
});

test('a malformed project id shows that there is nothing to edit', async () => {
  await renderApp({ account: await createDesigner(server), initialUrl: '/designer/projects/a%2Fb/edit' });

  expect(await screen.findByText('This project can’t be edited')).toBeOnTheScreen();
});
