import type { ReactNode } from 'react';

import { LegalScreen } from '@/components/legal/LegalScreen';

export default function TermsRoute(): ReactNode {
  return <LegalScreen document="terms" />;
}
