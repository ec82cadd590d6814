import { getRemainingProposalCount, hasReachedStage, PROPOSAL_STAGES } from './sent-proposals';

test.each([
  [{ status: 'sent', hiddenByBlock: false, likedAt: null }, ['sent']],
  [{ status: 'withdrawn', hiddenByBlock: false, likedAt: null }, ['sent']],
  [{ status: 'viewed', hiddenByBlock: false, likedAt: null }, ['sent', 'viewed']],
  [{ status: 'liked', hiddenByBlock: false, likedAt: 1 }, ['sent', 'viewed', 'liked']],
  [{ status: 'accepted', hiddenByBlock: false, likedAt: null }, ['sent', 'viewed', 'accepted']],
  [{ status: 'accepted', hiddenByBlock: false, likedAt: 1 }, ['sent', 'viewed', 'liked', 'accepted']],
  [{ status: 'accepted', hiddenByBlock: true, likedAt: 1 }, ['sent']],
] as const)('the proposal %j counts toward %j', (proposal, expectedStages) => {
  expect(PROPOSAL_STAGES.filter((stage) => hasReachedStage(proposal, stage))).toEqual(expectedStages);
});

test('getRemainingProposalCount counts only the proposals for that project', () => {
  expect(getRemainingProposalCount([{ projectId: 'cafe' }, { projectId: 'hotel' }], 'cafe')).toBe(2);
});
