import AsyncStorage from '@react-native-async-storage/async-storage';

import { createProjectDraft, type ProjectDraft } from '@/domain/draft';

import { DraftStore } from './draft-store';

function buildDraft(createdAt = 1): ProjectDraft {
  const draft = createProjectDraft('loft', createdAt);
  return { ...draft, editedAt: createdAt, values: { ...draft.values, title: 'Seongsu loft' } };
}

async function loadStore(userId = 'designer', freeSpace = () => Promise.resolve()) {
  const store = new DraftStore(userId, freeSpace);
  await store.hydrate();
  return store;
}

async function saveDraft(store: DraftStore, draft = buildDraft()) {
  store.putDraft(draft);
  await store.flush();
}

function failNextWrites(writeCount: number) {
  for (let index = 0; index < writeCount; index += 1) {
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));
  }
}

beforeEach(() => AsyncStorage.clear());

test('another account does not see a draft', async () => {
  await saveDraft(await loadStore('designer'));

  expect((await loadStore('designer-2')).listDrafts()).toEqual([]);
});

test('a change that arrives after sign-out does not overwrite the stored draft', async () => {
  const store = await loadStore();
  await saveDraft(store);
  store.close();

  await saveDraft(store, { ...buildDraft(), editedAt: 2 });

  expect((await loadStore()).listDrafts()).toEqual([buildDraft()]);
});

test('an editor that changed nothing stores nothing', async () => {
  const store = await loadStore();

  store.openDraft(createProjectDraft('loft', 1));
  await store.flush();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an unreadable entry does not hide the other drafts', async () => {
  await AsyncStorage.setItem('draft:designer:broken:1', '{"type":"project"');
  await saveDraft(await loadStore());

  expect((await loadStore()).listDrafts()).toEqual([buildDraft()]);
});

test('a later draft of the same project leaves an unreadable entry as it is', async () => {
  await AsyncStorage.setItem('draft:designer:loft:1', '{"type":"from a newer version"}');

  await saveDraft(await loadStore(), buildDraft(2));

  expect(await AsyncStorage.getItem('draft:designer:loft:1')).toBe('{"type":"from a newer version"}');
});

test('a failed write frees space and is tried again', async () => {
  const freeSpace = jest.fn(() => Promise.resolve());
  failNextWrites(1);

  await saveDraft(await loadStore('designer', freeSpace));

  expect(freeSpace).toHaveBeenCalledTimes(1);
  expect((await loadStore()).listDrafts()).toEqual([buildDraft()]);
});

test('a write that fails again is reported', async () => {
  const store = await loadStore();
  failNextWrites(4);

  await saveDraft(store);

  expect(store.state.getState().hasWriteFailed).toBe(true);
});

test('clear removes the drafts of its account only', async () => {
  const store = await loadStore('designer');
  await saveDraft(store);
  await saveDraft(await loadStore('designer-2'));

  await store.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual(['draft:designer-2:loft:1']);
});
