import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Loadable } from '@/hooks/loadable';
import { spacing } from '@/theme/tokens';

import { LoadableView } from './LoadableView';

interface LoadableListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'ListEmptyComponent'> {
  loadable: Loadable<readonly Item[]>;
  skeleton: ReactNode;
  empty: ReactNode;
  /** Shows a spinner under the last row. Ask for the page in `onEndReached`. */
  isLoadingMore?: boolean;
}

/** A virtualized list with pull to refresh. Its header stays above the skeleton, the error and the empty state. */
export function LoadableList<Item>({
  loadable,
  skeleton,
  empty,
  isLoadingMore = false,
  ...listProps
}: LoadableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A refresh ends when the server answers, which changes `savedAt`, or proves unreachable.
  const [refreshedSavedAt, setRefreshedSavedAt] = useState<number | null>(null);
  const isRefreshing =
    refreshedSavedAt !== null && refreshedSavedAt === loadable.savedAt && !loadable.isOffline;

  function refreshList(): void {
    setRefreshedSavedAt(loadable.savedAt);
    loadable.retry();
  }

  return (
    <FlashList
      data={loadable.data ?? []}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList would otherwise keep the old first row in view, hiding a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListEmptyComponent={
        <LoadableView loadable={loadable} skeleton={skeleton}>
          {() => empty}
        </LoadableView>
      }
      ListFooterComponent={
        isLoadingMore ? (
          <ActivityIndicator
            color={colors.primary}
            accessibilityLabel={t('common.loading')}
            style={styles.spinner}
          />
        ) : null
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: spacing.xxl },
  spinner: { padding: spacing.lg },
});
