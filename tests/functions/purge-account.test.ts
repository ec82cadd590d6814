import { purgeAccount } from '@/functions/src/accounts/purge-account';
import { requestSignInLink } from '@/functions/src/accounts/request-sign-in-link';
import { handleBlockChange } from '@/functions/src/blocks/handle-block-change';
import { handleProjectChange } from '@/functions/src/projects/handle-project-change';
import { handleProposalChange } from '@/functions/src/proposals/handle-proposal-change';
import { createReport } from '@/functions/src/reports/create-report';
import { requestRecharge } from '@/functions/src/wallet/recharge-requests';
import { createAccount, createDesigner, createRep } from '@/tests/support/server/accounts';
import {
  acceptWithOption,
  applyDeletion,
  closeAsDesigner,
  setRepBlocked,
} from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal, saveSettings } from '@/tests/support/server/marketplace';
import {
  getLedgerEntry,
  getProject,
  getProposal,
  getUser,
  getWalletBalance,
} from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

async function hasAuthUser(userId: string) {
  return (await server.auth.getUsers([{ uid: userId }])).users.length === 1;
}

/** The names of the collections in which a document's id or content contains `text`. */
async function findCollectionsContaining(text: string) {
  const snapshots = await Promise.all(
    (await server.firestore.listCollections()).map((collection) => collection.get()),
  );
  const documents = snapshots.flatMap(({ docs }) => docs);
  const matches = documents.filter((document) =>
    JSON.stringify([document.id, document.data()]).includes(text),
  );
  return [...new Set(matches.map(({ ref }) => ref.parent.id))].sort();
}

/** A designer and a rep who between them have a document in every collection. */
async function createActiveMarketplace() {
  await saveSettings(server);
  const rep = await createRep(server, {
    displayName: 'PRIVATE name',
    company: 'PRIVATE company',
    phone: '+821020000000',
  });
  const project = await createOpenProject(server);
  const { designer } = project;
  const imagePath = `users/${rep.id}/proposals/proposal/image.jpg`;
  await createProposal(server, {
    project,
    rep,
    proposalId: 'proposal',
    message: 'PRIVATE message',
    imagePaths: [imagePath],
  });
  await handleProjectChange(server, project.id);
  await handleProposalChange(server, 'proposal');
  await rep.call(requestRecharge, { requestId: 'request', packageId: 'starter' });
  await rep.call(createReport, {
    targetType: 'project',
    targetId: project.id,
    reason: 'spam',
    details: 'PRIVATE',
  });
  await rep.call(requestSignInLink, { email: rep.email, language: 'en' });
  await setRepBlocked({ designer, rep });
  server.objectStorage.objects
    .set(imagePath, 0)
    .set(`users/${designer.id}/projects/${project.id}/photo.jpg`, 0);
  return { rep, designer, project };
}

describe('purgeAccount', () => {
  test('does nothing to an account whose deletion was not requested', async () => {
    const designer = await createDesigner(server);

    await purgeAccount(server, designer.id);

    expect(await server.auth.getUser(designer.id)).toMatchObject({ disabled: false });
  });

  test('deletes an account that has no profile', async () => {
    const account = await createAccount(server);

    await applyDeletion(server, account);

    expect(await hasAuthUser(account.id)).toBe(false);
  });

  test('deletes an account for which the operator created an empty accountDeletions document', async () => {
    const designer = await createDesigner(server);
    await server.firestore.doc(`accountDeletions/${designer.id}`).set({});

    await purgeAccount(server, designer.id);

    expect(await hasAuthUser(designer.id)).toBe(false);
  });

  test('leaves a note on an accountDeletions document whose id is not a uid', async () => {
    const designer = await createDesigner(server);
    const deletionReference = server.firestore.doc(`accountDeletions/${designer.email}`);
    await deletionReference.set({});

    await purgeAccount(server, designer.email);

    expect((await deletionReference.get()).data()).toEqual({ result: 'refused: no account has this id' });
  });

  test('deletes the profile of a user whom the operator has removed from Auth', async () => {
    const designer = await createDesigner(server);
    await server.auth.deleteUser(designer.id);
    await server.firestore.doc(`accountDeletions/${designer.id}`).set({});

    await purgeAccount(server, designer.id);

    expect(await findCollectionsContaining(designer.id)).toEqual([]);
  });

  test("finishes the operator's deletion when it stopped after deleting the Auth user", async () => {
    const designer = await createDesigner(server);
    await server.firestore.doc(`accountDeletions/${designer.id}`).set({});
    jest.spyOn(server.auth, 'deleteUser').mockImplementationOnce(async (userId) => {
      await server.auth.deleteUser(userId);
      throw new Error('The response was lost.');
    });
    await expect(purgeAccount(server, designer.id)).rejects.toThrow('The response was lost.');

    await purgeAccount(server, designer.id);

    expect(await findCollectionsContaining(designer.id)).toEqual([]);
  });

  test.each(['designer', 'rep'] as const)("removes the files of the %s and nobody else's", async (role) => {
    const marketplace = await createActiveMarketplace();

    await applyDeletion(server, marketplace[role]);

    expect(server.objectStorage.removedPaths).toEqual([
      expect.stringContaining(`users/${marketplace[role].id}/`),
    ]);
  });

  test.each(['designer', 'rep'] as const)(
    'keeps a blocked proposal hidden after deleting the %s',
    async (role) => {
      const marketplace = await createActiveMarketplace();
      await applyDeletion(server, marketplace[role]);

      await handleBlockChange(server, { designerId: marketplace.designer.id, repId: marketplace.rep.id });

      expect(await getProposal(server, 'proposal')).toMatchObject({ hiddenByBlock: true });
    },
  );
});

