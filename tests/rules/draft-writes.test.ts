import { omit, range } from 'es-toolkit';

import { CATEGORIES } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { getMediaId } from '@/domain/media';

import { buildDraft, buildMedia, type Fields } from './documents';
import { resetDocuments, runAs, setUpRulesEnvironment, type Database } from './rules-environment';

const MEDIA_ORDERS = range(LIMITS.projectMediaCount);
const LONGEST_NAME = '가'.repeat(LIMITS.nameLength);

setUpRulesEnvironment();

function buildRequirement(overrides: Fields = {}) {
  return { quantity: 50.25, unit: 'm2', lossPercent: 5, location: '홀 바닥', ...overrides };
}

function buildTileRequirement(overrides: Fields) {
  return { quantityRequirements: { tile: buildRequirement(overrides) } };
}

function saveLargestDraft(database: Database, projectId: string) {
  const requirement = buildRequirement({
    quantity: LIMITS.quantity,
    lossPercent: LIMITS.lossPercent,
    location: LONGEST_NAME,
  });
  const draft = buildDraft({
    title: '가'.repeat(LIMITS.titleLength),
    region: 'jeju',
    areaText: LONGEST_NAME,
    budgetMin: LIMITS.budgetKrw,
    budgetMax: LIMITS.budgetKrw,
    startDate: '2027-03-02',
    endDate: '2027-12-31',
    categories: CATEGORIES,
    quantityRequirements: Object.fromEntries(CATEGORIES.map((category) => [category, requirement])),
    preferredBrands: range(LIMITS.preferredBrandCount).map(() => LONGEST_NAME),
    notes: '가\n'.repeat(LIMITS.notesLength / 2),
    coverPath: `users/designer/projects/${projectId}/file.thumb.jpg`,
    mediaCount: LIMITS.projectMediaCount,
  });
  return database.runTransaction(async (transaction) => {
    const projectReference = database.doc(`projects/${projectId}`);
    await transaction.get(projectReference);
    transaction.set(projectReference, draft);
    for (const order of MEDIA_ORDERS) {
      const media = buildMedia(projectId, order, { fileName: '가'.repeat(LIMITS.fileNameLength) });
      transaction.set(database.doc(`media/${getMediaId(projectId, order)}`), media);
    }
  });
}

function deleteProjectWithMedia(database: Database, projectId: string) {
  const batch = database.batch().delete(database.doc(`projects/${projectId}`));
  for (const order of MEDIA_ORDERS) batch.delete(database.doc(`media/${getMediaId(projectId, order)}`));
  return batch.commit();
}

describe('a draft with every field at its limit and 20 media', () => {
  beforeEach(resetDocuments);

  test('is created in one transaction', async () => {
    expect(await runAs('designer', (database) => saveLargestDraft(database, 'new'))).toBe('allowed');
  });

  test('is updated in one transaction', async () => {
    await runAs('designer', (database) => saveLargestDraft(database, 'draft'));

    expect(await runAs('designer', (database) => saveLargestDraft(database, 'draft'))).toBe('allowed');
  });

  test('is deleted in one batch', async () => {
    await runAs('designer', (database) => saveLargestDraft(database, 'draft'));

    expect(await runAs('designer', (database) => deleteProjectWithMedia(database, 'draft'))).toBe('allowed');
  });

  test('does not overwrite a published project', async () => {
    expect(await runAs('designer', (database) => saveLargestDraft(database, 'open'))).toBe(
      'permission-denied',
    );
  });
});

