import { countBy, isEqual, pick, uniq } from 'es-toolkit';
import * as z from 'zod';

import type { ProjectStats } from '@/domain/project';
import { isLiveProposal, proposalSchema } from '@/domain/proposal';

import type { ServerContext } from '../core/context';
import { readDocument } from '../core/reads';
import { queryProjectProposals } from './proposal-queries';

const MAX_WRITE_COUNT = 10;

export const COUNTED_FIELDS = ['category', 'status', 'hiddenByBlock'] as const;
const countedProposalSchema = z.object(pick(proposalSchema.shape, COUNTED_FIELDS));

type ProposalCounts = Omit<ProjectStats, 'id' | 'designerId'>;

export function countProposals(proposals: readonly z.output<typeof countedProposalSchema>[]): ProposalCounts {
  const liveProposals = proposals.filter(isLiveProposal);
  const acceptedProposals = liveProposals.filter(({ status }) => status === 'accepted');
  return {
    proposalCount: liveProposals.length,
    unreadCount: liveProposals.filter(({ status }) => status === 'sent').length,
    proposalCountByCategory: countBy(liveProposals, ({ category }) => category),
    acceptedCategories: uniq(acceptedProposals.map(({ category }) => category)).sort(),
  };
}

/**
 * Counts, writes and counts again until the two agree. A concurrent run can write an older count over this
 * one, but it then recounts as well, so the last writer always leaves the true count.
 */
export async function recountProjectStats(
  context: ServerContext,
  project: { id: string; designerId: string },
): Promise<void> {
  const statsReference = context.collections.projectStats.doc(project.id);
  const query = queryProjectProposals(context, project)
    .withConverter(null)
    .select(...COUNTED_FIELDS);

  for (let writeCount = 0; writeCount < MAX_WRITE_COUNT; writeCount++) {
    const [stats, { docs }] = await Promise.all([readDocument(statsReference), query.get()]);
    if (stats?.designerId !== project.designerId) return;
    const counts = countProposals(docs.map((snapshot) => countedProposalSchema.parse(snapshot.data())));
    if (isEqual(stats, { ...stats, ...counts })) return;
    await statsReference.update(counts);
  }
  throw new Error(`The counts of project ${project.id} still changed after ${MAX_WRITE_COUNT} writes.`);
}
