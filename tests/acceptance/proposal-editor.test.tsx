import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildPickedFile } from '@/dev/fakes/fake-file-picker';
import type { ProjectContent } from '@/domain/project';
import {
  fillRequiredProposalFields,
  sendAndConfirm,
  waitForStoredDraft,
  waitForUpload,
} from '@/tests/support/app/editor-actions';
import { renderApp } from '@/tests/support/app/render-app';
import { fillField, pressControl, pressText } from '@/tests/support/app/user-actions';
import { createRep } from '@/tests/support/server/accounts';
import { acceptAsDesigner, closeAsDesigner } from '@/tests/support/server/arrangements';
import {
  buildTileRequirements,
  createOpenProject,
  createProposal,
  getDateFromToday,
  saveSettings,
} from '@/tests/support/server/marketplace';
import { getLedgerEntries, getProjectProposals, getWalletBalance } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

async function openEditor({ balance = 25, ...content }: Partial<ProjectContent> & { balance?: number } = {}) {
  const project = await createOpenProject(server, content);
  const rep = await createRep(server, { balance });
  const editorUrl = `/rep/projects/${project.id}/propose`;
  const app = await renderApp({ account: rep, initialUrl: editorUrl });
  await fillRequiredProposalFields();
  return { project, rep, app, editorUrl };
}

/** The proposal is charged for, but the connection is cut before the reply, and the app is then killed. */
async function restartAfterLostReply() {
  const { project, rep, app, editorUrl } = await openEditor();
  await pressControl('Send');
  app.dropResponses('functions');
  app.dropResponses('firestore');
  await pressControl('Send for 10 points');
  await waitFor(async () => expect(await getWalletBalance(server, rep.id)).toBe(15));
  await app.goOffline();
  await app.restartApp({ initialUrl: editorUrl });
  await screen.findByDisplayValue('Celadon brick');
  return { project, rep, app };
}

test('acceptance check 4: sending takes 10 of 25 points and links the spend to the proposal', async () => {
  const { project, rep } = await openEditor({ balance: 25 });

  await sendAndConfirm();

  await screen.findByText('Proposal sent');
  const [proposal] = await getProjectProposals(server, project.id);
  expect(await getWalletBalance(server, rep.id)).toBe(15);
  expect((await getLedgerEntries(server, rep.id)).at(-1)).toMatchObject({
    type: 'spend',
    amount: -10,
    proposalId: proposal?.id,
  });
});

test('acceptance check 5: Send with 5 points shows "Not enough points" and sends nothing', async () => {
  const { project } = await openEditor({ balance: 5 });

  await pressControl('Send');

  expect(await screen.findByText('Not enough points')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open wallet' })).toBeOnTheScreen();
  expect(await getProjectProposals(server, project.id)).toEqual([]);
});

test('Back returns from the wallet to the proposal being written', async () => {
  await openEditor({ balance: 5 });
  await pressControl('Open wallet');
  await screen.findByText('Points wallet');

  await pressControl('Back');

  expect(await screen.findByDisplayValue('Celadon brick')).toBeVisible();
});

test('acceptance check 12: in airplane mode the feed shows its saved projects, and Send is disabled', async () => {
  await createOpenProject(server, { title: 'Seongsu loft' });
  const app = await renderApp({ account: await createRep(server) });
  await screen.findByText('Seongsu loft');

  await app.goOffline();

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  await pressText('Seongsu loft');
  await pressControl(/^Write proposal/);
  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(/connect to send/)).toBeOnTheScreen();
});

