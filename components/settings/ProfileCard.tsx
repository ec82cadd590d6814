import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CategorySwatchStack } from '@/components/ui/CategorySwatchStack';
import { Icon } from '@/components/ui/Icon';
import { MetaItem } from '@/components/ui/MetaItem';
import { Typography } from '@/components/ui/Typography';
import { useSession } from '@/contexts/SessionContext';
import { spacing } from '@/theme/tokens';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  if (session.phase !== 'ready') return null;
  const { user, account } = session;

  return (
    <Card
      accessibilityLabel={`${t('profile.editTitle')}, ${user.displayName}`}
      onPress={() => router.push('/profile')}
      style={styles.card}
    >
      <View style={styles.row}>
        <Avatar name={user.displayName} tone="primary" size={56} />
        <View style={styles.titles}>
          <Typography variant="heading" numberOfLines={2}>
            {user.displayName}
          </Typography>
          <Typography variant="caption" tone="muted" numberOfLines={2}>
            {user.company}
          </Typography>
          <Typography variant="caption" tone="muted" numberOfLines={1}>
            {account.email}
          </Typography>
        </View>
        <Icon name="create-outline" tone="primary" size={22} />
      </View>
      <View style={styles.row}>
        {user.role === 'rep' && <CategorySwatchStack categories={user.categories} />}
        <MetaItem
          icon="location-outline"
          numberOfLines={1}
          label={user.regions.map((region) => t(`catalog.region.${region}`)).join(', ')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
