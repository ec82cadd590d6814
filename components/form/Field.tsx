import { use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle, type ViewInstance } from 'react-native';

import { InvalidFieldsContext } from '@/components/form/FormScrollView';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/tokens';
import { formatValidationMessage } from '@/utils/format-error';

export interface FieldProps {
  label: string;
  /** For a field whose section title already names it. Screen readers still get the label. */
  isLabelHidden?: boolean;
  isRequired?: boolean;
  hint?: string;
  /** A form error's `message`, as made by `encodeValidationMessage`. It replaces the hint. */
  error?: string;
  /** Shown at the right of the label, such as a character counter. */
  labelAccessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Labels any control and shows its error. While it has an error, a failed submit can scroll to it. */
export function Field({
  label,
  isLabelHidden = false,
  isRequired = false,
  hint,
  error,
  labelAccessory,
  style,
  children,
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  const viewRef = useRef<ViewInstance>(null);
  const invalidFields = use(InvalidFieldsContext);
  const errorText = error === undefined ? null : formatValidationMessage(error, t);
  const announcement = errorText === null ? null : `${label}: ${errorText}`;
  useAnnouncement(announcement);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || announcement === null) return undefined;
    invalidFields?.set(view, announcement);
    return () => {
      invalidFields?.delete(view);
    };
  }, [invalidFields, announcement]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Typography variant="label" style={styles.text}>
            {isRequired ? `${label} *` : label}
          </Typography>
          {labelAccessory}
        </View>
      )}
      {children}
      {errorText !== null && (
        <View style={styles.errorRow}>
          <Icon name="alert-circle" size={16} tone="danger" />
          <Typography variant="caption" tone="danger" role="alert" style={styles.text}>
            {errorText}
          </Typography>
        </View>
      )}
      {errorText === null && hint ? (
        <Typography variant="caption" tone="muted">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  errorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
