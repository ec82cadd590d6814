import { walletSchema, type Wallet } from '@/domain/wallet';
import { createDocumentSource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

export function createWalletSource(repId: string): Source<Wallet | null> {
  return createDocumentSource(`wallets/${repId}`, walletSchema);
}
