import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { ICON_GLYPHS } from '@/constants/icons';
import { getProjectPrefix, getProposalPrefix } from '@/domain/storage-paths';
import { endLogin } from '@/repositories/auth';
import { renderApp } from '@/tests/support/app/render-app';
import { pressControl } from '@/tests/support/app/user-actions';
import { createDesigner, createId, createRep } from '@/tests/support/server/accounts';
import { buildMediaItem, createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

/** Opens a proposal with the images `front.jpg` and `back.jpg`. */
async function openProposal(role: 'designer' | 'rep' = 'rep') {
  const rep = await createRep(server);
  const proposalId = createId('proposal');
  const imagePaths = ['front.jpg', 'back.jpg'].map(
    (fileId) => getProposalPrefix(rep.id, proposalId) + fileId,
  );
  const proposal = await createProposal(server, { rep, proposalId, imagePaths });
  const app = await renderApp({ account: proposal[role], initialUrl: `/${role}/proposals/${proposalId}` });
  return { app, firstImage: await screen.findByRole('button', { name: 'Image 1 of 2' }) };
}

test('acceptance check 11: long-pressing a proposal image and choosing Save puts it in the photos', async () => {
  const { app, firstImage } = await openProposal('designer');

  await fireEvent(firstImage, 'longPress');
  await pressControl('Save to photos');

  await screen.findByText('Saved to your photos');
  expect(app.photoLibrary.savedSourceUris).toEqual([expect.stringMatching(/\/front\.jpg$/)]);
});

test('a screen reader’s action offers Save to photos without a long press', async () => {
  const { firstImage } = await openProposal();

  await fireEvent(firstImage, 'accessibilityAction', { nativeEvent: { actionName: 'save' } });

  expect(await screen.findByRole('button', { name: 'Save to photos' })).toBeOnTheScreen();
});

test('a refused permission shows a toast', async () => {
  const { app, firstImage } = await openProposal();
  app.photoLibrary.isPermissionDenied = true;

  await fireEvent(firstImage, 'longPress');
  await pressControl('Save to photos');

  expect(await screen.findByText('Allow Gyeol to add photos, then save again.')).toBeOnTheScreen();
});

test('the full-screen viewer saves the image that it shows', async () => {
  const { app, firstImage } = await openProposal();
  await fireEvent.press(firstImage);
  await pressControl('Next image');

  await pressControl('Save to photos');

  await waitFor(() =>
    expect(app.photoLibrary.savedSourceUris).toEqual([expect.stringMatching(/\/back\.jpg$/)]),
  );
});

function queryImages(fileName: string) {
  return screen.container.queryAll(({ props }) => String(props.recyclingKey).endsWith(`/${fileName}`));
}

test('an image whose download failed offline loads again after reconnecting', async () => {
  const { app } = await openProposal();
  await waitFor(() => expect(queryImages('front.jpg')).toHaveLength(1));
  await app.goOffline();
  for (const image of queryImages('front.jpg')) await fireEvent(image, 'error', { nativeEvent: {} });
  await waitFor(() => expect(queryImages('front.jpg')).toHaveLength(0));

  await app.goOnline();

  await waitFor(() => expect(queryImages('front.jpg')).toHaveLength(1));
});

async function failDownload(fileName: string) {
  await waitFor(() => expect(queryImages(fileName)).toHaveLength(1));
  for (const image of queryImages(fileName)) await fireEvent(image, 'error', { nativeEvent: {} });
}

test('an image shows a placeholder icon when both it and its thumbnail fail to download', async () => {
  const { firstImage } = await openProposal();

  await failDownload('front.jpg');
  await failDownload('front.thumb.jpg');

  const glyph = String.fromCodePoint(ICON_GLYPHS['image-outline']);
  expect(await within(firstImage).findByText(glyph, { includeHiddenElements: true })).toBeOnTheScreen();
});

/** Opens a project whose only file is the PDF `평면도 1층 #2.PDF`. */
async function openProjectWithPdf() {
  const designer = await createDesigner(server);
  const projectId = createId('project');
  const floorPlan = {
    ...buildMediaItem(designer.id, projectId),
    kind: 'floorplan',
    mime: 'application/pdf',
    storagePath: `${getProjectPrefix(designer.id, projectId)}plan.pdf`,
    thumbnailPath: null,
    fileName: '평면도 1층 #2.PDF',
  } as const;
  await createOpenProject(server, { designer, projectId, media: [floorPlan] });
  return renderApp({ account: await createRep(server), initialUrl: `/rep/projects/${projectId}` });
}

test('a floor plan opens in the phone’s viewer under its own name', async () => {
  const app = await openProjectWithPdf();

  await pressControl('Open 평면도 1층 #2.PDF');

  await waitFor(() =>
    expect(app.documentService.openedPdfUris).toEqual([expect.stringMatching(/\/평면도 1층 #2\.pdf$/)]),
  );
});

test('signing out removes the opened floor plan from the phone', async () => {
  const app = await openProjectWithPdf();
  await pressControl('Open 평면도 1층 #2.PDF');
  await waitFor(() => expect(app.fileStorage.contentByKey.size).toBe(1));

  await endLogin(app.getFirebase());

  await waitFor(() => expect(app.fileStorage.contentByKey.size).toBe(0));
});
