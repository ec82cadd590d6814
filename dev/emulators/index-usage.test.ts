import { findMissingIndexes, type CompositeIndex } from './index-usage';

const REP_ID = { fieldPath: 'repId', order: 'ASCENDING' };
const TYPE = { fieldPath: 'type', order: 'ASCENDING' };
const NEWEST_FIRST = { fieldPath: 'createdAt', order: 'DESCENDING' };
const OLDEST_FIRST = { fieldPath: 'createdAt', order: 'ASCENDING' };

function buildIndex(...fields: CompositeIndex['fields']) {
  return { collectionGroup: 'ledger', queryScope: 'COLLECTION', fields };
}

function buildUsage(...fields: CompositeIndex['fields']) {
  const name = 'projects/demo/databases/(default)/collectionGroups/ledger/indexes/_';
  return {
    reports: [{ index: { name, queryScope: 'COLLECTION', fields: [...fields, { fieldPath: '__name__' }] } }],
  };
}

test('a sorted query without a declared index is reported', () => {
  expect(findMissingIndexes(buildUsage(REP_ID, NEWEST_FIRST), [])).toEqual([
    buildIndex(REP_ID, NEWEST_FIRST),
  ]);
});

test('an index in the other direction does not cover a query', () => {
  expect(
    findMissingIndexes(buildUsage(REP_ID, OLDEST_FIRST), [buildIndex(REP_ID, NEWEST_FIRST)]),
  ).toHaveLength(1);
});

test('an index covers a query whose equality fields are in another order', () => {
  expect(
    findMissingIndexes(buildUsage(REP_ID, TYPE, NEWEST_FIRST), [buildIndex(TYPE, REP_ID, NEWEST_FIRST)]),
  ).toEqual([]);
});

test('a query with only equality filters needs no index', () => {
  expect(findMissingIndexes(buildUsage(REP_ID, TYPE), [])).toEqual([]);
});
