import { LIVE_PROPOSAL_STATUSES } from '@/domain/proposal';

import { buildDraft, buildMedia, buildUser, SEED_DOCUMENTS, type Fields } from './documents';
import type { Actor, Database, Operation } from './rules-environment';

interface AccessRequest {
  title: string;
  run: Operation;
  /** The document to restore after an allowed write. */
  writtenPath?: string;
}

/** Every actor that is not listed must be refused. */
export type AccessCase = [request: AccessRequest, allowedActors: Actor[]];

function getDocument(path: string): AccessRequest {
  return { title: `get ${path}`, run: (database) => database.doc(path).get({ source: 'server' }) };
}

function listDocuments(collectionName: string, filters: Fields = {}): AccessRequest {
  const buildQuery = (database: Database) =>
    Object.entries(filters).reduce(
      (query, [field, value]) => query.where(field, Array.isArray(value) ? 'in' : '==', value),
      database.collection(collectionName).limit(50),
    );
  return {
    title: `list ${collectionName} where ${JSON.stringify(filters)}`,
    run: (database) => buildQuery(database).get({ source: 'server' }),
  };
}

function createDocument(path: string, fields: Fields): AccessRequest {
  return { title: `create ${path}`, writtenPath: path, run: (database) => database.doc(path).set(fields) };
}

function updateDocument(path: string, fields: Fields): AccessRequest {
  return { title: `update ${path}`, writtenPath: path, run: (database) => database.doc(path).update(fields) };
}

function deleteDocument(path: string): AccessRequest {
  return { title: `delete ${path}`, writtenPath: path, run: (database) => database.doc(path).delete() };
}

function getSeedDocument(path: string) {
  return { ...SEED_DOCUMENTS[path] };
}

function forbidWrites(path: string, newPath = `${path}2`): AccessCase[] {
  return [
    [createDocument(newPath, getSeedDocument(path)), []],
    [updateDocument(path, getSeedDocument(path)), []],
    [deleteDocument(path), []],
  ];
}

function forbidAccess(collectionName: string, documentId: string): AccessCase[] {
  const path = `${collectionName}/${documentId}`;
  return [[getDocument(path), []], [listDocuments(collectionName), []], ...forbidWrites(path)];
}

const DESIGNERS: Actor[] = ['designer', 'otherDesigner'];
const REPS: Actor[] = ['matchingRep', 'nonMatchingRep', 'blockedRep'];
const MEMBERS = [...DESIGNERS, ...REPS];
const LIVE_PROPOSALS = { designerId: 'designer', hiddenByBlock: false, status: LIVE_PROPOSAL_STATUSES };

