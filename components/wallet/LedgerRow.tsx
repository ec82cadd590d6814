import { router, type Href } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { formatNumber } from '@/domain/money';
import { getRechargeState, type LedgerEntry } from '@/domain/wallet';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing } from '@/theme/tokens';

import { describeLedgerEntry } from './describe-ledger-entry';

interface LedgerRowProps {
  entry: LedgerEntry;
  /** The rows of one month together draw one card, under the month's name. */
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

function getEntryHref(entry: LedgerEntry): Href | null {
  if (entry.proposalId !== null) return `/rep/proposals/${entry.proposalId}`;
  return getRechargeState(entry) === 'pending' ? '/rep/recharge' : null;
}

export const LedgerRow = memo(function LedgerRow({
  entry,
  isFirstOfMonth,
  isLastOfMonth,
}: LedgerRowProps): ReactNode {
  const { colors } = useTheme();
  const { formatMonth } = useFormatters();
  const href = getEntryHref(entry);

  return (
    <>
      {isFirstOfMonth && (
        <Typography variant="label" tone="muted" role="heading" style={styles.month}>
          {formatMonth(entry.createdAt)}
        </Typography>
      )}
      <View
        style={[
          styles.segment,
          isFirstOfMonth && styles.firstSegment,
          isLastOfMonth && styles.lastSegment,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {href === null ? (
          <View accessible style={styles.row}>
            <EntryContent entry={entry} />
          </View>
        ) : (
          <Touchable onPress={() => router.push(href)} style={styles.row}>
            <EntryContent entry={entry} />
          </Touchable>
        )}
      </View>
    </>
  );
});

function EntryContent({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { icon, tone, title, detail } = describeLedgerEntry(entry, t);
  const state = getRechargeState(entry);
  const isVoid = state === 'rejected' || state === 'cancelled';
  const amountTone = state === 'confirmed' && entry.amount > 0 ? 'primary' : 'default';

  return (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="caption" tone="muted" numberOfLines={2}>
          {[formatDate(entry.settledAt ?? entry.createdAt), detail].filter(Boolean).join(' · ')}
        </Typography>
      </View>
      <View style={styles.amounts}>
        <Typography
          variant="heading"
          tone={isVoid ? 'muted' : amountTone}
          isTabular
          style={isVoid && styles.voidAmount}
        >
          {`${entry.amount < 0 ? '−' : '+'}${formatNumber(Math.abs(entry.amount))}`}
        </Typography>
        {state !== 'confirmed' && <Badge tone={tone} label={t(`wallet.rechargeState.${state}`)} />}
        {state === 'confirmed' && entry.balanceAfter !== null && (
          <Typography variant="caption" tone="muted" isTabular>
            {t('wallet.entry.balanceAfter', { amount: formatNumber(entry.balanceAfter) })}
          </Typography>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.sm },
  segment: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  lastSegment: {
    marginBottom: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  amounts: { alignItems: 'flex-end' },
  voidAmount: { textDecorationLine: 'line-through' },
});
