import { collection, query, where } from 'firebase/firestore';

import { blockSchema, type Block } from '@/domain/block';
import type { CallableInput } from '@/domain/callables';
import type { User } from '@/domain/user';
import { callFunction } from '@/services/firebase/call-function';
import type { FirebaseClient } from '@/services/firebase/client';
import { createQuerySource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

/** The blocks that a designer has set, or that apply to a rep. */
export function createBlocksSource(user: Pick<User, 'id' | 'role'>): Source<Block[]> {
  const ownerField = user.role === 'designer' ? 'designerId' : 'repId';
  return createQuerySource('blocks?mine', blockSchema, (firestore) =>
    query(collection(firestore, 'blocks'), where(ownerField, '==', user.id)),
  );
}

export async function setBlock(firebase: FirebaseClient, input: CallableInput<'setBlock'>): Promise<void> {
  await callFunction(firebase, 'setBlock', input);
}
