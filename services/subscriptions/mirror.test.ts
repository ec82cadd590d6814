import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { Mirror } from './mirror';

const MEGABYTE_OF_TEXT = 'x'.repeat(1_000_000);

function createMirror({ userId = 'user', pinnedKey = '' } = {}) {
  return new Mirror(userId, (key) => key === pinnedKey);
}

async function writeTexts(mirror: Mirror, textsByKey: Record<string, string>) {
  for (const [key, data] of Object.entries(textsByKey)) mirror.write(key, { data, savedAt: 1 });
  await mirror.flush();
}

async function getStoredKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => !key.endsWith('#index')).sort();
}

beforeEach(() => AsyncStorage.clear());

test('an entry is readable after a restart', async () => {
  await writeTexts(createMirror(), { feed: 'saved' });

  expect(await createMirror().read('feed', z.string())).toEqual({ data: 'saved', savedAt: 1 });
});

test("an account cannot read another account's entry", async () => {
  await writeTexts(createMirror({ userId: 'first' }), { feed: 'saved' });

  expect(await createMirror({ userId: 'second' }).read('feed', z.string())).toBeNull();
});

test.each(['{"data":', '{"data":5,"savedAt":1}'])('the corrupt entry %s reads as missing', async (text) => {
  await AsyncStorage.setItem('mirror:user:feed', text);

  expect(await createMirror().read('feed', z.string())).toBeNull();
});

test('the oldest entry is evicted for a new one, also after a restart', async () => {
  await writeTexts(createMirror(), { first: MEGABYTE_OF_TEXT, second: MEGABYTE_OF_TEXT });

  await writeTexts(createMirror(), { third: MEGABYTE_OF_TEXT });

  expect(await getStoredKeys()).toEqual(['mirror:user:second', 'mirror:user:third']);
});

test('a pinned entry is not evicted', async () => {
  await writeTexts(createMirror({ pinnedKey: 'first' }), {
    first: MEGABYTE_OF_TEXT,
    second: MEGABYTE_OF_TEXT,
    third: MEGABYTE_OF_TEXT,
  });

  expect(await getStoredKeys()).toEqual(['mirror:user:first', 'mirror:user:third']);
});

test('an entry over the limit in UTF-8 bytes removes its outdated copy', async () => {
  const mirror = createMirror();
  await writeTexts(mirror, { feed: 'outdated' });

  await writeTexts(mirror, { feed: '결'.repeat(600_000) });

  expect(await getStoredKeys()).toEqual([]);
});

test('closing removes the mirror and nothing else', async () => {
  const mirror = createMirror();
  await AsyncStorage.setItem('drafts', 'typed');
  await writeTexts(mirror, { feed: 'saved' });

  await mirror.close();

  expect(await AsyncStorage.getAllKeys()).toEqual(['drafts']);
});

test('a closed mirror ignores a late write', async () => {
  const mirror = createMirror();
  await mirror.close();

  await writeTexts(mirror, { feed: 'late' });

  expect(await getStoredKeys()).toEqual([]);
});
