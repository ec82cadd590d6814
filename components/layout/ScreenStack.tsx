import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

/** A stack navigator whose screens draw their own headers. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      {children}
    </Stack>
  );
}
