import type { ReactNode } from 'react';

import { ProjectEditor } from '@/components/project-editor/ProjectEditor';

export default function NewProjectRoute(): ReactNode {
  return <ProjectEditor projectId={null} />;
}
