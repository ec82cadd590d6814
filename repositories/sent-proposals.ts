import { debounce } from 'es-toolkit';
import {
  collection,
  getCountFromServer,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import { proposalSchema, type Proposal } from '@/domain/proposal';
import {
  PROPOSAL_STAGES,
  stageCountsSchema,
  type ProposalStage,
  type StageCounts,
} from '@/domain/sent-proposals';
import { createPageSource, createQuerySource } from '@/services/subscriptions/firestore-sources';
import type { Source, SourceContext, SourceObserver } from '@/services/subscriptions/source';

export const SENT_PAGE_SIZE = 100;

/** One change reaches both listeners of `listenToStageCounts` within this time, and is counted once. */
const COUNT_DEBOUNCE_MS = 20;
const NOT_HIDDEN = where('hiddenByBlock', '==', false);
/** `hasReachedStage`, as query filters. */
const STAGE_FILTERS: Record<ProposalStage, QueryConstraint[]> = {
  sent: [],
  viewed: [NOT_HIDDEN, where('status', 'in', ['viewed', 'liked', 'accepted'])],
  liked: [NOT_HIDDEN, where('likedAt', '!=', null)],
  accepted: [NOT_HIDDEN, where('status', '==', 'accepted')],
};

/** Newest first. */
function buildSentQuery(firestore: Firestore, repId: string, constraints: QueryConstraint[]): Query {
  return query(
    collection(firestore, 'proposals'),
    where('repId', '==', repId),
    orderBy('createdAt', 'desc'),
    ...constraints,
  );
}

/** The rep's newest proposals that have reached `stage`. */
export function createSentProposalsSource(
  repId: string,
  stage: ProposalStage = 'sent',
  maxCount = SENT_PAGE_SIZE,
): Source<Proposal[]> {
  const key = maxCount === SENT_PAGE_SIZE ? `proposals?${stage}` : `proposals?${stage}&limit=${maxCount}`;
  return createPageSource(key, proposalSchema, maxCount, (firestore) =>
    buildSentQuery(firestore, repId, STAGE_FILTERS[stage]),
  );
}

/** Everything that the rep has sent, for a search. */
export function createSentHistorySource(repId: string): Source<Proposal[]> {
  return createQuerySource('proposals?history', proposalSchema, (firestore) =>
    buildSentQuery(firestore, repId, []),
  );
}

/** The rep's proposals for projects that are still open. */
export function createOngoingProposalsSource(repId: string): Source<Proposal[]> {
  return createQuerySource('proposals?ongoing', proposalSchema, (firestore) =>
    buildSentQuery(firestore, repId, [where('projectStatus', '==', 'open')]),
  );
}

async function fetchStageCounts(firestore: Firestore, repId: string): Promise<StageCounts> {
  const entries = await Promise.all(
    PROPOSAL_STAGES.map(async (stage) => {
      const snapshot = await getCountFromServer(buildSentQuery(firestore, repId, STAGE_FILTERS[stage]));
      return [stage, snapshot.data().count];
    }),
  );
  return stageCountsSchema.parse(Object.fromEntries(entries));
}

/** Firestore has no listener for a count, so this counts again whenever a recent or ongoing proposal changes. */
function listenToStageCounts(
  context: SourceContext,
  repId: string,
  observer: SourceObserver<StageCounts>,
): () => void {
  let latestRequest: Promise<StageCounts> | null = null;

  async function reportCounts(): Promise<void> {
    const request = (latestRequest = fetchStageCounts(context.firestore, repId));
    try {
      const counts = await request;
      if (request === latestRequest) observer.onData(counts);
    } catch (error) {
      if (request === latestRequest) observer.onError(error);
    }
  }

  const scheduleCount = debounce(() => void reportCounts(), COUNT_DEBOUNCE_MS);
  const stopFunctions = [createSentProposalsSource(repId), createOngoingProposalsSource(repId)].map(
    (source) => source.listen(context, { ...observer, onData: scheduleCount }),
  );
  return () => {
    scheduleCount.cancel();
    latestRequest = null;
    for (const stopListener of stopFunctions) stopListener();
  };
}

/** How many of the rep's proposals have reached each stage, without reading them. */
export function createStageCountsSource(repId: string): Source<StageCounts> {
  return {
    key: 'proposals?counts',
    schema: stageCountsSchema,
    listen: (context, observer) => listenToStageCounts(context, repId, observer),
  };
}
