import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useToast } from '@/contexts/ToastContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { spacing } from '@/theme/tokens';

interface CopyableRowProps {
  label: string;
  value: string;
  /** What a banking app accepts, when that differs from `value`. */
  copiedText?: string;
  caption?: string;
}

export function CopyableRow({ label, value, copiedText = value, caption }: CopyableRowProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const copyValue = useAsyncAction(async () => {
    await setStringAsync(copiedText);
    showToast({ message: t('common.copied') });
  });

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Typography variant="caption" tone="muted">
          {label}
        </Typography>
        <Typography variant="heading" isTabular selectable>
          {value}
        </Typography>
        {caption !== undefined && <Typography variant="caption">{caption}</Typography>}
      </View>
      <IconButton
        icon="copy-outline"
        iconSize={20}
        tone="primary"
        label={t('wallet.transfer.copy', { label })}
        onPress={() => copyValue.run()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
