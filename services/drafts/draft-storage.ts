import AsyncStorage from '@react-native-async-storage/async-storage';
import { attemptAsync } from 'es-toolkit';

import { draftSchema, type Draft } from '@/domain/draft';

function getKeyPrefix(userId: string): string {
  return `draft:${userId}:`;
}

/** `createdAt` is part of the key, so a later draft of the same project never overwrites an unreadable one. */
export function getDraftKey(userId: string, draft: Draft): string {
  return `${getKeyPrefix(userId)}${draft.id}:${draft.createdAt}`;
}

async function listDraftKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
}

async function readDraft(key: string): Promise<Draft | null> {
  const [, draft] = await attemptAsync(async () =>
    draftSchema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? '')),
  );
  return draft;
}

/** Leaves out, and leaves in storage, any entry that cannot be read. */
export async function readDrafts(userId: string): Promise<Draft[]> {
  const drafts = await Promise.all((await listDraftKeys(userId)).map(readDraft));
  return drafts.filter((draft) => draft !== null);
}

/** A `null` draft removes the entry. */
export function writeDraft(key: string, draft: Draft | null): Promise<void> {
  return draft === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(draft));
}

export async function removeAllDrafts(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listDraftKeys(userId));
}
