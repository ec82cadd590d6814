import { range } from 'es-toolkit';
import { deleteField } from 'firebase/firestore';

import { CATEGORIES, LANGUAGES, REGIONS } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { NOTIFICATION_TYPES } from '@/domain/notification';

import type { Fields } from './documents';
import { resetDocuments, runAs, setUpRulesEnvironment, writeDocuments } from './rules-environment';

setUpRulesEnvironment();
beforeAll(resetDocuments);

function updateOwnProfile(fields: Fields) {
  return runAs('matchingRep', (database) => database.doc('users/matchingRep').update(fields));
}

function buildBrandIds(count: number) {
  return range(count).map((index) => `brand-${String(index)}`);
}

describe('the owner of a profile', () => {
  test.each<[string, Fields]>([
    ['a name at the length limit', { displayName: '가'.repeat(LIMITS.nameLength) }],
    ['an E.164 phone number', { phone: '+821020000000' }],
    ['no phone number', { phone: null }],
    ['every region', { regions: REGIONS }],
    ['every category', { categories: CATEGORIES }],
    ['brands at the count limit', { brandIds: buildBrandIds(LIMITS.linkedBrandCount) }],
    ['the digest preference', { isDigestEnabled: true }],
    ...NOTIFICATION_TYPES.map((type): [string, Fields] => [
      `the ${type} preference`,
      { [`notifPrefs.${type}`]: false },
    ]),
    ...LANGUAGES.map((language): [string, Fields] => [`the language ${language}`, { language }]),
  ])('may save %s', async (_title, fields) => {
    expect(await updateOwnProfile(fields)).toBe('allowed');
  });

  test.each<[string, Fields]>([
    ['another role', { role: 'designer' }],
    ['a push token', { pushToken: 'token' }],
    ['an earlier session limit', { sessionsValidAfter: 0 }],
    ['a deletion request', { deletionRequestedAt: new Date() }],
    ['an unknown field', { balance: 1000 }],
    ['a removed field', { phone: deleteField() }],
    ['a blank name', { displayName: '  ' }],
    ['a name over the length limit', { displayName: '가'.repeat(LIMITS.nameLength + 1) }],
    ['a number as the company', { company: 7 }],
    ['a phone number that is not E.164', { phone: '010-2000-0000' }],
    ['no region', { regions: [] }],
    ['an unknown region', { regions: ['tokyo'] }],
    ['a repeated region', { regions: ['seoul', 'seoul'] }],
    ['no category, as a rep', { categories: [] }],
    ['an unknown category', { categories: ['glass'] }],
    ['brands over the count limit', { brandIds: buildBrandIds(LIMITS.linkedBrandCount + 1) }],
    ['a path as a brand id', { brandIds: ['../users/designer'] }],
    ['a number as a brand id', { brandIds: [7] }],
    ['an unknown notification type', { notifPrefs: { marketing: true } }],
    ['text as a notification preference', { notifPrefs: { like: 'off' } }],
    ['text as the digest preference', { isDigestEnabled: 'yes' }],
    ['an unknown language', { language: 'fr' }],
  ])('may not save %s', async (_title, fields) => {
    expect(await updateOwnProfile(fields)).toBe('permission-denied');
  });
});

describe('the owner of an inbox', () => {
  test('may mark 400 entries read in one batch', async () => {
    const paths = range(400).map((index) => `notifications/entry${String(index)}`);
    await writeDocuments(
      Object.fromEntries(paths.map((path) => [path, { userId: 'designer', read: false }])),
    );

    const result = await runAs('designer', (database) => {
      const batch = database.batch();
      for (const path of paths) batch.update(database.doc(path), { read: true });
      return batch.commit();
    });

    expect(result).toBe('allowed');
  });

  test.each<[string, Fields]>([
    ['text as the read flag', { read: 'yes' }],
    ['another owner', { userId: 'otherDesigner' }],
    ['another field', { read: true, refId: 'open' }],
  ])('may not save %s', async (_title, fields) => {
    const result = await runAs('designer', (database) => database.doc('notifications/entry').update(fields));

    expect(result).toBe('permission-denied');
  });
});
