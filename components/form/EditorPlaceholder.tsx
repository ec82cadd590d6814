import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableView } from '@/components/data/LoadableView';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import type { Loadable } from '@/hooks/loadable';
import { radius, sizes, spacing } from '@/theme/tokens';

const SKELETON_SECTIONS = [0, 1, 2];

interface EditorPlaceholderProps {
  title: string;
  /** What the editor waits for. Ready data other than `null` still shows the skeleton. */
  loadable: Loadable<unknown>;
  unavailable: ComponentProps<typeof EmptyState>;
}

/** The screen in an editor's place while it loads, cannot load, or has nothing to edit. */
export function EditorPlaceholder({ title, loadable, unavailable }: EditorPlaceholderProps): ReactNode {
  return (
    <ScreenFrame header={<ScreenHeader title={title} />} banner={<ConnectionBanner />}>
      <ScreenScrollView>
        <LoadableView
          loadable={loadable}
          skeleton={<FormSkeleton />}
          unavailable={<EmptyState tone="neutral" {...unavailable} />}
        >
          {() => <FormSkeleton />}
        </LoadableView>
      </ScreenScrollView>
    </ScreenFrame>
  );
}

function FormSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.stack}>
      {SKELETON_SECTIONS.map((index) => (
        <Card key={index} style={styles.stack}>
          <View style={styles.header}>
            <Skeleton width={42} height={42} borderRadius={radius.md} />
            <Skeleton width="45%" height={16} />
          </View>
          <Skeleton width="25%" />
          <Skeleton height={sizes.control} borderRadius={radius.md} />
          <Skeleton height={sizes.control} borderRadius={radius.md} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
