import { screen } from '@testing-library/react-native';

import { waitForStoredDraft } from '@/tests/support/app/editor-actions';
import { renderApp } from '@/tests/support/app/render-app';
import { fillField, pressControl, pressText, waitUntilTextIsGone } from '@/tests/support/app/user-actions';
import { closeAsDesigner } from '@/tests/support/server/arrangements';
import { createProjectAndRep } from '@/tests/support/server/marketplace';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

/** Opens the editor from the project's screen, and stores a draft for the product "Celadon brick". */
async function writeDraft() {
  const { project, rep } = await createProjectAndRep(server);
  const app = await renderApp({ account: rep, initialUrl: `/rep/projects/${project.id}` });
  await pressControl('Write proposal');
  await fillField('Product name', 'Celadon brick');
  await waitForStoredDraft('Celadon brick');
  return { project, app };
}

test('a project with an unsent proposal offers to continue it', async () => {
  await writeDraft();

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Continue your draft' })).toBeOnTheScreen();
});

test('My proposals lists an unsent proposal with its project', async () => {
  const { app } = await writeDraft();

  await app.restartApp({ initialUrl: '/rep/proposals' });

  expect(await screen.findByRole('button', { name: /Celadon brick.*Seongsu café.*Draft/ })).toBeOnTheScreen();
});

test('a draft in My proposals opens in the editor', async () => {
  const { app } = await writeDraft();
  await app.restartApp({ initialUrl: '/rep/proposals' });

  await pressText('Celadon brick');

  expect(await screen.findByDisplayValue('Celadon brick')).toBeOnTheScreen();
});

test('the draft of a closed project can be discarded from My proposals', async () => {
  const { project, app } = await writeDraft();
  await closeAsDesigner(project, 'completed');
  await app.restartApp({ initialUrl: '/rep/proposals' });
  await pressText('This project is no longer available');

  await pressControl('Discard draft');
  await screen.findByText('Discard this proposal?');
  await pressControl('Discard draft');

  await screen.findByText('No proposals yet');
  await waitUntilTextIsGone('Celadon brick');
});
