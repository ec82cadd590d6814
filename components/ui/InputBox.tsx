import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextInputInstance } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { InputFrame } from '@/components/ui/InputFrame';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { spacing, typography } from '@/theme/tokens';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  ref?: Ref<TextInputInstance>;
  icon?: IconName;
  /** A unit, or a control 44 wide, after the text. */
  suffix?: ReactNode;
  isInvalid?: boolean;
  /** Use `surface` when the box lies directly on the screen's background. */
  background?: 'input' | 'surface';
}

/** The text box without a form binding. It takes no `maxLength`, which would break Hangul composition. */
export function InputBox({
  icon,
  suffix,
  isInvalid = false,
  background = 'input',
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame background={background} isActive={isFocused} isInvalid={isInvalid}>
      {icon && <Icon name={icon} tone="muted" />}
      <TextInput
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.heroEnd}
        keyboardAppearance={scheme}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      />
      {typeof suffix === 'string' ? (
        <Typography tone="muted" style={styles.unit}>
          {suffix}
        </Typography>
      ) : (
        suffix
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: spacing.sm },
});
