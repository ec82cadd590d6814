import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, type CalendarDate } from '@/domain/calendar-date';

import type { ServerContext } from '../core/context';
import { countDocuments, readPages } from '../core/reads';
import type { StoredProposal } from '../core/stored-schemas';
import { notifyUsers, type Notice } from '../notifications/notify-users';
import { queryProjectProposals } from '../proposals/proposal-queries';

async function buildUnopenedNotice(
  context: ServerContext,
  { projectId, designerId, projectTitle }: StoredProposal,
  date: CalendarDate,
): Promise<Notice> {
  const count = await countDocuments(
    queryProjectProposals(context, { id: projectId, designerId })
      .where('status', '==', 'sent')
      .where('hiddenByBlock', '==', false),
  );
  return {
    userId: designerId,
    event: 'proposals_unopened',
    refId: projectId,
    occurrenceKey: `${projectId}_${date}`,
    textParameters: { projectTitle, count },
  };
}

/** Reminds a designer once for each proposal: on the first morning that it has been unopened for a day. */
export async function notifyUnopenedProposals(
  context: ServerContext,
  date: CalendarDate,
  cutoffMs: number,
): Promise<void> {
  const query = context.collections.proposals
    .where('status', '==', 'sent')
    .where('createdAt', '>=', Timestamp.fromMillis(cutoffMs - 2 * DAY_MS))
    .where('createdAt', '<', Timestamp.fromMillis(cutoffMs - DAY_MS));
  const notifiedProjectIds = new Set<string>();

  for await (const page of readPages(query)) {
    const notices: Promise<Notice>[] = [];
    for (const proposal of page.map((snapshot) => snapshot.data())) {
      const isAwaitingDesigner = proposal.projectStatus === 'open' && !proposal.hiddenByBlock;
      if (!isAwaitingDesigner || notifiedProjectIds.has(proposal.projectId)) continue;
      notifiedProjectIds.add(proposal.projectId);
      notices.push(buildUnopenedNotice(context, proposal, date));
    }
    await notifyUsers(context, await Promise.all(notices));
  }
}

/** Reminds a designer once for each end date that passes while the project is open. */
export async function notifyOverdueProjects(context: ServerContext, date: CalendarDate): Promise<void> {
  const query = context.collections.projects.where('status', '==', 'open').where('endDate', '<', date);
  for await (const page of readPages(query)) {
    const notices = page.map((snapshot): Notice => {
      const { id, designerId, title, endDate } = snapshot.data();
      return {
        userId: designerId,
        event: 'project_overdue',
        refId: id,
        occurrenceKey: `${id}_${String(endDate)}`,
        textParameters: { projectTitle: title },
      };
    });
    await notifyUsers(context, notices);
  }
}
