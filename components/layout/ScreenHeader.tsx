import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { sizes, spacing } from '@/theme/tokens';
import { navigateBack } from '@/utils/navigate-back';

interface ScreenHeaderProps {
  title: string;
  caption?: string;
  /** Tabs show the logo. Every other screen shows the back arrow. */
  leading?: 'logo' | 'back';
  right?: ReactNode;
}

export function ScreenHeader({ title, caption, leading = 'back', right }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top + spacing.sm, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {leading === 'logo' && <Logo />}
      {leading === 'back' && (
        <IconButton
          icon="arrow-back"
          iconSize={24}
          variant="plain"
          label={t('common.back')}
          onPress={navigateBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <Typography variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Typography>
        {caption ? (
          <Typography variant="caption" tone="muted" numberOfLines={1}>
            {caption}
          </Typography>
        ) : null}
      </View>
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
  },
  backButton: { marginHorizontal: -10 },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  right: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
