import { pick } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type DocumentReference, type Query } from 'firebase-admin/firestore';

const TRIGGER_TIMEOUT_MS = 30_000;

interface Command {
  parameters: string[];
  description: string;
  execute: (firstValue: string, secondValue: string) => Promise<void>;
}

async function printDocuments(query: Query, fieldNames: string[]): Promise<void> {
  const { docs } = await query.get();
  if (docs.length === 0) console.log('There are none.');
  else
    console.table(
      Object.fromEntries(docs.map((document) => [document.id, pick(document.data(), fieldNames)])),
    );
}

async function updateStatus(collectionName: string, id: string, status: string): Promise<void> {
  const reference = getFirestore().collection(collectionName).doc(id);
  if (!(await reference.get()).exists) throw new Error(`${reference.path} does not exist.`);
  await reference.update({ status });
  console.log(`Set the status of ${reference.path} to "${status}".`);
}

/** Resolves to the `result` field that a trigger adds to the document. */
function waitForResult(reference: DocumentReference): Promise<string> {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error(`No trigger handled ${reference.path}.`)), TRIGGER_TIMEOUT_MS);
    reference.onSnapshot((snapshot) => {
      const result: unknown = snapshot.get('result');
      if (typeof result === 'string') resolve(result);
    }, reject);
  });
}

async function adjustBalance(rep: string, amount: string): Promise<void> {
  const repId = rep.includes('@') ? (await getAuth().getUserByEmail(rep)).uid : rep;
  const result = await waitForResult(await getFirestore().collection('adjustments').add({ repId, amount }));
  if (result !== 'applied') throw new Error(`The adjustment was ${result}.`);
  console.log(`Adjusted the balance of ${repId} by ${amount}.`);
}

async function setProposalCost(points: string): Promise<void> {
  const proposalCost = Number(points);
  if (!Number.isSafeInteger(proposalCost) || proposalCost < 1) {
    throw new Error(`points must be a positive integer, received "${points}".`);
  }
  await getFirestore().doc('settings/marketplace').set({ proposalCost }, { merge: true });
  console.log(`A proposal now costs ${proposalCost} points.`);
}

/** Each command makes the edit that the back office would make in the Firebase console. */
export const COMMANDS: Record<string, Command> = {
  recharges: {
    parameters: [],
    description: 'List pending recharges',
    execute: () =>
      printDocuments(getFirestore().collection('ledger').where('status', '==', 'pending'), [
        'repCompany',
        'amount',
        'priceKrw',
        'transferCode',
      ]),
  },
  confirm: {
    parameters: ['<recharge id>'],
    description: 'Confirm a recharge',
    execute: (id) => updateStatus('ledger', id, 'confirmed'),
  },
  reject: {
    parameters: ['<recharge id>'],
    description: 'Reject a recharge',
    execute: (id) => updateStatus('ledger', id, 'rejected'),
  },
  adjust: {
    parameters: ['<rep id or e-mail>', '<signed points>'],
    description: "Correct a rep's balance",
    execute: adjustBalance,
  },
  reports: {
    parameters: [],
    description: 'List open reports',
    execute: () =>
      printDocuments(getFirestore().collection('reports').where('status', '==', 'open'), [
        'targetType',
        'targetId',
        'authorId',
        'reason',
        'details',
      ]),
  },
  cancel: {
    parameters: ['<project id>'],
    description: 'Cancel a project',
    execute: (id) => updateStatus('projects', id, 'cancelled'),
  },
  cost: { parameters: ['<points>'], description: 'Set the cost of a proposal', execute: setProposalCost },
};
