import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Linking } from 'react-native';

import { buildPickedFile } from '@/dev/fakes/fake-file-picker';
import { chooseMenuAction, renderProjectDetail } from '@/tests/support/app/designer-app';
import {
  addProjectFiles,
  fillRequiredProjectFields,
  waitForOnlyProject,
  waitForUpload,
} from '@/tests/support/app/editor-actions';
import { renderApp } from '@/tests/support/app/render-app';
import { fillField, pickDate, pressControl } from '@/tests/support/app/user-actions';
import { createDesigner } from '@/tests/support/server/accounts';
import { createOpenProject } from '@/tests/support/server/marketplace';
import { getDesignerProjects, getProjectMedia } from '@/tests/support/server/queries';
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

test('a phone number in the notes is refused on its field', async () => {
  await openNewProject();
  await fillField('Notes', '문의 010-2000-0000');

  await pressControl('Publish');

  expect(await screen.findByRole('alert', { name: /^Remove the phone number or e-mail/ })).toBeOnTheScreen();
});

test('the editor warns that a drawing’s title block may show contact details', async () => {
  await openNewProject();

  await addProjectFiles('Floor plan PDFs');

  expect(await screen.findByText(/^Check each drawing’s title block/)).toBeOnTheScreen();
});

test('offline, Publish is disabled and says why', async () => {
  const { app } = await openNewProject();
  await screen.findByLabelText('Title');

  await app.goOffline();

  await screen.findByText(/connect to publish/);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('an image is compressed to a long edge of 2048 px at quality 0.8', async () => {
  const { app } = await openNewProject();

  await addProjectFiles();

  await waitForUpload('lobby.jpg');
  expect(app.imageProcessor.conversions[0]).toEqual({
    uri: 'file:///picked/lobby.jpg',
    maxLongEdge: 2048,
    quality: 0.8,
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

test('an image that cannot be decoded is refused with its reason', async () => {
  const { app } = await openNewProject();
  app.imageProcessor.unreadableUris.add('file:///picked/lobby.jpg');

  await addProjectFiles();

  expect(await screen.findByText('lobby.jpg can’t be read as an image.')).toBeOnTheScreen();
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

test('a duplicate is a new draft with its own copies of the files', async () => {
  const { id, designer } = await createOpenProject(server);
  const app = await renderProjectDetail({ id, designer });
  await chooseMenuAction(/Duplicate/);
  await waitForUpload('File 1');

  await pressControl('Save draft');

  await waitFor(async () => expect(await getDesignerProjects(server, designer.id)).toHaveLength(2));
  const copy = (await getDesignerProjects(server, designer.id)).find((project) => project.id !== id);
  expect(copy).toMatchObject({ status: 'draft', title: 'Seongsu café', mediaCount: 1 });
  expect(app.mediaStore.uploadedPaths).toContain(copy?.coverPath);
});
