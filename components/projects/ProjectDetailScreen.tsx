import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DetailPlaceholder } from '@/components/data/DetailPlaceholder';
import { useProject } from '@/hooks/useProject';

import { ProjectDetail } from './ProjectDetail';
import { ProjectGone } from './ProjectGone';

export function ProjectDetailScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  if (!project.data) return <DetailPlaceholder loadable={project} unavailable={<ProjectGone />} />;
  return <ProjectDetail key={project.data.id} project={project.data} />;
}
