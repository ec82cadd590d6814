import { useCurrentUser } from '@/contexts/SessionContext';
import { createDesignerProjectsSource } from '@/repositories/projects';

import { useSubscription } from './useSubscription';

export function useServerDraftIds(): string[] {
  const { data: projects = [] } = useSubscription(createDesignerProjectsSource(useCurrentUser().id));
  return projects.filter(({ status }) => status === 'draft').map(({ id }) => id);
}
