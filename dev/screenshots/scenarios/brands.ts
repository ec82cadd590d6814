import { SEED_BRAND_ID } from '../../seed/seed-ids';
import { withGenericStates, type Scenario } from '../scenario';

const gallery = { screen: 'brands', account: 'designer', path: '/designer/brands' };
const brand = { screen: 'brand', account: 'rep', path: `/brands/${SEED_BRAND_ID}` };

const addIncompleteBrand: Scenario['prepare'] = (firestore) =>
  firestore.doc('brands/atelier').set({ name: 'Atelier Mok', categories: '목재' });

export const scenarios: Scenario[] = [
  ...withGenericStates(gallery),
  {
    ...gallery,
    state: 'empty',
    prepare: (firestore) => firestore.recursiveDelete(firestore.collection('brands')),
  },
  { ...gallery, state: 'no-match', steps: (app) => app.fill(app.t('brands.search'), 'zinc') },
  { ...gallery, state: 'rep', account: 'rep', path: '/rep/brands', prepare: addIncompleteBrand },

  ...withGenericStates(brand),
  { ...brand, state: 'incomplete', path: '/brands/atelier', prepare: addIncompleteBrand },
  { ...brand, state: 'gone', path: '/brands/missing' },

  {
    screen: 'brand-picker',
    state: 'content',
    account: 'rep',
    path: '/profile',
    steps: (app) => app.page.getByRole('button', { name: app.t('profile.brands') }).click(),
  },
];
