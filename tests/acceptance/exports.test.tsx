import { screen, waitFor } from '@testing-library/react-native';

import { getProposalPrefix } from '@/domain/storage-paths';
import { renderComparison } from '@/tests/support/app/designer-app';
import { renderApp, type TestApp } from '@/tests/support/app/render-app';
import { pressControl } from '@/tests/support/app/user-actions';
import { HALL_FLOOR } from '@/tests/support/export-builder';
import { readWorkbook } from '@/tests/support/read-workbook';
import { createId, createRep } from '@/tests/support/server/accounts';
import { createProposalWithStatus } from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal, getDateFromToday } from '@/tests/support/server/marketplace';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

function createTileProject() {
  return createOpenProject(server, { quantityRequirements: { tile: HALL_FLOOR } });
}

/** Opens Selections with one accepted tile, which has an image and totals ₩1,813,240. */
async function renderSchedule() {
  const [project, rep] = await Promise.all([createTileProject(), createRep(server)]);
  const proposalId = createId('proposal');
  const imagePrefix = getProposalPrefix(rep.id, proposalId);
  await createProposalWithStatus(server, 'accepted', {
    project,
    rep,
    proposalId,
    imagePaths: [`${imagePrefix}tile.jpg`],
  });
  const app = await renderApp({
    account: project.designer,
    initialUrl: `/designer/projects/${project.id}/selections`,
  });
  await screen.findByText('1 of 1 chosen');
  return { ...app, imagePrefix };
}

function waitForSharedFile({ documentService }: TestApp) {
  return waitFor(() => {
    const [file] = documentService.sharedFiles;
    if (file === undefined) throw new Error('No file has been shared.');
    return { ...file, html: documentService.printedDocuments[0]?.html };
  });
}

test('the finish schedule is shared as a PDF named after the project', async () => {
  const app = await renderSchedule();

  await pressControl('Finish schedule PDF');
  await pressControl('Share PDF');

  expect(await waitForSharedFile(app)).toMatchObject({
    uri: `file:///memory/exports/Seongsu café_Finish schedule_${getDateFromToday(0)}.pdf`,
    mime: 'application/pdf',
  });
});

test('the PDF embeds the thumbnail of the material', async () => {
  const app = await renderSchedule();
  const thumbnail = Buffer.from(`fake-media:///${app.imagePrefix}tile.thumb.jpg`).toString('base64');

  await pressControl('Finish schedule PDF');
  await pressControl('Share PDF');

  expect((await waitForSharedFile(app)).html).toContain(`data:image/jpeg;base64,${thumbnail}`);
});

test('switching prices off leaves every amount out of the PDF', async () => {
  const app = await renderSchedule();

  await pressControl('Finish schedule PDF');
  await pressControl(/Include prices/, 'switch');
  await pressControl('Share PDF');

  const { html } = await waitForSharedFile(app);
  expect(html).toContain('Terrazzo 600');
  expect(html).not.toMatch(/₩|budget/i);
});

test('the Excel button shares the workbook that the server wrote', async () => {
  const app = await renderSchedule();

  await pressControl('Excel');
  await pressControl('Share Excel file');

  const workbook = await readWorkbook((await waitForSharedFile(app)).content);
  expect(workbook.getFirstRecord('Product')).toMatchObject({
    Product: 'Terrazzo 600',
    'Total with VAT': 1_813_240,
  });
});

test('a failed Excel export shows its cause in the sheet', async () => {
  const app = await renderSchedule();
  await pressControl('Excel');
  app.setServerReachable('functions', false);

  await pressControl('Share Excel file');

  expect(await screen.findByText(/We can’t reach the server/)).toBeOnTheScreen();
});

test('offline, Excel is disabled and says why', async () => {
  const app = await renderSchedule();
  await app.goOffline();

  await pressControl('Finish schedule PDF');

  expect(await screen.findByRole('radio', { name: /Excel files need a connection/ })).toBeDisabled();
});

test('offline, a PDF whose image is not on the phone is shared after a confirmation', async () => {
  const app = await renderSchedule();
  await app.goOffline();
  await pressControl('Finish schedule PDF');
  await pressControl('Share PDF');
  await screen.findByText('1 image didn’t load');

  await pressControl('Share anyway');

  expect((await waitForSharedFile(app)).html).toContain('₩1,813,240');
});

test('Compare shares the compared proposals, and no other, as a PDF', async () => {
  const project = await createTileProject();
  const proposals = await Promise.all(
    ['Celadon', 'Cotto', 'Zellige'].map((productName) => createProposal(server, { project, productName })),
  );
  const app = await renderComparison(project, proposals.slice(0, 2));

  await pressControl('Share comparison');
  await pressControl('Share PDF');

  const { html } = await waitForSharedFile(app);
  expect(html).toMatch(/Material comparison.*Celadon.*Cotto/s);
  expect(html).not.toContain('Zellige');
});

test('Compare shares the compared proposals as a workbook', async () => {
  const project = await createTileProject();
  const proposals = await Promise.all(
    ['Celadon', 'Cotto'].map((productName) => createProposal(server, { project, productName })),
  );
  const app = await renderComparison(project, proposals);

  await pressControl('Share comparison');
  await pressControl(/Excel/, 'radio');
  await pressControl('Share Excel file');

  const workbook = await readWorkbook((await waitForSharedFile(app)).content);
  expect(workbook.getValuesAfter('Product')).toEqual(['Celadon', 'Cotto']);
});
