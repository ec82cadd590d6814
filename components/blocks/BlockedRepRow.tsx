import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Block } from '@/domain/block';
import { useUnblockRep } from '@/hooks/useBlockRep';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';
import { spacing } from '@/theme/tokens';

export const BlockedRepRow = memo(function BlockedRepRow({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const unblock = useUnblockRep(block);

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={block.repName} tone="neutral" />}
        title={block.repName}
        caption={`${block.repCompany}\n${t('blocks.blockedOn', { date: formatDate(block.createdAt) })}`}
        trailing={
          <Button
            variant="tinted"
            size="compact"
            label={t('blocks.unblock')}
            accessibilityLabel={t('blocks.unblockNamed', { name: block.repName })}
            isLoading={unblock.isPending}
            isDisabled={isOffline}
            onPress={() => unblock.run()}
          />
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingVertical: spacing.xs },
});
