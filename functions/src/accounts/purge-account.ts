import { getUserPrefix } from '@/domain/storage-paths';

import { handleBlockChange } from '../blocks/handle-block-change';
import { deleteMatches, updateMatches } from '../core/bulk-writes';
import type { ServerContext } from '../core/context';
import { readDocument, readPages } from '../core/reads';
import { cancelProjectWithRefunds } from '../projects/close-project';
import { getReports } from '../reports/reports';
import { rejectPendingRecharges } from '../wallet/recharge-requests';
import { anonymizeProposals } from './anonymize-proposals';
import { SUSPENSIONS } from './apply-suspension';
import { findAuthUser, ignoreMissingAuthUser, UNKNOWN_ACCOUNT_RESULT } from './auth-users';
import { ACCOUNT_DELETIONS, beginAccountDeletion } from './delete-account';
import { getSignInCodes } from './sign-in-codes';

async function deleteProjects(context: ServerContext, designerId: string): Promise<void> {
  const { projects, projectStats, proposalQuotas, media, notifications } = context.collections;
  const ownProjects = projects.where('designerId', '==', designerId);

  const publishedIds: string[] = [];
  for await (const page of readPages(ownProjects.withConverter(null).select('publishedAt'))) {
    publishedIds.push(...page.filter((project) => project.get('publishedAt') !== null).map(({ id }) => id));
  }
  // A refund needs its project, so every refund is paid before anything is deleted.
  for (const projectId of publishedIds) await cancelProjectWithRefunds(context, projectId);

  for (const projectId of publishedIds) {
    await deleteMatches(proposalQuotas.where('projectId', '==', projectId));
    // The announcement holds the title, and is in the inbox of every matching rep.
    await deleteMatches(
      notifications.where('refId', '==', projectId).where('event', '==', 'project_published'),
    );
  }
  await deleteMatches(media.where('designerId', '==', designerId));
  await deleteMatches(projectStats.where('designerId', '==', designerId));
  await deleteMatches(ownProjects);
}

/** The wallet and the ledger remain as payment records. */
async function anonymizeRepData(context: ServerContext, repId: string): Promise<void> {
  const { ledger, notifications } = context.collections;
  await rejectPendingRecharges(context, repId);
  await updateMatches(ledger.where('repId', '==', repId).where('type', '==', 'recharge'), {
    repCompany: null,
  });
  await anonymizeProposals(context, repId);
  await updateMatches(notifications.where('actorId', '==', repId), { 'textParameters.repCompany': '' });
}

async function deleteBlocks(context: ServerContext, userId: string): Promise<void> {
  for (const partyField of ['designerId', 'repId']) {
    for await (const page of readPages(context.collections.blocks.where(partyField, '==', userId))) {
      for (const block of page) {
        // The block's own trigger may not have hidden the proposals yet.
        await handleBlockChange(context, block.data());
        await block.ref.delete();
      }
    }
  }
}

async function removeFiles({ bindings: { objectStorage } }: ServerContext, userId: string): Promise<void> {
  const paths: string[] = [];
  for await (const { path } of objectStorage.listObjects(getUserPrefix(userId))) paths.push(path);
  await objectStorage.removeObjects(paths);
}

async function hasAccount(context: ServerContext, userId: string): Promise<boolean> {
  const profile = await context.collections.users.doc(userId).get();
  return profile.exists || (await findAuthUser(context, { uid: userId })) !== null;
}

/** Every step can run again, and `accountDeletions/{userId}` goes last, so an interrupted purge resumes. */
export async function purgeAccount(context: ServerContext, userId: string): Promise<void> {
  const { firestore, collections } = context;
  const deletionReference = firestore.collection(ACCOUNT_DELETIONS).doc(userId);
  const deletion = await readDocument(deletionReference);
  if (deletion === null) return;
  // The operator's document has no `requestedAt` yet. For a mistyped id, removing it would report a deletion.
  if (deletion.requestedAt === undefined && !(await hasAccount(context, userId))) {
    await deletionReference.update(UNKNOWN_ACCOUNT_RESULT);
    return;
  }
  await beginAccountDeletion(context, userId);

  await deleteProjects(context, userId);
  await anonymizeRepData(context, userId);
  await deleteBlocks(context, userId);
  await deleteMatches(collections.notifications.where('userId', '==', userId));
  await updateMatches(getReports(context).where('reporterId', '==', userId), { details: '' });
  const email = (await findAuthUser(context, { uid: userId }))?.email;
  if (email !== undefined) await deleteMatches(getSignInCodes(context).where('email', '==', email));
  await collections.users.doc(userId).delete();

  // After the documents, so that a storage outage delays only the files.
  await removeFiles(context, userId);
  await ignoreMissingAuthUser(context.auth.deleteUser(userId));
  await firestore
    .batch()
    .delete(firestore.collection(SUSPENSIONS).doc(userId))
    .delete(deletionReference)
    .commit();
}
