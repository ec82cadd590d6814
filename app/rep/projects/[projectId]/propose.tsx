import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProposeScreen } from '@/components/proposal-editor/ProposeScreen';

export default function ProposeRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ProposeScreen key={projectId} projectId={projectId} />;
}
