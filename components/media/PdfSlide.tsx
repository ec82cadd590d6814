import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpenPdf } from '@/hooks/useOpenPdf';
import { spacing } from '@/theme/tokens';

import type { CarouselItem } from './carousel-item';

export function PdfSlide({ item, style }: { item: CarouselItem; style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const openPdf = useOpenPdf();
  const fileName = item.fileName || t('catalog.mediaKind.floorplan');

  return (
    <View style={[styles.slide, { backgroundColor: colors.primaryTint }, style]}>
      <Typography variant="bodyStrong" align="center" numberOfLines={2}>
        {fileName}
      </Typography>
      {isOffline ? (
        <Typography variant="caption" tone="muted" align="center">
          {t('common.offline.actionDisabled')}
        </Typography>
      ) : (
        <Button
          size="compact"
          variant="solid"
          icon="document-text-outline"
          label={t('viewer.openPdf')}
          accessibilityLabel={t('viewer.openNamedPdf', { fileName })}
          isLoading={openPdf.isPending}
          onPress={() => openPdf.run(item.path, fileName)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, paddingHorizontal: 72 },
  // Keeps the button above the carousel's position label.
  button: { marginBottom: 56 },
});
