import { compact, partition } from 'es-toolkit';
import { collection, orderBy, query, where } from 'firebase/firestore';
import * as z from 'zod';

import type { Block } from '@/domain/block';
import type { Category, Region } from '@/domain/catalog';
import {
  getFeedCategories,
  getFeedRegionChunks,
  isInRepRegions,
  rankFeedEntries,
  type FeedFilter,
  type FeedRep,
} from '@/domain/feed';
import { feedIndexEntrySchema, projectSchema, type FeedIndexEntry, type Project } from '@/domain/project';
import { createPageSource } from '@/services/subscriptions/firestore-sources';
import type { Source, SourceContext, SourceObserver } from '@/services/subscriptions/source';

import { createBlocksSource } from './blocks';
import { createFeedProjectLoader } from './feed-projects';

export const FEED_PAGE_SIZE = 12;

interface FeedQuery {
  rep: FeedRep;
  filter: FeedFilter;
  maxCount: number;
}

function createChunkSource(
  categories: Category[],
  regions: Region[],
  maxCount: number,
): Source<FeedIndexEntry[]> {
  const key = `feedIndex?categories=${categories.join()}&regions=${regions.join()}&limit=${maxCount}`;
  return createPageSource(key, feedIndexEntrySchema, maxCount, (firestore) =>
    query(
      collection(firestore, 'feedIndex'),
      where('categories', 'array-contains-any', categories),
      where('region', 'in', regions),
      orderBy('publishedAt', 'desc'),
    ),
  );
}

/**
 * The first `maxCount` entries in feed order, reported whenever the server has confirmed every chunk that they need.
 * Other regions rank below the rep's own, so their chunks are read only while the own regions leave the page short.
 */
function listenToIndex(
  context: SourceContext,
  { rep, filter, maxCount }: FeedQuery,
  observer: SourceObserver<FeedIndexEntry[]>,
): () => void {
  const [ownChunks, otherChunks] = partition(getFeedRegionChunks(rep, filter), (regions) =>
    regions.some((region) => isInRepRegions({ region }, rep)),
  );
  const entriesByChunk = new Map<Region[], FeedIndexEntry[]>();
  const stopFunctionsByChunk = new Map<Region[], () => void>();

  function startChunk(regions: Region[]): void {
    if (stopFunctionsByChunk.has(regions)) return;
    const stopListener = createChunkSource(getFeedCategories(rep, filter), regions, maxCount).listen(
      context,
      {
        onData: (entries) => {
          entriesByChunk.set(regions, entries);
          reportEntries();
        },
        onCacheSnapshot: () => {
          entriesByChunk.delete(regions);
          observer.onCacheSnapshot();
        },
        onError: observer.onError,
      },
    );
    stopFunctionsByChunk.set(regions, stopListener);
  }

  function stopChunk(regions: Region[]): void {
    stopFunctionsByChunk.get(regions)?.();
    stopFunctionsByChunk.delete(regions);
    entriesByChunk.delete(regions);
  }

  /** The ranked entries of `chunks`, or `null` until the server has confirmed each of them. */
  function getEntries(chunks: Region[][]): FeedIndexEntry[] | null {
    if (!chunks.every((regions) => entriesByChunk.has(regions))) return null;
    return rankFeedEntries(
      chunks.flatMap((regions) => entriesByChunk.get(regions) ?? []),
      rep,
    );
  }

  function reportEntries(): void {
    const ownEntries = getEntries(ownChunks);
    if (ownEntries === null) return;
    const isPageFull = ownEntries.length >= maxCount;
    otherChunks.forEach(isPageFull ? stopChunk : startChunk);
    const entries = isPageFull ? ownEntries : getEntries([...ownChunks, ...otherChunks]);
    if (entries !== null) observer.onData(entries.slice(0, maxCount));
  }

  // A filter for another region has no own chunk.
  (ownChunks.length > 0 ? ownChunks : otherChunks).forEach(startChunk);
  return () => {
    [...ownChunks, ...otherChunks].forEach(stopChunk);
  };
}

function listenToFeed(
  context: SourceContext,
  feedQuery: FeedQuery,
  observer: SourceObserver<Project[]>,
): () => void {
  const { rep, maxCount } = feedQuery;
  const loadProject = createFeedProjectLoader(context, rep);
  let entryLimit = maxCount;
  // Replaced on every change, so a load whose `inputs` are no longer the current ones discards its result.
  let inputs: { entries?: FeedIndexEntry[]; blocks?: Block[] } = {};

  async function updateInputs(changes: typeof inputs): Promise<void> {
    const loadedInputs = (inputs = { ...inputs, ...changes });
    const { entries, blocks } = loadedInputs;
    if (entries === undefined || blocks === undefined) return;
    try {
      const projects = compact(await Promise.all(entries.map((entry) => loadProject(entry, blocks))));
      if (inputs !== loadedInputs) return;
      if (projects.length < maxCount && entries.length === entryLimit) raiseEntryLimit();
      else observer.onData(projects.slice(0, maxCount));
    } catch (error) {
      if (inputs === loadedInputs) observer.onError(error);
    }
  }

  function createInputObserver<Name extends keyof typeof inputs>(
    name: Name,
  ): SourceObserver<(typeof inputs)[Name]> {
    return {
      onData: (data) => void updateInputs({ [name]: data }),
      onCacheSnapshot: () => {
        inputs = { ...inputs, [name]: undefined };
        observer.onCacheSnapshot();
      },
      onError: observer.onError,
    };
  }

  /** Hidden entries left the page short, and the index has more. */
  function raiseEntryLimit(): void {
    stopIndexListener();
    entryLimit += maxCount;
    inputs = { blocks: inputs.blocks };
    stopIndexListener = listenToIndex(
      context,
      { ...feedQuery, maxCount: entryLimit },
      createInputObserver('entries'),
    );
  }

  let stopIndexListener = listenToIndex(context, feedQuery, createInputObserver('entries'));
  const stopBlocksListener = createBlocksSource(rep).listen(context, createInputObserver('blocks'));
  return () => {
    inputs = {};
    stopIndexListener();
    stopBlocksListener();
  };
}

/**
 * The first `maxCount` open projects that `rep` may read. It has fewer only when there are no more.
 * No rule can filter a list of projects, so this listens to the content-free index and gets each project.
 */
export function createFeedSource(rep: FeedRep, filter: FeedFilter, maxCount: number): Source<Project[]> {
  const categories = getFeedCategories(rep, filter).join();
  return {
    key: `feed?categories=${categories}&own=${rep.regions.join()}&region=${filter.region ?? ''}&limit=${maxCount}`,
    schema: z.array(projectSchema),
    listen: (context, observer) => listenToFeed(context, { rep, filter, maxCount }, observer),
  };
}