test('every field reaches the proposal', async () => {
  const { project, app } = await openEditor();
  await fillField('Spec', '75×300 mm');
  await fillField('Options', 'Gloss');
  await fillField('One box covers', '1.44');
  await pressControl('VAT included', 'radio');
  await fillField('Delivery fee', '5만');
  await pressControl('Delivered to site', 'checkbox');
  await fillField('To the designer', 'Samples are free');
  await pressControl('Add images');
  await waitForUpload('lobby.jpg');

  await sendAndConfirm();

  await screen.findByText('Proposal sent');
  expect(await getProjectProposals(server, project.id)).toMatchObject([
    {
      category: 'tile',
      brand: 'Doldam',
      productName: 'Celadon brick',
      spec: '75×300 mm',
      options: ['Gloss'],
      unitPrice: 43_200,
      unit: 'box',
      coverage: { area: 1.44, unit: 'm2' },
      isVatIncluded: true,
      deliveryFee: 50_000,
      deliveryDate: getDateFromToday(7),
      deliveryTerms: 'Delivered to site',
      message: 'Samples are free',
      imagePaths: [...app.mediaStore.uploadedPaths].slice(0, 1),
    },
  ]);
});

test('the 11th image is refused with the limit', async () => {
  const { app } = await openEditor();
  app.filePicker.images = range(1, 12).map((number) => buildPickedFile(`tile-${number}.jpg`));

  await pressControl('Add images');

  expect(await screen.findByText('tile-11.jpg wasn’t added: the limit is 10 files.')).toBeOnTheScreen();
});

test('the editor shows the total as the designer will see it', async () => {
  await openEditor({ quantityRequirements: buildTileRequirements() });

  await fillField('One box covers', '1.44');
  await fillField('Delivery fee', '50,000');

  expect(await screen.findByText('₩1,813,240')).toBeOnTheScreen();
});

test('the brand field suggests the linked brands', async () => {
  const project = await createOpenProject(server);
  await server.firestore.doc('brands/haneul').set({ name: 'Haneul Ceramics', categories: ['tile'] });
  const rep = await createRep(server, { brandIds: ['haneul'] });
  await renderApp({ account: rep, initialUrl: `/rep/projects/${project.id}/propose` });

  await pressControl('Haneul Ceramics');

  expect(await screen.findByDisplayValue('Haneul Ceramics')).toBeOnTheScreen();
});

test('the confirmation names the competition, an acceptance, a past end date and the proposals left', async () => {
  const { project } = await openEditor({ startDate: null, endDate: getDateFromToday(-1) });
  await acceptAsDesigner(await createProposal(server, { project }));

  await pressControl('Send');

  expect(await screen.findByText(/already accepted a proposal for this category/)).toBeOnTheScreen();
  expect(screen.getByText('Tile has 1 proposal so far.')).toBeOnTheScreen();
  expect(screen.getByText('The project’s end date has passed.')).toBeOnTheScreen();
  expect(screen.getByText('Proposal 1 of 3 for this project · 2 left after it')).toBeOnTheScreen();
});

test('the confirmation warns that a box price without a coverage cannot be compared', async () => {
  await openEditor({ quantityRequirements: buildTileRequirements() });

  await pressControl('Send');

  expect(await screen.findByText('The designer can’t compare this quote')).toBeOnTheScreen();
});

test('the confirmation has no warning about the total when the project gives no quantity', async () => {
  await openEditor({ quantityRequirements: {} });

  await pressControl('Send');

  await screen.findByText('Send this proposal?');
  expect(screen.queryByText('The designer can’t compare this quote')).toBeNull();
});

test('an earlier proposal is sent again, with its image and a new price and date, within 6 taps', async () => {
  const rep = await createRep(server);
  const imagePaths = [`users/${rep.id}/proposals/earlier/tile.jpg`];
  await createProposal(server, { rep, proposalId: 'earlier', imagePaths });
  const project = await createOpenProject(server);
  const app = await renderApp({ account: rep, initialUrl: `/rep/projects/${project.id}` });

  await pressControl(/^Write proposal/); // Tap 1
  await pressText('Terrazzo 600'); // Tap 2
  await fireEvent.press(await screen.findByDisplayValue('43,200')); // Tap 3
  await fillField('Unit price', '41,000');
  await pressControl('In 14 days'); // Tap 4
  await pressControl('Send'); // Tap 5
  await pressControl('Send for 10 points'); // Tap 6

  await screen.findByText('Proposal sent');
  const [proposal] = await getProjectProposals(server, project.id);
  expect(proposal).toMatchObject({
    productName: 'Terrazzo 600',
    unitPrice: 41_000,
    deliveryDate: getDateFromToday(14),
    deliveryFee: null,
  });
  expect(app.mediaStore.uploadedPaths).toContain(proposal?.imagePaths[0]);
});

