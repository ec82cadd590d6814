import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SelectionsScreen } from '@/components/selections/SelectionsScreen';

export default function SelectionsRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <SelectionsScreen projectId={projectId} />;
}