describe('purgeAccount of a designer', () => {
  test("leaves only the reps' proposals, reports about them and an expiring publish count", async () => {
    const { designer } = await createActiveMarketplace();

    await applyDeletion(server, designer);

    expect(await findCollectionsContaining(designer.id)).toEqual(['proposals', 'rateLimits', 'reports']);
  });

  test('takes the project out of the feed and deletes its quotas', async () => {
    const { designer, project } = await createActiveMarketplace();

    await applyDeletion(server, designer);

    expect(await findCollectionsContaining(project.id)).toEqual(['proposals', 'reports']);
  });

  test('removes the title from the inbox of a rep who did not propose', async () => {
    await createRep(server);
    const project = await createOpenProject(server, { title: 'PRIVATE residence' });
    await handleProjectChange(server, project.id);

    await applyDeletion(server, project.designer);

    expect(await findCollectionsContaining('PRIVATE')).toEqual([]);
  });

  test('refunds a recent proposal on an open project', async () => {
    const { designer, rep } = await createProposal(server);

    await applyDeletion(server, designer);

    expect(await getWalletBalance(server, rep.id)).toBe(100);
  });

  test('completes the refund of a cancellation whose trigger has not run', async () => {
    const { designer, rep, project } = await createProposal(server);
    await closeAsDesigner(project, 'cancelled');

    await applyDeletion(server, designer);

    expect(await getWalletBalance(server, rep.id)).toBe(100);
  });

  test('deletes a draft that fails its schema', async () => {
    const designer = await createDesigner(server);
    await server.firestore
      .doc('projects/draft')
      .set({ designerId: designer.id, publishedAt: null, title: 7 });

    await applyDeletion(server, designer);

    expect(await findCollectionsContaining(designer.id)).toEqual([]);
  });

  test("keeps another designer's project", async () => {
    const [project, otherProject] = await Promise.all([createOpenProject(server), createOpenProject(server)]);

    await applyDeletion(server, project.designer);

    expect(await getProject(server, otherProject.id)).toMatchObject({ status: 'open' });
  });
});

describe('purgeAccount of a rep', () => {
  test('leaves their name, company, message, contact details and images in no document', async () => {
    const { rep } = await createActiveMarketplace();

    await applyDeletion(server, rep);

    const personalValues = ['PRIVATE', rep.email, '+821020000000', 'image.jpg'];
    expect(await Promise.all(personalValues.map(findCollectionsContaining))).toEqual([[], [], [], []]);
  });

  test('masks the contact details that they typed into a quote', async () => {
    const proposal = await createProposal(server, {
      spec: '600×600, catalog from park@example.com',
      deliveryTerms: '현장 도착도, 문의 010-2000-0000',
      options: ['무광 (02-2000-0000)'],
    });
    await acceptWithOption(proposal, '무광 (02-2000-0000)');

    await applyDeletion(server, proposal.rep);

    expect(await getProposal(server, proposal.id)).toMatchObject({
      spec: '600×600, catalog from •••',
      deliveryTerms: '현장 도착도, 문의 •••',
      options: ['무광 (•••)'],
      acceptedOption: '무광 (•••)',
    });
  });

  test('keeps the quote for the designer', async () => {
    const { id, rep } = await createProposal(server);

    await applyDeletion(server, rep);

    expect(await getProposal(server, id)).toMatchObject({
      productName: 'Terrazzo 600',
      unitPrice: 43_200,
      repName: '',
    });
  });

  test('keeps the wallet as a payment record', async () => {
    const { rep } = await createProposal(server);

    await applyDeletion(server, rep);

    expect(await getWalletBalance(server, rep.id)).toBe(90);
  });

  test('rejects a pending recharge', async () => {
    const { rep } = await createActiveMarketplace();

    await applyDeletion(server, rep);

    expect(await getLedgerEntry(server, 'recharge_request')).toMatchObject({ status: 'rejected' });
  });
});

describe('purgeAccount interrupted by a storage outage', () => {
  async function interruptPurge() {
    const { designer, rep } = await createActiveMarketplace();
    jest.spyOn(server.objectStorage, 'removeObjects').mockRejectedValueOnce(new Error('Storage is down.'));
    await expect(applyDeletion(server, designer)).rejects.toThrow('Storage is down.');
    return { designer, rep };
  }

  test('has already deleted the profile, and keeps the Auth user disabled', async () => {
    const { designer } = await interruptPurge();

    expect(await getUser(server, designer.id)).toBeNull();
    expect(await server.auth.getUser(designer.id)).toMatchObject({ disabled: true });
  });

  test('finishes when it runs again', async () => {
    const { designer } = await interruptPurge();

    await purgeAccount(server, designer.id);

    expect(server.objectStorage.objects.size).toBe(1);
    expect(await hasAuthUser(designer.id)).toBe(false);
  });

  test('refunds once across all its runs', async () => {
    const { designer, rep } = await interruptPurge();

    await purgeAccount(server, designer.id);
    await purgeAccount(server, designer.id);

    expect(await getWalletBalance(server, rep.id)).toBe(100);
  });
});
