import * as fc from 'fast-check';

import { CATEGORIES, REGIONS } from './catalog';
import { getFeedRegionChunks, type FeedRep } from './feed';

const repArbitrary: fc.Arbitrary<FeedRep> = fc.record({
  id: fc.constant('rep'),
  role: fc.constant('rep'),
  categories: fc.subarray([...CATEGORIES], { minLength: 1 }),
  regions: fc.subarray([...REGIONS], { minLength: 1 }),
});

function assertForAnyRep(assertChunks: (rep: FeedRep, chunks: string[][]) => void) {
  return fc.assert(
    fc.property(repArbitrary, (rep) =>
      assertChunks(rep, getFeedRegionChunks(rep, { category: null, region: null })),
    ),
    { seed: 1 },
  );
}

test('the region chunks hold every region once', async () => {
  await assertForAnyRep((_rep, chunks) => expect(chunks.flat().sort()).toEqual([...REGIONS].sort()));
});

test('no region chunk needs more than 30 disjunctions', async () => {
  await assertForAnyRep((rep, chunks) => {
    for (const regions of chunks) expect(regions.length * rep.categories.length).toBeLessThanOrEqual(30);
  });
});
