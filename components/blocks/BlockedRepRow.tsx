import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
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
      <Avatar name={block.repName} tone="neutral" />
      <View style={styles.texts}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {block.repName}
        </Typography>
        <Typography variant="caption" tone="muted" numberOfLines={1}>
          {block.repCompany}
        </Typography>
        <Typography variant="caption" tone="muted">
          {t('blocks.blockedOn', { date: formatDate(block.createdAt) })}
        </Typography>
      </View>
      <Button
        variant="tinted"
        size="compact"
        label={t('blocks.unblock')}
        accessibilityLabel={t('blocks.unblockNamed', { name: block.repName })}
        isLoading={unblock.isPending}
        isDisabled={isOffline}
        onPress={() => unblock.run()}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
