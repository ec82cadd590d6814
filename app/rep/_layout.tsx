import type { ReactNode } from 'react';

import { ScreenStack } from '@/components/layout/ScreenStack';

export const unstable_settings = { anchor: '(tabs)' };

export default function RepLayout(): ReactNode {
  return <ScreenStack />;
}
