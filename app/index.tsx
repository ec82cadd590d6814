import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileUnavailableScreen } from '@/components/root/ProfileUnavailableScreen';
import { StartupScreen } from '@/components/root/StartupScreen';
import { useSession } from '@/contexts/SessionContext';

export default function IndexRoute(): ReactNode {
  const session = useSession();

  switch (session.phase) {
    case 'signedOut':
      return <Redirect href="/welcome" />;
    case 'needsProfile':
      return <Redirect href="/role" />;
    case 'ready':
      return <Redirect href={session.user.role === 'designer' ? '/designer/projects' : '/rep/feed'} />;
    case 'loadingProfile':
      return <StartupScreen />;
    case 'profileUnavailable':
      return <ProfileUnavailableScreen />;
  }
}
