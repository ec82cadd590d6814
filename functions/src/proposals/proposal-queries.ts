import type { Query } from 'firebase-admin/firestore';

import type { StoredFields } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { StoredProposal } from '../core/stored-schemas';

type ProposalQuery = Query<StoredProposal, StoredFields<StoredProposal>>;

/** Proposals outlive a purged project, whose id anyone could then use, so the designer is part of the query. */
export function queryProjectProposals(
  context: ServerContext,
  project: { id: string; designerId: string },
): ProposalQuery {
  return context.collections.proposals
    .where('projectId', '==', project.id)
    .where('designerId', '==', project.designerId);
}

export function queryProposalsBetween(
  context: ServerContext,
  designerId: string,
  repId: string,
): ProposalQuery {
  return context.collections.proposals.where('designerId', '==', designerId).where('repId', '==', repId);
}
