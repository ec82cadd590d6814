import { sortBy } from 'es-toolkit';

import { readDocument, readQuery } from '@/functions/src/core/reads';
import { getReports } from '@/functions/src/reports/reports';

import type { TestServer } from './test-server';

export async function getWalletBalance(server: TestServer, repId: string) {
  return (await readDocument(server.collections.wallets.doc(repId)))?.balance;
}

export function getUser(server: TestServer, userId: string) {
  return readDocument(server.collections.users.doc(userId));
}

export function getProject(server: TestServer, projectId: string) {
  return readDocument(server.collections.projects.doc(projectId));
}

export function getDesignerProjects(server: TestServer, designerId: string) {
  return readQuery(server.collections.projects.where('designerId', '==', designerId));
}

export async function getProjectMedia(server: TestServer, projectId: string) {
  return sortBy(await readQuery(server.collections.media.where('projectId', '==', projectId)), ['order']);
}

/** The `status` field as stored, before the schema normalises it. */
export async function getStoredProjectStatus(server: TestServer, projectId: string): Promise<unknown> {
  return (await server.firestore.doc(`projects/${projectId}`).get()).get('status');
}

export function getFeedIndexEntry(server: TestServer, projectId: string) {
  return readDocument(server.collections.feedIndex.doc(projectId));
}

export function getProjectStats(server: TestServer, projectId: string) {
  return readDocument(server.collections.projectStats.doc(projectId));
}

export function getProposal(server: TestServer, proposalId: string) {
  return readDocument(server.collections.proposals.doc(proposalId));
}

export function getProjectProposals(server: TestServer, projectId: string) {
  return readQuery(server.collections.proposals.where('projectId', '==', projectId));
}

export function getLedgerEntry(server: TestServer, entryId: string) {
  return readDocument(server.collections.ledger.doc(entryId));
}

/** Oldest first. */
export async function getLedgerEntries(server: TestServer, repId: string) {
  return sortBy(await readQuery(server.collections.ledger.where('repId', '==', repId)), ['createdAt']);
}

/** Oldest first. */
export async function getInboxEntries(server: TestServer, userId: string) {
  return sortBy(await readQuery(server.collections.notifications.where('userId', '==', userId)), [
    'createdAt',
  ]);
}

export async function getInboxEvents(server: TestServer, userId: string) {
  return (await getInboxEntries(server, userId)).map(({ event }) => event);
}

export function getAllReports(server: TestServer) {
  return readQuery(getReports(server));
}
