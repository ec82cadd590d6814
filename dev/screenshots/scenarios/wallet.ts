import type { Firestore } from 'firebase-admin/firestore';

import { withGenericStates, type Scenario } from '../scenario';

const wallet = { screen: 'wallet', account: 'rep', path: '/rep/wallet' };
const packages = { screen: 'recharge', account: 'rep-empty', path: '/rep/recharge' };
const transfer = { screen: 'recharge-transfer', account: 'rep', path: '/rep/recharge' };

async function updatePendingRecharges(firestore: Firestore, changes: object): Promise<void> {
  const { docs } = await firestore.collection('ledger').where('status', '==', 'pending').get();
  await Promise.all(docs.map(({ ref }) => ref.update(changes)));
}

export const scenarios: Scenario[] = [
  ...withGenericStates(wallet),
  { ...wallet, state: 'empty', account: 'rep-empty' },
  { ...wallet, state: 'from-editor', account: 'rep-no-points', path: '/rep/points' },
  { ...wallet, state: 'scrolled', steps: (app) => app.scrollBy(2000) },

  ...withGenericStates(packages),
  {
    ...packages,
    state: 'empty',
    prepare: (firestore) => firestore.doc('settings/marketplace').update({ rechargePackages: [] }),
  },

  { ...transfer, state: 'content' },
  { ...transfer, state: 'offline' },
  {
    ...transfer,
    state: 'rejected',
    changeData: (firestore) => updatePendingRecharges(firestore, { status: 'rejected' }),
  },
  {
    ...transfer,
    state: 'confirmed',
    changeData: (firestore) =>
      updatePendingRecharges(firestore, { status: 'confirmed', settledAt: new Date() }),
  },
  { ...transfer, state: 'cancel-dialog', steps: (app) => app.press(app.t('wallet.cancel.action')) },
];