describe('the owner of a draft', () => {
  beforeAll(resetDocuments);

  const saveDraft = (draft: Fields) =>
    runAs('designer', (database) => database.doc('projects/draft').set(draft));
  const saveMedia = (mediaId: string, media: Fields) =>
    runAs('designer', (database) => database.doc(`media/${mediaId}`).set(media));

  test.each<[string, Fields]>([
    ['no category', { categories: [] }],
    ['a title of emoji at the length limit', { title: '🏠'.repeat(LIMITS.titleLength / 2) }],
    [
      'a quantity in pyeong without loss',
      buildTileRequirement({ unit: 'pyeong', lossPercent: 0, location: '' }),
    ],
    ['brands with punctuation', { preferredBrands: ['B&B (Italia)', 'a|b.*'] }],
  ])('may save %s', async (_title, overrides) => {
    expect(await saveDraft(buildDraft(overrides))).toBe('allowed');
  });

  test.each<[string, Fields]>([
    ['another owner', { designerId: 'otherDesigner' }],
    ['the status open', { status: 'open' }],
    ['a publication time', { publishedAt: new Date() }],
    ['a closing time', { closedAt: new Date() }],
    ['a client-side update time', { updatedAt: new Date(0) }],
    ['an unknown field', { proposalCount: 9 }],
    ['a title over the length limit', { title: '가'.repeat(LIMITS.titleLength + 1) }],
    ['a list as the title', { title: ['Cafe'] }],
    ['an area over the length limit', { areaText: `${LONGEST_NAME}가` }],
    ['notes over the length limit', { notes: '가'.repeat(LIMITS.notesLength + 1) }],
    ['an unknown region', { region: 'tokyo' }],
    ['a negative budget', { budgetMin: -1 }],
    ['a fractional budget', { budgetMin: 1.5 }],
    ['a budget over the limit', { budgetMax: LIMITS.budgetKrw + 1 }],
    ['a malformed date', { startDate: '2027-13-01' }],
    ['a timestamp as a date', { endDate: new Date() }],
    ['an unknown category', { categories: ['glass'] }],
    ['brands over the count limit', { preferredBrands: range(LIMITS.preferredBrandCount + 1).map(String) }],
    ['a brand over the length limit', { preferredBrands: ['Doldam', `${LONGEST_NAME}가`] }],
    ['a brand with a line break', { preferredBrands: [`${LONGEST_NAME}\n${LONGEST_NAME}`] }],
    ['a number as a brand', { preferredBrands: [7] }],
    ['a quantity for an unknown category', { quantityRequirements: { glass: buildRequirement() } }],
    ['a boolean as a quantity requirement', { quantityRequirements: { tile: false } }],
    ['a quantity of zero', buildTileRequirement({ quantity: 0 })],
    ['a quantity over the limit', buildTileRequirement({ quantity: LIMITS.quantity + 1 })],
    ['text as a quantity', buildTileRequirement({ quantity: '50' })],
    ['an unknown quantity unit', buildTileRequirement({ unit: 'box' })],
    ['a loss over the limit', buildTileRequirement({ lossPercent: LIMITS.lossPercent + 1 })],
    ['a location over the length limit', buildTileRequirement({ location: `${LONGEST_NAME}가` })],
    ['an unknown field in a quantity requirement', buildTileRequirement({ price: 1 })],
    ["a cover under another user's prefix", { coverPath: 'users/otherDesigner/projects/draft/file.jpg' }],
    ['a media count over the limit', { mediaCount: LIMITS.projectMediaCount + 1 }],
  ])('may not save %s', async (_title, overrides) => {
    expect(await saveDraft(buildDraft(overrides))).toBe('permission-denied');
  });

  test.each(CATEGORIES)('may not save an invalid quantity for %s', async (category) => {
    const quantityRequirements = { [category]: buildRequirement({ quantity: -1 }) };

    expect(await saveDraft(buildDraft({ quantityRequirements }))).toBe('permission-denied');
  });

  test('may not save an unknown field in place of an optional one', async () => {
    expect(await saveDraft({ ...omit(buildDraft(), ['region']), extra: null })).toBe('permission-denied');
  });

  test('may save a PDF floor plan without a thumbnail or dimensions', async () => {
    const floorPlan = buildMedia('draft', 1, {
      kind: 'floorplan',
      mime: 'application/pdf',
      storagePath: 'users/designer/projects/draft/plan.pdf',
      thumbnailPath: null,
      width: null,
      height: null,
      fileName: '평면도 1층 #2.PDF',
    });

    expect(await saveMedia('draft_1', floorPlan)).toBe('allowed');
  });

  test('may not save a 21st media item', async () => {
    expect(await saveMedia('draft_20', buildMedia('draft', 20))).toBe('permission-denied');
  });

  test("may not move a published project's media into the draft", async () => {
    expect(await saveMedia('open_0', buildMedia('draft', 0))).toBe('permission-denied');
  });

  test.each<[string, Fields]>([
    ['another owner', { designerId: 'otherDesigner' }],
    ['an order that differs from the id', { order: 2 }],
    ['an unknown field', { url: 'https://example.com' }],
    ['an unknown kind', { kind: 'video' }],
    ['an unknown type', { mime: 'text/html' }],
    ['a PDF as a photo', { mime: 'application/pdf' }],
    ["another user's file", { storagePath: 'users/otherDesigner/projects/draft/file.jpg' }],
    ["another project's file", { storagePath: 'users/designer/projects/open/file.jpg' }],
    ['a path that leaves the prefix', { thumbnailPath: 'users/designer/projects/draft/../open/file.jpg' }],
    ['a width of zero', { width: 0 }],
    ['a file name over the length limit', { fileName: '가'.repeat(LIMITS.fileNameLength + 1) }],
  ])('may not save media with %s', async (_title, overrides) => {
    expect(await saveMedia('draft_1', buildMedia('draft', 1, overrides))).toBe('permission-denied');
  });
});

describe('a designer who does not own a draft', () => {
  beforeAll(resetDocuments);

  test('may not take over the draft', async () => {
    const result = await runAs('otherDesigner', (database) =>
      database.doc('projects/draft').set(buildDraft({ designerId: 'otherDesigner' })),
    );

    expect(result).toBe('permission-denied');
  });

  test('may not add media to the draft', async () => {
    const media = buildMedia('draft', 2, {
      designerId: 'otherDesigner',
      storagePath: 'users/otherDesigner/projects/draft/file.jpg',
      thumbnailPath: null,
    });

    expect(await runAs('otherDesigner', (database) => database.doc('media/draft_2').set(media))).toBe(
      'permission-denied',
    );
  });
});
