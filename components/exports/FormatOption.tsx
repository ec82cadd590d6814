import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import type { ExportFormat } from '@/domain/export-table';
import { radius, spacing } from '@/theme/tokens';

export const FORMAT_ICONS = { pdf: 'document-text-outline', xlsx: 'grid-outline' } as const;

interface FormatOptionProps {
  format: ExportFormat;
  isSelected: boolean;
  /** Disables the option, and replaces its caption. */
  disabledReason: string | null;
  onSelect: () => void;
}

export function FormatOption({ format, isSelected, disabledReason, onSelect }: FormatOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={FORMAT_ICONS[format]}
      title={t(`exports.format.${format}.title`)}
      caption={disabledReason ?? t(`exports.format.${format}.caption`)}
      isDisabled={disabledReason !== null}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          tone={isSelected ? 'primary' : 'muted'}
        />
      }
      onPress={onSelect}
      style={[styles.option, { borderColor: isSelected ? colors.primary : colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.lg,
  },
});
