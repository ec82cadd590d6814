import type { Firestore } from 'firebase-admin/firestore';

import { PRODUCTS } from '../../seed/data/products';
import { SEED_COMPARED_PROPOSAL_IDS, SEED_PROJECT_IDS, SEED_PROPOSAL_IDS } from '../../seed/seed-ids';
import type { AppDriver } from '../app-driver';
import { withGenericStates, type Scenario } from '../scenario';

function getProjectPath(projectId: string): string {
  return `/designer/projects/${projectId}`;
}

function getProposalPath(proposalId: string): string {
  return `/designer/proposals/${proposalId}`;
}

function getComparePath(proposalIds: readonly string[]): string {
  return `${getProjectPath(SEED_PROJECT_IDS.office)}/compare?ids=${proposalIds.join(',')}`;
}

async function chooseMenuAction(app: AppDriver, label: string): Promise<void> {
  await app.press(app.t('common.more'));
  await app.press(label);
}

async function selectTwoTiles(app: AppDriver): Promise<void> {
  await app.page.getByRole('radio', { name: app.t('catalog.category.tile') }).click();
  await app.press(app.t('proposals.sorts.newest'));
  await app.press(app.t('proposals.sorts.comparableCost'));
  for (const { name } of [PRODUCTS['celadon-tile'], PRODUCTS.terrazzo]) {
    await app.press(app.t('proposals.select', { product: name }));
  }
  await app.scrollBy(-1000);
}

async function scrollTableToEnd(app: AppDriver): Promise<void> {
  await app.scrollBy(260);
  await app.scrollBy(0, 1000);
}

function changeTileQuantity(firestore: Firestore): Promise<unknown> {
  return firestore
    .doc(`projects/${SEED_PROJECT_IDS.office}`)
    .update({ 'quantityRequirements.tile.quantity': 64 });
}

function acceptOtherTile(firestore: Firestore): Promise<unknown> {
  return firestore.doc(`proposals/${SEED_COMPARED_PROPOSAL_IDS[1]}`).update({ status: 'accepted' });
}

function pressAccept(app: AppDriver): Promise<void> {
  const category = app.t('catalog.category.tile').toLowerCase();
  return app.press(app.t('proposals.accept.forCategory', { category }));
}

const account = 'designer';
const home = { screen: 'designer-home', account, path: '/designer/projects' };
const project = { screen: 'designer-project', account, path: getProjectPath(SEED_PROJECT_IDS.office) };
const compare = { screen: 'compare', account, path: getComparePath(SEED_COMPARED_PROPOSAL_IDS) };
const proposal = { screen: 'designer-proposal', account, path: getProposalPath(SEED_PROPOSAL_IDS.liked) };
const acceptedProposal = { ...proposal, path: getProposalPath(SEED_PROPOSAL_IDS.accepted) };
const liked = { screen: 'liked', account, path: '/designer/liked' };
const history = { screen: 'designer-history', account, path: '/designer/history' };
const blockedReps = { screen: 'blocked-reps', account, path: '/designer/blocked-reps' };

export const scenarios: Scenario[] = [
  ...[home, project, compare, proposal, liked, history, blockedReps].flatMap(withGenericStates),
  ...[home, liked, history, blockedReps].map((screen) => ({
    ...screen,
    state: 'empty',
    account: 'designer-empty',
  })),

  { ...home, state: 'draft', steps: (app) => app.scrollTo(app.t('catalog.projectStatus.draft')) },

  { ...project, state: 'selection', steps: selectTwoTiles },
  { ...project, screen: 'designer-project-list', state: 'content', steps: (app) => app.scrollBy(620) },
  {
    ...project,
    screen: 'designer-project-brief',
    state: 'content',
    steps: (app) => app.press(app.t('projects.segments.brief')),
  },
  { ...project, state: 'sort-dialog', steps: (app) => app.press(app.t('proposals.sorts.newest')) },
  { ...project, state: 'menu-dialog', steps: (app) => app.press(app.t('common.more')) },
  {
    ...project,
    state: 'cancel-dialog',
    steps: (app) => chooseMenuAction(app, app.t('projects.actions.cancel')),
  },
  { ...project, state: 'empty', path: getProjectPath(SEED_PROJECT_IDS.boutique) },
  { ...project, state: 'completed', path: getProjectPath(SEED_PROJECT_IDS.completed) },
  { ...project, state: 'draft', path: getProjectPath(SEED_PROJECT_IDS.draft) },
  { ...project, state: 'gone', path: getProjectPath('deleted') },

  { ...compare, screen: 'compare-scrolled', state: 'content', steps: scrollTableToEnd },
  { ...compare, state: 'two-categories', path: getComparePath(['office-terracotta', 'office-white-marble']) },
  { ...compare, state: 'quantity-changed', prepare: changeTileQuantity },
  {
    ...compare,
    state: 'accepted',
    prepare: acceptOtherTile,
    path: getComparePath([...SEED_COMPARED_PROPOSAL_IDS.slice(0, 2), SEED_PROPOSAL_IDS.withdrawn]),
  },
  { ...compare, state: 'gone', path: getComparePath([SEED_PROPOSAL_IDS.withdrawn]) },

  { ...proposal, screen: 'designer-proposal-facts', state: 'content', steps: (app) => app.scrollBy(700) },
  { ...proposal, state: 'quantity-changed', prepare: changeTileQuantity },
  { ...proposal, state: 'accept-dialog', steps: pressAccept },
  { ...proposal, state: 'replace-dialog', prepare: acceptOtherTile, steps: pressAccept },
  { ...proposal, state: 'block-dialog', steps: (app) => chooseMenuAction(app, app.t('blocks.block')) },
  { ...proposal, state: 'gone', path: getProposalPath(SEED_PROPOSAL_IDS.withdrawn) },
  { ...acceptedProposal, state: 'accepted' },
  { ...acceptedProposal, state: 'menu-dialog', steps: (app) => app.press(app.t('common.more')) },
  {
    ...acceptedProposal,
    state: 'request-dialog',
    steps: (app) => app.press(app.t('proposals.requestAnother.action')),
  },

  { ...history, state: 'completed', steps: (app) => app.press(app.t('history.completed')) },
];
