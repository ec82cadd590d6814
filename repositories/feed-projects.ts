import { attempt } from 'es-toolkit';
import { doc, getDocFromServer, waitForPendingWrites } from 'firebase/firestore';
import * as z from 'zod';

import type { Block } from '@/domain/block';
import { getErrorCode } from '@/domain/errors';
import { getBlocksVersion, isProjectVisibleToRep, type FeedRep } from '@/domain/feed';
import { projectSchema, type FeedIndexEntry, type Project } from '@/domain/project';
import { withCodedError } from '@/services/firebase/errors';
import { parseDocument } from '@/services/subscriptions/firestore-sources';
import type { SourceContext } from '@/services/subscriptions/source';

import { createProjectSource } from './projects';

/** Resolves to `null` for a project that the rep may not read. */
export type FeedProjectLoader = (entry: FeedIndexEntry, blocks: readonly Block[]) => Promise<Project | null>;

/**
 * Gets the project of an index entry, and asks the server again only when the entry's `updatedAt` changes.
 * Copies share their mirror key with Project Detail, which can therefore open any project of the feed offline.
 */
export function createFeedProjectLoader(
  { firestore, mirror }: SourceContext,
  rep: FeedRep,
): FeedProjectLoader {
  const requestsByVersion = new Map<string, Promise<Project | null>>();

  async function fetchProject(projectId: string): Promise<Project | null> {
    // The rules read the rep's categories, which the app shows as changed before the server has stored them.
    await waitForPendingWrites(firestore);
    try {
      const snapshot = await withCodedError(getDocFromServer(doc(firestore, 'projects', projectId)));
      const [, project] = attempt(() => parseDocument(snapshot, projectSchema));
      return project;
    } catch (error) {
      if (getErrorCode(error) === 'forbidden') return null;
      throw error;
    }
  }

  async function loadProject(
    entry: FeedIndexEntry,
    blocks: readonly Block[],
    version: string,
  ): Promise<Project | null> {
    const { key, schema } = createProjectSource(entry.id);
    const refusalKey = `${key}#refused`;
    const copy = (await mirror.read(key, schema))?.data;
    const isCopyCurrent = copy && copy.updatedAt >= entry.updatedAt;
    if (isCopyCurrent && isProjectVisibleToRep(copy, rep, blocks)) return copy;
    if (!copy && (await mirror.read(refusalKey, z.string()))?.data === version) return null;

    const project = isCopyCurrent ? null : await fetchProject(entry.id);
    const savedAt = Date.now();
    mirror.write(key, project && { data: project, savedAt });
    // Only a block hides an indexed project for long. Any other refusal is a race with its closure.
    if (project === null && blocks.length > 0) mirror.write(refusalKey, { data: version, savedAt });
    return project;
  }

  return (entry, blocks) => {
    const version = `${entry.id}|${entry.updatedAt}|${getBlocksVersion(blocks)}`;
    const request = requestsByVersion.get(version) ?? loadProject(entry, blocks, version);
    requestsByVersion.set(version, request);
    return request;
  };
}
