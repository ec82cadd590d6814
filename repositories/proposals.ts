import {
  collection,
  getDocsFromServer,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import type { CallableInput, CallableOutput } from '@/domain/callables';
import { LIVE_PROPOSAL_STATUSES, proposalSchema, type Proposal } from '@/domain/proposal';
import { callFunction } from '@/services/firebase/call-function';
import type { FirebaseClient } from '@/services/firebase/client';
import { withCodedError } from '@/services/firebase/errors';
import { createDocumentSource, createQuerySource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

/** The rules admit a designer's query only when it excludes withdrawn and hidden proposals. */
function buildReceivedQuery(firestore: Firestore, designerId: string): Query {
  return query(
    collection(firestore, 'proposals'),
    where('designerId', '==', designerId),
    where('hiddenByBlock', '==', false),
    where('status', 'in', LIVE_PROPOSAL_STATUSES),
  );
}

export function createProposalSource(proposalId: string): Source<Proposal | null> {
  return createDocumentSource(`proposals/${proposalId}`, proposalSchema);
}

export function createProjectProposalsSource(designerId: string, projectId: string): Source<Proposal[]> {
  return createQuerySource(`proposals?project=${projectId}`, proposalSchema, (firestore) =>
    query(buildReceivedQuery(firestore, designerId), where('projectId', '==', projectId)),
  );
}

/** Most recently liked first. */
export function createLikedProposalsSource(designerId: string): Source<Proposal[]> {
  return createQuerySource('proposals?liked', proposalSchema, (firestore) =>
    query(
      buildReceivedQuery(firestore, designerId),
      where('likedAt', '!=', null),
      orderBy('likedAt', 'desc'),
    ),
  );
}

/** How many of the rep's proposals the designer has accepted, in all projects. */
export async function countAcceptedProposals(
  firebase: FirebaseClient,
  designerId: string,
  repId: string,
): Promise<number> {
  const repQuery = query(buildReceivedQuery(firebase.firestore, designerId), where('repId', '==', repId));
  const { docs } = await withCodedError(getDocsFromServer(repQuery));
  return docs.filter((snapshot) => snapshot.get('status') === 'accepted').length;
}

export function sendProposal(
  firebase: FirebaseClient,
  input: CallableInput<'sendProposal'>,
): Promise<CallableOutput<'sendProposal'>> {
  return callFunction(firebase, 'sendProposal', input);
}

export async function markProposalsViewed(firebase: FirebaseClient, proposalIds: string[]): Promise<void> {
  await callFunction(firebase, 'markProposalsViewed', { proposalIds });
}

export async function setProposalLike(
  firebase: FirebaseClient,
  input: CallableInput<'setProposalLike'>,
): Promise<void> {
  await callFunction(firebase, 'setProposalLike', input);
}

export async function acceptProposal(
  firebase: FirebaseClient,
  input: CallableInput<'acceptProposal'>,
): Promise<void> {
  await callFunction(firebase, 'acceptProposal', input);
}

export function withdrawProposal(
  firebase: FirebaseClient,
  proposalId: string,
): Promise<CallableOutput<'withdrawProposal'>> {
  return callFunction(firebase, 'withdrawProposal', { proposalId });
}
