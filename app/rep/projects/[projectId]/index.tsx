import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RepProjectScreen } from '@/components/rep-projects/RepProjectScreen';

export default function RepProjectRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <RepProjectScreen key={projectId} projectId={projectId} />;
}
