import type { Firestore } from 'firebase-admin/firestore';

import { CATEGORIES } from '@/domain/catalog';
import type { Project } from '@/domain/project';
import type { Proposal } from '@/domain/proposal';

import { PRODUCTS } from '../../seed/data/products';
import type { SeedProduct } from '../../seed/data/seed-product';
import { SEED_COMPARED_PROPOSAL_IDS, SEED_PROJECT_IDS, SEED_PROPOSAL_IDS } from '../../seed/seed-ids';
import { withGenericStates, type Scenario } from '../scenario';

const account = 'designer';
const projectPath = `/designer/projects/${SEED_PROJECT_IDS.cafe}`;
const selections = { screen: 'selections', account, path: `${projectPath}/selections` };
const exportSheet = { ...selections, screen: 'export-sheet' };

function updateProject(changes: Partial<Project>): Scenario['prepare'] {
  return (firestore) => firestore.doc(`projects/${SEED_PROJECT_IDS.cafe}`).update(changes);
}

/** Accepts one product in each of the first `count` categories of the project that has no proposals. */
async function acceptProducts(firestore: Firestore, count: number): Promise<void> {
  const projectId = SEED_PROJECT_IDS.boutique;
  const categories = CATEGORIES.slice(0, count);
  const template = await firestore.doc(`proposals/${SEED_PROPOSAL_IDS.accepted}`).get();
  const batch = firestore.batch();
  const quantityRequirements: Project['quantityRequirements'] = {};

  for (const category of categories) {
    const entry = Object.entries<SeedProduct>(PRODUCTS).find(([, product]) => product.category === category);
    if (entry === undefined) throw new Error(`The seed has no product in the category ${category}.`);
    const [productId, { name, unitPrice, unit, coverageM2 }] = entry;
    const requirementUnit = unit === 'ea' || unit === 'set' ? 'ea' : 'm2';
    const requirement = { quantity: 12, unit: requirementUnit, lossPercent: 0, location: '' } as const;
    const changes: Partial<Proposal> = {
      projectId,
      category,
      productName: name,
      unitPrice,
      unit,
      coverage: coverageM2 === undefined ? null : { area: coverageM2, unit: 'm2' },
      acceptedOption: null,
      quotedRequirement: requirement,
      imagePaths: [`users/rep/proposals/${productId}/${productId}.jpg`],
    };
    quantityRequirements[category] = requirement;
    batch.set(firestore.doc(`proposals/${productId}`), { ...template.data(), ...changes, id: productId });
  }
  await batch.update(firestore.doc(`projects/${projectId}`), { categories, quantityRequirements }).commit();
}

export const scenarios: Scenario[] = [
  ...withGenericStates(selections),
  { ...selections, screen: 'selections-end', state: 'content', steps: (app) => app.scrollBy(2000) },
  { ...selections, state: 'empty', path: `/designer/projects/${SEED_PROJECT_IDS.boutique}/selections` },
  { ...selections, state: 'gone', path: '/designer/projects/missing/selections' },
  { ...selections, state: 'over-budget', prepare: updateProject({ budgetMin: null, budgetMax: 1_500_000 }) },
  { ...selections, state: 'no-budget', prepare: updateProject({ budgetMin: null, budgetMax: null }) },
  {
    ...selections,
    state: 'not-priced',
    prepare: (firestore) =>
      firestore.doc(`proposals/${SEED_PROPOSAL_IDS.accepted}`).update({ coverage: null, imagePaths: [] }),
  },
  ...[1, 2, 4, 7, 10].map((count): Scenario => ({
    ...selections,
    state: `${count}-accepted`,
    path: `/designer/projects/${SEED_PROJECT_IDS.boutique}/selections`,
    prepare: (firestore) => acceptProducts(firestore, count),
  })),
  {
    ...selections,
    state: 'request-another',
    steps: (app) => app.press(app.t('selections.requestAnother.title')),
  },
  {
    screen: 'project-selections',
    state: 'content',
    account,
    path: projectPath,
    steps: (app) => app.press(app.t('selections.title')),
  },
  { ...exportSheet, state: 'content', steps: (app) => app.press(app.t('selections.schedulePdf')) },
  { ...exportSheet, state: 'offline', steps: (app) => app.press(app.t('selections.schedulePdf')) },
  {
    ...exportSheet,
    state: 'missing-image-dialog',
    prepare: (firestore) =>
      firestore
        .doc(`proposals/${SEED_PROPOSAL_IDS.accepted}`)
        .update({ imagePaths: [`users/rep/proposals/${SEED_PROPOSAL_IDS.accepted}/missing.jpg`] }),
    steps: async (app) => {
      await app.press(app.t('selections.schedulePdf'));
      await app.press(app.t('exports.format.pdf.action'));
      await app.findElement(app.t('exports.missingImages.confirm'));
    },
  },
  {
    ...exportSheet,
    state: 'comparison-without-prices',
    path: `/designer/projects/${SEED_PROJECT_IDS.office}/compare?ids=${SEED_COMPARED_PROPOSAL_IDS.join(',')}`,
    steps: async (app) => {
      await app.press(app.t('exports.shareComparison'));
      await app.press(app.t('exports.includePrices'));
    },
  },
];
