import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radius, sizes, spacing } from '@/theme/tokens';

interface InputFrameProps {
  isActive: boolean;
  isInvalid: boolean;
  background?: 'input' | 'surface';
  children: ReactNode;
}

/** The outline that text boxes and pickers share. */
export function InputFrame({
  isActive,
  isInvalid,
  background = 'input',
  children,
}: InputFrameProps): ReactNode {
  const { colors } = useTheme();
  const validBorderColor = isActive ? colors.primary : colors.border;
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors[background], borderColor: isInvalid ? colors.danger : validBorderColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
