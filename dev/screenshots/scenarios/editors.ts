import type { Href } from 'expo-router';

import { getLoopbackUrl } from '../../emulators/ports';
import { SEED_PROJECT_IDS } from '../../seed/seed-ids';
import type { AppDriver } from '../app-driver';
import { withGenericStates, type Scenario } from '../scenario';

const IMAGE_PATHS = ['loft-office', 'plan-office'].map((name) => `dev/seed/images/${name}.jpg`);
const PDF_PATH = 'dev/seed/images/floor-plans.pdf';

const newProject = { screen: 'project-editor', account: 'designer', path: '/designer/projects/new' };
const editProject = { ...newProject, path: `/designer/projects/${SEED_PROJECT_IDS.office}/edit` };
const propose = {
  screen: 'proposal-editor',
  account: 'rep-stone',
  path: `/rep/projects/${SEED_PROJECT_IDS.office}/propose`,
};

async function addProjectFiles(
  app: AppDriver,
  source: 'perspective' | 'pdf',
  paths: string[],
): Promise<void> {
  await app.press(app.t('media.attachments.add'));
  await app.pickFiles(app.t(`media.attachments.source.${source}`), paths);
  await app.waitUntilIdle();
}

async function showUploadStates(app: AppDriver): Promise<void> {
  await addProjectFiles(app, 'pdf', [PDF_PATH]);
  await addProjectFiles(app, 'perspective', [...IMAGE_PATHS.slice(0, 1), PDF_PATH]);
  await app.failUploads();
  await addProjectFiles(app, 'perspective', IMAGE_PATHS.slice(1));
  await app.pauseUploads();
  await addProjectFiles(app, 'perspective', IMAGE_PATHS.slice(0, 1));
  await app.scrollBy(380);
}

async function reuseFirstProposal(app: AppDriver): Promise<void> {
  await app.page.getByRole('button').filter({ hasText: '₩' }).first().click();
  await app.waitUntilIdle();
}

async function chooseDateAndSend(app: AppDriver): Promise<void> {
  await app.press(app.t('proposalEditor.delivery.inDays', { days: 7 }));
  await app.press(app.t('proposalEditor.send'));
}

async function openConfirmation(app: AppDriver): Promise<void> {
  await reuseFirstProposal(app);
  await chooseDateAndSend(app);
}

async function leaveProposalDraft(app: AppDriver, nextHref: Href): Promise<void> {
  await reuseFirstProposal(app);
  // A page load would reset the font scale.
  await app.page.evaluate((href) => window.gyeol.router.replace(href), nextHref);
  await app.waitUntilLoaded();
}

async function changeTitle(app: AppDriver): Promise<void> {
  await app.fill(app.t('projectEditor.basics.name'), '성수 로프트 오피스 2차');
  await app.waitUntilIdle();
}

