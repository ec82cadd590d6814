import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { typography, type ForegroundTone, type TypographyVariant } from '@/theme/tokens';

export interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  tone?: ForegroundTone;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width, for prices and counts. */
  isTabular?: boolean;
}

export function Typography({
  variant = 'body',
  tone = 'default',
  align,
  isTabular = false,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const { foregrounds } = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        typography[variant],
        { color: foregrounds[tone], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
