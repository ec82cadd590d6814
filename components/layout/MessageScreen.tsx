import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

/** A whole screen that says one thing and offers the way on. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<ScreenHeader leading="logo" title={t('common.appName')} />}>
      <ScreenScrollView>
        <EmptyState {...props} />
      </ScreenScrollView>
    </ScreenFrame>
  );
}
