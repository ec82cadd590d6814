import { getBlockId } from '@/domain/block';

import type { ServerContext } from '../core/context';
import { readDocuments, readPages } from '../core/reads';
import type { StoredProposal } from '../core/stored-schemas';
import { getRecipientCollection, isActiveRecipient } from '../notifications/recipients';
import { getProjectCopy, hasChanges } from '../proposals/project-copy';
import { queryProposalsBetween } from '../proposals/proposal-queries';

export interface BlockParties {
  designerId: string;
  repId: string;
}

/** The transaction reads the block, so a slower run cannot undo the work of a later block or unblock. */
async function applyBlockToPage(
  context: ServerContext,
  { designerId, repId }: BlockParties,
  pageProposals: readonly StoredProposal[],
): Promise<void> {
  const { blocks, projects, proposals } = context.collections;
  const accounts = getRecipientCollection(context);

  await context.firestore.runTransaction(async (transaction) => {
    const [block, designer, rep] = await readDocuments(transaction, [
      blocks.doc(getBlockId(designerId, repId)),
      accounts.doc(designerId),
      accounts.doc(repId),
    ]);
    if (block !== null) {
      for (const { id, hiddenByBlock } of pageProposals) {
        if (!hiddenByBlock) transaction.update(proposals.doc(id), { hiddenByBlock: true });
      }
      return;
    }
    // An account purge deletes blocks too, and what they hid stays hidden.
    if (!isActiveRecipient(designer) || !isActiveRecipient(rep)) return;

    const proposalProjects = await readDocuments(
      transaction,
      pageProposals.map(({ projectId }) => projects.doc(projectId)),
    );
    // A proposal misses edits from the moment of the block, even if it was never hidden.
    pageProposals.forEach((proposal, index) => {
      const project = proposalProjects[index];
      const changes = { ...(project && getProjectCopy(project)), hiddenByBlock: false };
      if (hasChanges(proposal, changes)) transaction.update(proposals.doc(proposal.id), changes);
    });
  });
}

/** Makes `hiddenByBlock` of each proposal between the two parties agree with the current block. */
export async function handleBlockChange(context: ServerContext, parties: BlockParties): Promise<void> {
  for await (const page of readPages(queryProposalsBetween(context, parties.designerId, parties.repId))) {
    await applyBlockToPage(
      context,
      parties,
      page.map((snapshot) => snapshot.data()),
    );
  }
}
