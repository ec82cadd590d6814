import { chunk, uniq } from 'es-toolkit';
import { Filter, Timestamp } from 'firebase-admin/firestore';

import { getBlockId } from '@/domain/block';
import { DAY_MS, getSeoulDate, type CalendarDate } from '@/domain/calendar-date';

import type { ServerContext } from '../core/context';
import { sharesCategory } from '../core/project-visibility';
import { readQuery } from '../core/reads';
import type { StoredProject } from '../core/stored-schemas';
import { notifyUsers, type Notice } from '../notifications/notify-users';
import { readRepPages, type Recipient } from '../notifications/recipients';
import { notifyOverdueProjects, notifyUnopenedProposals } from './progress-notices';

const MAX_IN_FILTER_VALUES = 30;

async function readNewProjects(context: ServerContext, cutoffMs: number): Promise<StoredProject[]> {
  const query = context.collections.projects
    .where('publishedAt', '>=', Timestamp.fromMillis(cutoffMs - DAY_MS))
    .where('publishedAt', '<', Timestamp.fromMillis(cutoffMs));
  return (await readQuery(query)).filter(({ status }) => status === 'open');
}

async function readBlockIds(
  context: ServerContext,
  projects: readonly StoredProject[],
): Promise<Set<string>> {
  const designerIds = uniq(projects.map(({ designerId }) => designerId));
  const blockLists = await Promise.all(
    chunk(designerIds, MAX_IN_FILTER_VALUES).map((ids) =>
      readQuery(context.collections.blocks.where('designerId', 'in', ids)),
    ),
  );
  return new Set(blockLists.flat().map(({ id }) => id));
}

/** A project in one of the rep's regions has had its priority push, so the digest leaves it out. */
function isDigestProject(project: StoredProject, rep: Recipient, blockIds: ReadonlySet<string>): boolean {
  return (
    sharesCategory(rep, project) &&
    !rep.regions.some((region) => region === project.region) &&
    !blockIds.has(getBlockId(project.designerId, rep.id))
  );
}

async function notifyDigestReps(context: ServerContext, date: CalendarDate, cutoffMs: number): Promise<void> {
  const projects = await readNewProjects(context, cutoffMs);
  if (projects.length === 0) return;
  const blockIds = await readBlockIds(context, projects);

  for await (const reps of readRepPages(context, Filter.where('isDigestEnabled', '==', true))) {
    const notices = reps.flatMap((rep): Notice[] => {
      const count = projects.filter((project) => isDigestProject(project, rep, blockIds)).length;
      return count === 0
        ? []
        : [{ userId: rep.id, event: 'daily_digest', refId: date, textParameters: { count } }];
    });
    await notifyUsers(context, notices, reps);
  }
}

/** Covers the 24 hours up to 09:00 in Korea, whenever it runs that day, so a retry repeats and misses nothing. */
export async function sendDailyDigest(context: ServerContext): Promise<void> {
  const date = getSeoulDate(context.clock.now());
  const cutoffMs = Date.parse(`${date}T09:00:00+09:00`);
  await notifyDigestReps(context, date, cutoffMs);
  await notifyUnopenedProposals(context, date, cutoffMs);
  await notifyOverdueProjects(context, date);
}
