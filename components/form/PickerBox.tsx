import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { InputFrame } from '@/components/ui/InputFrame';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/tokens';

interface PickerBoxProps {
  label: string;
  icon: IconName;
  /** The chosen value as text, or `null` to show the placeholder. */
  valueText: string | null;
  placeholder: string;
  isOpen: boolean;
  isInvalid: boolean;
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** A box that looks like a text input and opens a picker. */
export function PickerBox({
  label,
  icon,
  valueText,
  placeholder,
  isOpen,
  isInvalid,
  onPress,
  onClear,
}: PickerBoxProps): ReactNode {
  const { t } = useTranslation();
  const isClearable = valueText !== null && onClear !== undefined;
  return (
    <InputFrame isActive={isOpen} isInvalid={isInvalid}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        aria-expanded={isOpen}
        onPress={onPress}
        style={styles.button}
      >
        {!isClearable && <Icon name={icon} tone="muted" />}
        <Typography tone={valueText === null ? 'muted' : 'default'} style={styles.text}>
          {valueText ?? placeholder}
        </Typography>
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          variant="plain"
          tone="muted"
          label={t('common.form.clearField', { label })}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  clearButton: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
