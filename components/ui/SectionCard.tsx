import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { spacing, type Tone } from '@/theme/tokens';

interface SectionCardProps {
  icon: IconName;
  title: string;
  caption?: string;
  tone?: Tone;
  isRequired?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** One section of a form or a detail screen. It puts a gap between its children. */
export function SectionCard({
  icon,
  title,
  caption,
  tone,
  isRequired = false,
  trailing,
  children,
}: SectionCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Typography variant="heading" role="heading">
            {isRequired ? `${title} *` : title}
          </Typography>
          {caption ? (
            <Typography variant="caption" tone="muted">
              {caption}
            </Typography>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
