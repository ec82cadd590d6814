import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

interface PhotoLabelProps {
  label: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A dark pill that stays readable over any photograph, such as "Perspective · 1 / 6". */
export function PhotoLabel({ label, icon, style }: PhotoLabelProps): ReactNode {
  const { colors } = useTheme();
  if (label === '') return null;
  return (
    <View style={[styles.pill, { backgroundColor: colors.photoScrim }, style]}>
      {icon && <Icon name={icon} size={14} tone="onPhoto" />}
      <Typography
        variant="captionStrong"
        tone="onPhoto"
        isTabular
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.text}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
