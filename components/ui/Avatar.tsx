import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { sizes, type Tone } from '@/theme/tokens';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Decorative: put the name beside it. */
export function Avatar({ name, tone = 'points', size = 42 }: AvatarProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: tints[tone] },
      ]}
    >
      <Typography variant={size > sizes.control ? 'heading' : 'label'} tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