/** Requests that need a profile. */
export const MEMBER_CASES: AccessCase[] = [
  [listDocuments('users'), []],
  [updateDocument('users/designer', { company: 'Studio Maru' }), ['designer']],
  [updateDocument('users/matchingRep', { categories: ['stone'] }), ['matchingRep']],
  [createDocument('users/noProfile', buildUser()), []],
  [deleteDocument('users/designer'), []],

  [getDocument('projects/draft'), ['designer']],
  [getDocument('projects/open'), ['designer', 'matchingRep']],
  [getDocument('projects/completed'), ['designer']],
  [getDocument('projects/missing'), MEMBERS],
  [listDocuments('projects'), []],
  [listDocuments('projects', { status: 'open' }), []],
  [listDocuments('projects', { designerId: 'designer' }), ['designer']],
  [listDocuments('projects', { designerId: 'designer', status: 'open' }), ['designer']],
  [createDocument('projects/new', buildDraft()), ['designer']],
  [createDocument('projects/ownedByRep', buildDraft({ designerId: 'matchingRep' })), []],
  [updateDocument('projects/draft', buildDraft({ title: 'Cafe' })), ['designer']],
  [updateDocument('projects/open', buildDraft()), []],
  [updateDocument('projects/completed', buildDraft()), []],
  [deleteDocument('projects/draft'), ['designer']],
  [deleteDocument('projects/missing'), DESIGNERS],
  [deleteDocument('projects/open'), []],
  [deleteDocument('projects/completed'), []],

  [getDocument('media/draft_0'), ['designer']],
  [getDocument('media/open_0'), ['designer', 'matchingRep']],
  [getDocument('media/completed_0'), ['designer']],
  [getDocument('media/draft_19'), DESIGNERS],
  [listDocuments('media'), []],
  [listDocuments('media', { projectId: 'open' }), ['matchingRep']],
  [listDocuments('media', { projectId: 'draft' }), []],
  [listDocuments('media', { projectId: 'completed' }), []],
  [listDocuments('media', { projectId: 'draft', designerId: 'designer' }), ['designer']],
  [listDocuments('media', { projectId: 'missing', designerId: 'designer' }), ['designer']],
  [createDocument('media/draft_1', buildMedia('draft', 1)), ['designer']],
  [createDocument('media/open_1', buildMedia('open', 1)), []],
  [createDocument('media/missing_0', buildMedia('missing', 0)), []],
  [updateDocument('media/draft_0', { kind: 'perspective' }), ['designer']],
  [updateDocument('media/open_0', { kind: 'perspective' }), []],
  [deleteDocument('media/draft_0'), ['designer']],
  [deleteDocument('media/draft_19'), DESIGNERS],
  [deleteDocument('media/open_0'), []],

  [getDocument('projectStats/open'), ['designer', 'matchingRep']],
  [getDocument('projectStats/completed'), ['designer']],
  [getDocument('projectStats/draft'), MEMBERS],
  [listDocuments('projectStats'), []],
  [listDocuments('projectStats', { designerId: 'designer' }), ['designer']],
  ...forbidWrites('projectStats/open', 'projectStats/draft'),

  [getDocument('feedIndex/open'), REPS],
  [listDocuments('feedIndex'), REPS],
  ...forbidWrites('feedIndex/open', 'feedIndex/draft'),

  [getDocument('proposals/sent'), ['designer', 'matchingRep']],
  [getDocument('proposals/withdrawn'), ['matchingRep']],
  [getDocument('proposals/hidden'), ['blockedRep']],
  [getDocument('proposals/missing'), MEMBERS],
  [listDocuments('proposals'), []],
  [listDocuments('proposals', { projectId: 'open' }), []],
  [listDocuments('proposals', { repId: 'matchingRep' }), ['matchingRep']],
  [listDocuments('proposals', LIVE_PROPOSALS), ['designer']],
  [listDocuments('proposals', { ...LIVE_PROPOSALS, projectId: 'open' }), ['designer']],
  [listDocuments('proposals', { designerId: 'designer', hiddenByBlock: false }), []],
  [listDocuments('proposals', { designerId: 'designer', status: LIVE_PROPOSAL_STATUSES }), []],
  ...forbidWrites('proposals/sent'),

  [getDocument('blocks/designer_blockedRep'), ['designer', 'blockedRep']],
  [getDocument('blocks/designer_matchingRep'), ['designer', 'matchingRep']],
  [listDocuments('blocks'), []],
  [listDocuments('blocks', { designerId: 'designer' }), ['designer']],
  [listDocuments('blocks', { repId: 'blockedRep' }), ['blockedRep']],
  ...forbidWrites('blocks/designer_blockedRep', 'blocks/designer_matchingRep'),

  [getDocument('wallets/matchingRep'), ['matchingRep']],
  [listDocuments('wallets'), []],
  ...forbidWrites('wallets/matchingRep', 'wallets/blockedRep'),

  [getDocument('ledger/recharge'), ['matchingRep']],
  [listDocuments('ledger'), []],
  [listDocuments('ledger', { repId: 'matchingRep' }), ['matchingRep']],
  ...forbidWrites('ledger/recharge'),

  [getDocument('notifications/entry'), ['designer']],
  [listDocuments('notifications'), []],
  [listDocuments('notifications', { userId: 'designer' }), ['designer']],
  [createDocument('notifications/new', getSeedDocument('notifications/entry')), []],
  [updateDocument('notifications/entry', { read: true }), ['designer']],
  [deleteDocument('notifications/entry'), []],

  ...forbidWrites('brands/doldam'),
  [getDocument('settings/other'), []],
  [listDocuments('settings'), []],
  ...forbidWrites('settings/marketplace'),

  ...forbidAccess('proposalQuotas', 'open_matchingRep'),
  ...forbidAccess('adjustments', 'adjustment'),
  ...forbidAccess('reports', 'report'),
  ...forbidAccess('signInCodes', 'hash'),
  ...forbidAccess('rateLimits', 'limit'),
  ...forbidAccess('suspensions', 'blockedRep'),
  ...forbidAccess('accountDeletions', 'blockedRep'),
  ...forbidAccess('maintenance', 'uploadScan'),
];

/** Requests that Profile Setup makes before the profile exists. */
export const PROFILE_SETUP_CASES: AccessCase[] = [
  [getDocument('users/noProfile'), ['noProfile']],
  [getDocument('users/designer'), ['designer']],
  [getDocument('users/matchingRep'), ['matchingRep']],
  [getDocument('brands/doldam'), ['noProfile', ...MEMBERS]],
  [listDocuments('brands'), ['noProfile', ...MEMBERS]],
  [getDocument('settings/marketplace'), ['noProfile', ...MEMBERS]],
];
