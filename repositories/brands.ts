import { collection } from 'firebase/firestore';

import { brandSchema, type Brand } from '@/domain/brand';
import { createQuerySource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

export function createBrandsSource(): Source<Brand[]> {
  return createQuerySource('brands', brandSchema, (firestore) => collection(firestore, 'brands'));
}
