import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditProjectScreen } from '@/components/project-editor/EditProjectScreen';

export default function EditProjectRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <EditProjectScreen key={projectId} projectId={projectId} />;
}
