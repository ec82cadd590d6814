import { readdirSync } from 'node:fs';
import path from 'node:path';

import { countBy, difference, uniq } from 'es-toolkit';

import { SEED_COMPARED_PROPOSAL_IDS, SEED_PROJECT_IDS, SEED_PROPOSAL_IDS } from '@/dev/seed/seed-ids';
import { seedMarketplace } from '@/dev/seed/seed-marketplace';
import { blockSchema } from '@/domain/block';
import { brandSchema } from '@/domain/brand';
import { marketplaceSettingsSchema } from '@/domain/marketplace-settings';
import { projectMediaSchema } from '@/domain/media';
import { inboxEntrySchema, NOTIFICATION_TYPES } from '@/domain/notification';
import { calculateQuote } from '@/domain/pricing';
import { feedIndexEntrySchema, projectSchema, projectStatsSchema } from '@/domain/project';
import { getProposalBadge, isProposalOverdue, proposalSchema } from '@/domain/proposal';
import { getThumbnailPath } from '@/domain/storage-paths';
import { userSchema } from '@/domain/user';
import { ledgerEntrySchema, walletSchema } from '@/domain/wallet';
import { getTypedCollection } from '@/functions/src/core/collections';
import { readQuery } from '@/functions/src/core/reads';
import { findInvariantViolations } from '@/tests/support/server/invariants';
import { getWalletBalance } from '@/tests/support/server/queries';
import { createTestServer } from '@/tests/support/server/test-server';

const SEED_TIMEOUT_MS = 180_000;
const server = createTestServer();
const { collections } = server;

const readProposal = async (id: string) =>
  proposalSchema.parse((await collections.proposals.doc(id).get()).data());

beforeAll(() => seedMarketplace(server), SEED_TIMEOUT_MS);

test.each([
  ['users', 12, userSchema],
  ['projects', 9, projectSchema],
  ['media', 23, projectMediaSchema],
  ['feedIndex', 6, feedIndexEntrySchema],
  ['projectStats', 8, projectStatsSchema],
  ['proposals', 37, proposalSchema],
  ['blocks', 2, blockSchema],
  ['wallets', 9, walletSchema],
  ['ledger', 51, ledgerEntrySchema],
  ['brands', 12, brandSchema],
  ['settings', 1, marketplaceSettingsSchema],
])(
  '%s has a document count of %i, and each parses with its domain schema',
  async (name, expectedCount, schema) => {
    expect(await readQuery(getTypedCollection<object>(server.firestore, name, schema))).toHaveLength(
      expectedCount,
    );
  },
);

test('the wallets, proposals and project counts keep every invariant', async () => {
  expect(await findInvariantViolations(server)).toEqual([]);
});

test('rep-no-points has a balance of 0', async () => {
  expect(await getWalletBalance(server, 'rep-no-points')).toBe(0);
});

test('the ledger of rep has spends, refunds and a recharge in each status', async () => {
  const entries = await readQuery(collections.ledger.where('repId', '==', 'rep'));

  expect(countBy(entries, ({ type, status }) => `${type} ${status}`)).toEqual({
    'recharge confirmed': 2,
    'recharge pending': 1,
    'recharge rejected': 1,
    'refund confirmed': 2,
    'spend confirmed': 9,
  });
});

test('the feed index lists exactly the open projects', async () => {
  const openProjects = await readQuery(collections.projects.where('status', '==', 'open'));
  const indexEntries = await readQuery(collections.feedIndex);

  expect(indexEntries.map(({ id }) => id)).toEqual(openProjects.map(({ id }) => id));
});

test('only the proposals between blocked parties are hidden', async () => {
  const hiddenProposals = await readQuery(collections.proposals.where('hiddenByBlock', '==', true));

  expect(hiddenProposals.map(({ id }) => id)).toEqual(['office-brick', 'villa-indigo']);
});

test.each(['sent', 'viewed', 'liked', 'accepted', 'withdrawn', 'blocked'] as const)(
  'rep has a proposal with the badge %s',
  async (badge) => {
    const proposal = await readProposal(SEED_PROPOSAL_IDS[badge]);

    expect([proposal.repId, getProposalBadge(proposal)]).toEqual(['rep', badge]);
  },
);

test('one proposal is unopened for over 48 hours', async () => {
  const proposals = await readQuery(collections.proposals);

  expect(proposals.filter((proposal) => isProposalOverdue(proposal, Date.now())).map(({ id }) => id)).toEqual(
    [SEED_PROPOSAL_IDS.overdue],
  );
});

test('the café has three accepted categories', async () => {
  const stats = await collections.projectStats.doc(SEED_PROJECT_IDS.cafe).get();

  expect(stats.data()?.acceptedCategories).toEqual(['lighting', 'tile', 'wood']);
});

test('the compared tile with the lowest unit price has the highest total', async () => {
  const proposals = await Promise.all(SEED_COMPARED_PROPOSAL_IDS.map(readProposal));

  expect(
    proposals.map((proposal) => [
      proposal.unitPrice,
      calculateQuote(proposal, proposal.quotedRequirement).totalAmount,
    ]),
  ).toEqual([
    [43_200, 1_813_240],
    [32_000, 1_865_600],
    [19_800, 2_266_440],
    [38_500, 2_110_500],
  ]);
});

test('the inboxes hold every notification type', async () => {
  const entries = await readQuery(getTypedCollection(server.firestore, 'notifications', inboxEntrySchema));

  expect(uniq(entries.map(({ type }) => type)).sort()).toEqual([...NOTIFICATION_TYPES].sort());
});

test('every stored path and its thumbnail name a seed file', async () => {
  const media = await readQuery(collections.media);
  const proposals = await readQuery(collections.proposals);
  const brands = await readQuery(getTypedCollection(server.firestore, 'brands', brandSchema));
  const fileNames = [
    ...media.map(({ storagePath }) => storagePath),
    ...proposals.flatMap(({ imagePaths }) => imagePaths),
    ...brands.flatMap(({ logoPath, imagePaths }) => [logoPath ?? '', ...imagePaths]),
  ].flatMap((storagePath) => [path.basename(storagePath), path.basename(getThumbnailPath(storagePath))]);

  expect(difference(fileNames, readdirSync(path.join(__dirname, '../../dev/seed/images')))).toEqual([]);
});
