import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageTouchable } from '@/components/media/ImageTouchable';
import { StoredImage } from '@/components/media/StoredImage';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import type { ProductLine } from '@/domain/brand';
import { radius, spacing } from '@/theme/tokens';

interface ProductLineCardProps {
  productLine: ProductLine;
  onImagePress: (imagePath: string) => void;
}

export const ProductLineCard = memo(function ProductLineCard({
  productLine,
  onImagePress,
}: ProductLineCardProps): ReactNode {
  const { name, description, imagePath } = productLine;
  return (
    <Card style={styles.card}>
      {imagePath === null ? (
        <IconTile icon="layers-outline" />
      ) : (
        <ImageTouchable imagePath={imagePath} aria-label={name} onPress={() => onImagePress(imagePath)}>
          <StoredImage path={imagePath} style={styles.image} />
        </ImageTouchable>
      )}
      <View style={styles.texts}>
        <Typography variant="bodyStrong">{name}</Typography>
        {description !== '' && (
          <Typography variant="caption" tone="muted">
            {description}
          </Typography>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  image: { width: 76, height: 76, borderRadius: radius.md },
  texts: { flex: 1, gap: 2 },
});
