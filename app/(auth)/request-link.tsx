import type { ReactNode } from 'react';

import { EmailRequestScreen } from '@/components/auth/EmailRequestScreen';

export default function RequestLinkRoute(): ReactNode {
  return <EmailRequestScreen kind="link" />;
}
