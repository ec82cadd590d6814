import type { ReactNode } from 'react';

import { ScreenStack } from '@/components/layout/ScreenStack';

export default function SharedLayout(): ReactNode {
  return <ScreenStack />;
}
