import { chunk, range } from 'es-toolkit';

import { CATEGORIES, REGIONS } from '@/domain/catalog';
import type { Project } from '@/domain/project';
import type { Proposal } from '@/domain/proposal';

import { buildProposal } from '../proposal-builder';
import { buildProjectContent } from './marketplace';
import { createTestServer, getEmulatorServer, type TestServer } from './test-server';

const BATCH_SIZE = 500;
const MINUTE_MS = 60_000;

export type StoredDocument = [path: string, fields: object];

/**
 * A server whose Firestore project has the rules but no triggers, which the emulator would run one at a time for
 * thousands of documents. The app can sign in to its accounts: pass its `projectId` to `renderApp`.
 */
export function createBulkDataServer(): TestServer {
  return { ...createTestServer(), auth: getEmulatorServer().auth };
}

export async function writeDocuments(server: TestServer, documents: StoredDocument[]) {
  for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
    const batch = server.firestore.batch();
    for (const [path, fields] of batchDocuments) batch.set(server.firestore.doc(path), fields);
    await batch.commit();
  }
}

/** Spreads projects evenly over every category and region. */
export function getNationwideFields(index: number): Partial<Project> {
  const categoryIndex = Math.floor(index / REGIONS.length) % CATEGORIES.length;
  return {
    region: REGIONS[index % REGIONS.length],
    categories: CATEGORIES.slice(categoryIndex, categoryIndex + 1),
  };
}

/** Creates the open projects "Project 0" to "Project `count` − 1", newest first, each with its index entry. */
export async function createOpenProjects(
  server: TestServer,
  count: number,
  getFields: (index: number) => Partial<Project> = () => ({}),
) {
  const nowMs = Date.now();
  const documents = range(count).flatMap((index): StoredDocument[] => {
    const publishedAt = new Date(nowMs - index * MINUTE_MS);
    const times = { publishedAt, updatedAt: publishedAt };
    const project = {
      ...buildProjectContent({ title: `Project ${index}` }),
      designerId: 'bulk-designer',
      status: 'open',
      coverPath: null,
      mediaCount: 0,
      ...getFields(index),
      ...times,
    };
    return [
      [`projects/bulk-${index}`, project],
      [`feedIndex/bulk-${index}`, { categories: project.categories, region: project.region, ...times }],
    ];
  });
  await writeDocuments(server, documents);
}

/** Creates spends titled "Project 0" to "Project `count` − 1", newest first. The wallet is left as it is. */
export async function createSpendEntries(server: TestServer, repId: string, count: number) {
  const nowMs = Date.now();
  const documents = range(count).map((index): StoredDocument => {
    const createdAt = new Date(nowMs - index * MINUTE_MS);
    const entry = { repId, type: 'spend', amount: -10, balanceAfter: index * 10, status: 'confirmed' };
    return [
      `ledger/bulk-${index}`,
      { ...entry, projectTitle: `Project ${index}`, createdAt, settledAt: createdAt },
    ];
  });
  await writeDocuments(server, documents);
}

/** Creates read inbox entries about "Project 0" to "Project `count` − 1", newest first. */
export async function createInboxEntries(server: TestServer, userId: string, count: number) {
  const nowMs = Date.now();
  const documents = range(count).map((index): StoredDocument => [
    `notifications/bulk-${index}`,
    {
      userId,
      type: 'new_project',
      event: 'project_published',
      refId: `bulk-${index}`,
      textParameters: { projectTitle: `Project ${index}` },
      read: true,
      createdAt: new Date(nowMs - index * MINUTE_MS),
      pushedAt: null,
    },
  ]);
  await writeDocuments(server, documents);
}

/** A proposal as Firestore stores it, sent `ageMinutes` ago. */
export function buildProposalDocument(ageMinutes: number, overrides: Partial<Proposal>): StoredDocument {
  const { id, likedAt, ...fields } = buildProposal(overrides);
  const createdAt = new Date(Date.now() - ageMinutes * MINUTE_MS);
  return [`proposals/${id}`, { ...fields, createdAt, likedAt: likedAt === null ? null : createdAt }];
}

/** Creates proposals of the products "Tile 0" to "Tile `count` − 1", newest first, each for a completed project. */
export async function createSentProposals(
  server: TestServer,
  repId: string,
  count: number,
  getFields: (index: number) => Partial<Proposal> = () => ({}),
) {
  const documents = range(count).map((index) =>
    buildProposalDocument(index, {
      id: `bulk-${index}`,
      projectId: `closed-${index}`,
      projectStatus: 'completed',
      repId,
      productName: `Tile ${index}`,
      ...getFields(index),
    }),
  );
  await writeDocuments(server, documents);
}
