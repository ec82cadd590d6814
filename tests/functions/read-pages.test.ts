import { readPages } from '@/functions/src/core/reads';
import { createTestServer } from '@/tests/support/server/test-server';

test.each([
  [[], []],
  [
    ['a', 'b', 'c', 'd'],
    [
      ['a', 'b'],
      ['c', 'd'],
    ],
  ],
  [
    ['a', 'b', 'c'],
    [['a', 'b'], ['c']],
  ],
])('readPages splits %j into the pages %j', async (ids, expectedPages) => {
  const collection = createTestServer().firestore.collection('items');
  await Promise.all(ids.map((id) => collection.doc(id).set({})));

  const pages = await Array.fromAsync(readPages(collection, 2), (page) => page.map(({ id }) => id));

  expect(pages).toEqual(expectedPages);
});
