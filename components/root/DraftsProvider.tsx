import type { ReactNode } from 'react';

import { DraftsContext } from '@/contexts/DraftsContext';
import { useSession } from '@/contexts/SessionContext';
import { useAccountDrafts } from '@/hooks/useAccountDrafts';
import { useProjectMedia } from '@/hooks/useProjectMedia';
import { useServerDraftIds } from '@/hooks/useServerDraftIds';

export function DraftsProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  return (
    <DraftsContext value={useAccountDrafts()}>
      {session.phase === 'ready' && session.user.role === 'designer' && <ServerDraftSubscriptions />}
      {children}
    </DraftsContext>
  );
}

/** Keeps the media of every synced draft in the mirror, so that it can be edited offline. */
function ServerDraftSubscriptions(): ReactNode {
  return useServerDraftIds().map((projectId) => <MediaSubscription key={projectId} projectId={projectId} />);
}

function MediaSubscription({ projectId }: { projectId: string }): ReactNode {
  useProjectMedia(projectId);
  return null;
}
