import type { ReactNode } from 'react';

import { LegalScreen } from '@/components/legal/LegalScreen';

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen document="privacy" />;
}
