import { chunk, difference, orderBy, uniqBy } from 'es-toolkit';

import type { Block } from './block';
import { REGIONS, type Category, type Region } from './catalog';
import type { FeedIndexEntry, Project } from './project';
import type { User } from './user';

/** The most combinations of `in` and `array-contains-any` values that one Firestore query allows. */
const MAX_DISJUNCTION_COUNT = 30;

export type FeedRep = Pick<User, 'id' | 'role' | 'categories' | 'regions'>;

export interface FeedFilter {
  category: Category | null;
  region: Region | null;
}

export function getFeedCategories(rep: FeedRep, filter: FeedFilter): Category[] {
  return filter.category === null ? rep.categories : [filter.category];
}

/** The regions of each feed query. No chunk mixes the rep's own regions with others, which rank below them. */
export function getFeedRegionChunks(rep: FeedRep, filter: FeedFilter): Region[][] {
  if (filter.region !== null) return [[filter.region]];
  const chunkSize = Math.floor(MAX_DISJUNCTION_COUNT / getFeedCategories(rep, filter).length);
  return [rep.regions, difference(REGIONS, rep.regions)].flatMap((regions) => chunk(regions, chunkSize));
}

export function isInRepRegions({ region }: Pick<Project, 'region'>, rep: FeedRep): boolean {
  return region !== null && rep.regions.includes(region);
}

/** The rep's own regions first, and within each part the newest first. */
export function rankFeedEntries(entries: readonly FeedIndexEntry[], rep: FeedRep): FeedIndexEntry[] {
  // An entry whose region has just changed can be in the results of two queries.
  return orderBy(
    uniqBy(entries, (entry) => entry.id),
    [(entry) => isInRepRegions(entry, rep), 'publishedAt', 'id'],
    ['desc', 'desc', 'desc'],
  );
}

/** The security rule for a rep's read of a project, applied to a copy that the app already holds. */
export function isProjectVisibleToRep(project: Project, rep: FeedRep, blocks: readonly Block[]): boolean {
  return (
    project.status === 'open' &&
    project.categories.some((category) => rep.categories.includes(category)) &&
    !blocks.some((block) => block.designerId === project.designerId)
  );
}

/** A value that changes whenever a block is added or removed. */
export function getBlocksVersion(blocks: readonly Block[]): string {
  return blocks.map((block) => `${block.designerId}@${block.createdAt}`).join();
}
