import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/tokens';

interface FactProps {
  label: string;
  /** An empty or `null` text shows as "Not stated". Omit it when `children` hold the value. */
  text?: string | null;
  /** Badges or tags, in a wrapping row after the text. */
  children?: ReactNode;
}

/** A caption over a read-only value of any length. */
export function Fact({ label, text, children }: FactProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.fact}>
      <Typography variant="caption" tone="muted">
        {label}
      </Typography>
      <View style={styles.value}>
        {text ? (
          <Typography selectable style={styles.text}>
            {text}
          </Typography>
        ) : null}
        {(text === null || text === '') && <Typography tone="muted">{t('common.notStated')}</Typography>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { gap: spacing.xs },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
