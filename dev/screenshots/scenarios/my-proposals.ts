import sharp from 'sharp';

import { resolveProjectPath } from '../../cli/paths';
import { SEED_PROJECT_IDS, SEED_PROPOSAL_IDS } from '../../seed/seed-ids';
import type { AppDriver } from '../app-driver';
import { withGenericStates, type Scenario } from '../scenario';

const list = { screen: 'my-proposals', account: 'rep', path: '/rep/proposals' };
const history = { screen: 'rep-history', account: 'rep', path: '/rep/history' };
const detail = { screen: 'rep-proposal', account: 'rep', path: `/rep/proposals/${SEED_PROPOSAL_IDS.sent}` };
const viewer = { screen: 'image-viewer', account: 'rep', path: `/rep/projects/${SEED_PROJECT_IDS.office}` };

async function openFirstImage(app: AppDriver, delayMs: number): Promise<void> {
  await app.page.mouse.click(180, 160, { delay: delayMs });
  await app.waitUntilIdle();
}

async function zoomFirstImage(app: AppDriver): Promise<void> {
  await openFirstImage(app, 0);
  await app.doubleTap(195, 422);
  await app.page.waitForFunction(() =>
    [...document.querySelectorAll('[role=dialog] img')].some(
      (image) => image.getBoundingClientRect().width > window.innerWidth,
    ),
  );
}

async function openPanorama(app: AppDriver): Promise<void> {
  const body = await sharp(resolveProjectPath('dev/seed/images/loft-office.jpg'))
    .resize(2048, 400)
    .toBuffer();
  await app.page.route('**/loft-office*', (route) => route.fulfill({ body, contentType: 'image/jpeg' }));
  await app.page.goto(viewer.path);
  await app.waitUntilLoaded();
  await openFirstImage(app, 0);
}

export const scenarios: Scenario[] = [
  ...withGenericStates(list),
  { ...list, state: 'empty', account: 'rep-empty' },
  { ...list, state: 'scrolled', steps: (app) => app.scrollBy(600) },

  ...withGenericStates(history),
  { ...history, state: 'empty', account: 'rep-empty' },
  { ...history, state: 'accepted', steps: (app) => app.page.getByRole('tab').last().click() },

  ...withGenericStates(detail),
  { ...detail, state: 'gone', path: '/rep/proposals/missing' },
  { ...detail, state: 'blocked', path: `/rep/proposals/${SEED_PROPOSAL_IDS.blocked}` },
  {
    ...detail,
    state: 'activity',
    path: `/rep/proposals/${SEED_PROPOSAL_IDS.accepted}`,
    steps: (app) => app.scrollBy(2000),
  },
  {
    ...detail,
    state: 'refunded',
    prepare: (firestore) =>
      firestore
        .doc(`proposals/${SEED_PROPOSAL_IDS.sent}`)
        .update({ projectStatus: 'cancelled', refundedAt: new Date() }),
  },
  { ...detail, state: 'withdraw-dialog', steps: (app) => app.press(app.t('myProposals.withdraw.action')) },

  { ...viewer, state: 'content', steps: (app) => openFirstImage(app, 0) },
  { ...viewer, state: 'zoomed', steps: zoomFirstImage },
  {
    ...viewer,
    state: 'swiped',
    steps: async (app) => {
      await openFirstImage(app, 0);
      await app.page.mouse.move(370, 422);
      await app.page.mouse.down();
      await app.page.mouse.move(20, 422, { steps: 10 });
      await app.page.mouse.up();
    },
  },
  { ...viewer, state: 'panorama', steps: openPanorama },
  { ...viewer, state: 'save-dialog', steps: (app) => openFirstImage(app, 900) },
];