async function sendAndLoseResponse(app: AppDriver): Promise<void> {
  await app.page.route(`${getLoopbackUrl('functions')}/**/sendProposal`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openConfirmation(app);
  await app.press(app.t('proposalEditor.confirm.send', { count: 10 }));
  await app.findElement(app.t('proposalEditor.alreadySent.view'));
}

async function leaveUnsyncedDraft(app: AppDriver): Promise<void> {
  await app.page.context().setOffline(true);
  await app.press(app.t('projects.newProject'));
  await changeTitle(app);
  await app.press(app.t('projectEditor.saveDraft'));
}

async function causeCrash(app: AppDriver): Promise<void> {
  await app.failDatePicker();
  await app.page.getByRole('button', { name: app.t('projectEditor.schedule.start') }).click();
  await app.findElement(app.t('auth.crash.title'));
}

const crash = { ...newProject, screen: 'crash', expectedError: 'datePicker.shouldThrow' };

export const scenarios: Scenario[] = [
  ...withGenericStates(editProject),
  {
    ...editProject,
    screen: 'project-editor-files',
    state: 'content',
    steps: (app) => app.scrollTo(app.t('projectEditor.media.title')),
  },
  { ...editProject, screen: 'project-editor-materials', state: 'content', steps: (app) => app.scrollBy(700) },
  { ...editProject, state: 'budget', steps: (app) => app.scrollTo(app.t('projectEditor.budget.title')) },
  { ...editProject, state: 'preferences', steps: (app) => app.scrollBy(5000) },
  {
    ...editProject,
    state: 'file-dialog',
    steps: (app) => app.press(app.t('media.attachments.status.uploaded')),
  },
  { ...editProject, state: 'gone', path: `/designer/projects/${SEED_PROJECT_IDS.completed}/edit` },
  {
    ...editProject,
    state: 'conflict',
    steps: changeTitle,
    changeData: (firestore) =>
      firestore
        .doc(`projects/${SEED_PROJECT_IDS.office}`)
        .update({ notes: '일정 변경', updatedAt: new Date() }),
  },
  {
    ...editProject,
    state: 'closed',
    steps: changeTitle,
    changeData: (firestore) =>
      firestore.doc(`projects/${SEED_PROJECT_IDS.office}`).update({ status: 'completed' }),
  },
  {
    screen: 'designer-home',
    account: 'designer',
    path: '/designer/projects',
    state: 'unsynced-draft',
    writesData: true,
    steps: leaveUnsyncedDraft,
  },
  {
    ...editProject,
    screen: 'settings-designer',
    state: 'unsynced-dialog',
    steps: async (app) => {
      await changeTitle(app);
      await app.page.goto('/designer/settings');
      await app.press(app.t('settings.signOut'));
    },
  },
  { ...newProject, state: 'empty' },
  { ...newProject, state: 'invalid', steps: (app) => app.press(app.t('projectEditor.publish')) },
  { ...newProject, state: 'add-dialog', steps: (app) => app.press(app.t('media.attachments.add')) },
  { ...newProject, state: 'uploads', steps: showUploadStates },
  {
    ...newProject,
    state: 'permission-denied',
    steps: async (app) => {
      await app.denyPhotoAccess();
      await app.press(app.t('media.attachments.add'));
      await app.press(app.t('media.attachments.source.photo'));
      await app.scrollBy(380);
    },
  },

  { ...crash, state: 'content', steps: causeCrash },
  {
    ...crash,
    state: 'retried',
    steps: async (app) => {
      await causeCrash(app);
      await app.press(app.t('common.retry'));
    },
  },

  ...withGenericStates(propose),
  { ...propose, screen: 'proposal-editor-price', state: 'content', steps: reuseFirstProposal },
  { ...propose, screen: 'send-confirmation', state: 'content', steps: openConfirmation },
  {
    ...propose,
    state: 'delivery',
    steps: async (app) => {
      await reuseFirstProposal(app);
      await app.scrollTo(app.t('proposalEditor.price.preview'));
    },
  },
  {
    ...propose,
    state: 'earlier-dialog',
    steps: async (app) => {
      await reuseFirstProposal(app);
      await app.press(app.t('proposalEditor.earlier.title'));
    },
  },
  {
    ...propose,
    screen: 'send-confirmation',
    state: 'not-comparable',
    steps: async (app) => {
      await reuseFirstProposal(app);
      await app.press(app.t('catalog.unit.set'));
      await chooseDateAndSend(app);
    },
  },
  {
    ...propose,
    screen: 'my-proposals-draft',
    state: 'content',
    steps: (app) => leaveProposalDraft(app, '/rep/proposals'),
  },
  {
    ...propose,
    screen: 'rep-project',
    state: 'draft',
    steps: (app) => leaveProposalDraft(app, `/rep/projects/${SEED_PROJECT_IDS.office}`),
  },
  { ...propose, state: 'already-sent', writesData: true, steps: sendAndLoseResponse },
  {
    ...propose,
    state: 'already-sent-changed',
    writesData: true,
    steps: async (app) => {
      await sendAndLoseResponse(app);
      await app.fill(app.t('proposalEditor.price.unitPrice'), '41000');
    },
  },
  { ...propose, state: 'invalid', steps: (app) => app.press(app.t('proposalEditor.send')) },
  {
    ...propose,
    state: 'no-points',
    account: 'rep-no-points',
    steps: (app) => app.press(app.t('proposalEditor.send')),
  },
  { ...propose, state: 'gone', path: `/rep/projects/${SEED_PROJECT_IDS.completed}/propose` },
];
