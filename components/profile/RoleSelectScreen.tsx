import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MetaItem } from '@/components/ui/MetaItem';
import { SwatchFan } from '@/components/ui/SwatchFan';
import { Typography } from '@/components/ui/Typography';
import { ROLES, type Category, type Role } from '@/domain/catalog';
import { useSignOut } from '@/hooks/useSignOut';
import { spacing } from '@/theme/tokens';

const ROLE_SWATCHES: Record<Role, Category[]> = {
  designer: ['lighting', 'flooring'],
  rep: ['stone', 'tile'],
};
const BENEFIT_KEYS = ['first', 'second', 'third'] as const;

export function RoleSelectScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <ScreenFrame
      header={
        <ScreenHeader leading="logo" title={t('profile.role.title')} caption={t('auth.step', { step: 2 })} />
      }
    >
      <ScreenScrollView>
        <View style={styles.intro}>
          <Typography variant="title" role="heading">
            {t('profile.role.question')}
          </Typography>
          <Typography tone="muted">{t('profile.role.permanent')}</Typography>
        </View>
        {ROLES.map((role) => (
          <RoleCard key={role} role={role} />
        ))}
        <Button
          variant="text"
          label={t('profile.role.otherAccount')}
          onPress={signOut.run}
          style={styles.signOut}
        />
      </ScreenScrollView>
    </ScreenFrame>
  );
}

function RoleCard({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push({ pathname: '/profile-setup', params: { role } })} style={styles.card}>
      <View style={styles.cardHeader}>
        <SwatchFan categories={ROLE_SWATCHES[role]} swatchWidth={52} />
        <View style={styles.cardTitles}>
          <Typography variant="heading">{t(`catalog.role.${role}`)}</Typography>
          <Typography variant="caption" tone="muted">
            {t(`profile.role.${role}.caption`)}
          </Typography>
        </View>
        <Icon name="chevron-forward" tone="muted" />
      </View>
      {BENEFIT_KEYS.map((key) => (
        <MetaItem
          key={key}
          icon="checkmark-circle-outline"
          tone="primary"
          label={t(`profile.role.${role}.${key}`)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingVertical: spacing.sm },
  card: { gap: spacing.sm },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  cardTitles: { flex: 1, gap: 2 },
  signOut: { alignSelf: 'center' },
});
