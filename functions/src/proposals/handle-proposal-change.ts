import { isLiveProposal } from '@/domain/proposal';

import type { ServerContext } from '../core/context';
import { readDocument } from '../core/reads';
import type { StoredProposal } from '../core/stored-schemas';
import { markNoticeRead, notifyUsers, type Notice } from '../notifications/notify-users';
import { recountProjectStats } from './project-stats';

/** Every notice that the proposal's state implies. `notifyUsers` skips those that were delivered before. */
function buildNotices(proposal: StoredProposal): Notice[] {
  const { id, repId, projectTitle, productName, repCompany, acceptedAt, replacedAt } = proposal;
  const repNotice = { userId: repId, refId: id, textParameters: { projectTitle, productName } };
  const notices: Notice[] = [];

  if (isLiveProposal(proposal)) {
    notices.push({
      userId: proposal.designerId,
      event: 'proposal_received',
      refId: id,
      textParameters: { projectTitle, productName, repCompany },
      actorId: repId,
    });
  }
  if (proposal.viewedAt !== null) notices.push({ ...repNotice, event: 'proposal_viewed' });
  if (proposal.likedAt !== null) notices.push({ ...repNotice, event: 'proposal_liked' });
  if (acceptedAt !== null) {
    notices.push({ ...repNotice, event: 'proposal_accepted', occurrenceKey: `${id}_${acceptedAt}` });
  }
  if (replacedAt !== null) {
    notices.push({ ...repNotice, event: 'acceptance_replaced', occurrenceKey: `${id}_${replacedAt}` });
  }
  return notices;
}

export async function handleProposalChange(context: ServerContext, proposalId: string): Promise<void> {
  const proposal = await readDocument(context.collections.proposals.doc(proposalId));
  if (proposal === null) return;
  await Promise.all([
    notifyUsers(context, buildNotices(proposal)),
    recountProjectStats(context, { id: proposal.projectId, designerId: proposal.designerId }),
  ]);
  if (proposal.status !== 'sent') {
    const { id: refId, designerId: userId } = proposal;
    await markNoticeRead(context, { userId, event: 'proposal_received', refId });
  }
}
