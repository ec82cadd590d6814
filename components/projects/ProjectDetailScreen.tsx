import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DetailPlaceholder } from '@/components/data/DetailPlaceholder';
import { useProject } from '@/hooks/useProject';

import { ProjectDetail } from './ProjectDetail';
import { ProjectGone } from './ProjectGone';

/** The optional route parameter `category` presets the filter of the proposal list. */
export function ProjectDetailScreen(): ReactNode {
  const { projectId, category } = useLocalSearchParams<{ projectId: string; category?: string }>();
  const project = useProject(projectId);
  if (!project.data) return <DetailPlaceholder loadable={project} unavailable={<ProjectGone />} />;
  const initialCategory = project.data.categories.find((option) => option === category) ?? null;
  return (
    <ProjectDetail
      key={`${projectId}/${initialCategory ?? ''}`}
      project={project.data}
      initialCategory={initialCategory}
    />
  );
}