test('a double tap charges once', async () => {
  const { rep } = await openEditor();
  await pressControl('Send');
  const button = await screen.findByRole('button', { name: 'Send for 10 points' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  await screen.findByText('Proposal sent');
  expect(await getWalletBalance(server, rep.id)).toBe(15);
});

test('a send that is cut before its reply is charged once after a restart', async () => {
  const { rep, app } = await restartAfterLostReply();

  await app.goOnline();
  await pressControl('View sent proposal');

  await waitFor(() => expect(screen.queryByDisplayValue('Celadon brick')).toBeNull());
  expect(await getWalletBalance(server, rep.id)).toBe(15);
});

test('changes typed after a send whose reply was lost can be sent as a new proposal', async () => {
  const { project, app } = await restartAfterLostReply();
  await fillField('Product name', 'Celadon square');
  await app.goOnline();

  await pressControl('Keep as new');
  await sendAndConfirm();

  await screen.findByText('Proposal sent');
  const proposals = await getProjectProposals(server, project.id);
  expect(proposals.map(({ productName }) => productName).sort()).toEqual(['Celadon brick', 'Celadon square']);
});

test('what was typed is restored after the app is killed', async () => {
  const { app, editorUrl } = await openEditor();
  await fillField('Unit price', '4만 3');
  await waitForStoredDraft('4만 3');

  await app.restartApp({ initialUrl: editorUrl });

  expect(await screen.findByDisplayValue('4만 3')).toBeOnTheScreen();
});

test('a project that closes while the rep is writing says so, and keeps what was typed', async () => {
  const { project } = await openEditor();

  await closeAsDesigner(project, 'completed');

  expect(await screen.findByText(/closed or no longer available/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByDisplayValue('Celadon brick')).toBeOnTheScreen();
});

type Editor = Awaited<ReturnType<typeof openEditor>>;
const updateDocument = (path: string, fields: object) =>
  server.firestore.doc(path).set(fields, { merge: true });

test.each([
  ['Not enough points', ({ rep }: Editor) => updateDocument(`wallets/${rep.id}`, { balance: 5 })],
  [
    'This project is closed.',
    ({ project }: Editor) => updateDocument(`projects/${project.id}`, { status: 'completed' }),
  ],
  [
    'This designer isn’t accepting proposals from you.',
    ({ project, rep }: Editor) =>
      updateDocument(`blocks/${project.designer.id}_${rep.id}`, {
        designerId: project.designer.id,
        repId: rep.id,
        repName: '',
        repCompany: '',
        createdAt: new Date(),
      }),
  ],
  [
    'You can send at most 3 proposals per project.',
    ({ project, rep }: Editor) =>
      updateDocument(`proposalQuotas/${project.id}_${rep.id}`, {
        projectId: project.id,
        repId: rep.id,
        count: 3,
      }),
  ],
  [
    'The cost of a proposal has changed. Check the new cost and send again.',
    () => saveSettings(server, { proposalCost: 12 }),
  ],
])('the refusal "%s" is shown, and what was typed is kept', async (message, changeServerState) => {
  const editor = await openEditor();
  await pressControl('Send');
  await screen.findByText('Send this proposal?');
  // The listeners must not learn of the change, so that the server is the one to refuse.
  editor.app.dropResponses('firestore');
  await changeServerState(editor);

  await pressControl('Send for 10 points');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Celadon brick')).toBeOnTheScreen();
});
