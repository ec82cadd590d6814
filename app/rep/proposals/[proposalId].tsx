import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SentProposalScreen } from '@/components/my-proposals/SentProposalScreen';

export default function SentProposalRoute(): ReactNode {
  const { proposalId } = useLocalSearchParams<{ proposalId: string }>();
  return <SentProposalScreen key={proposalId} proposalId={proposalId} />;
}
