import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { sizes, spacing, type Tone } from '@/theme/tokens';

export interface ListRowProps extends Pick<
  TouchableProps,
  'style' | 'testID' | 'accessibilityLabel' | 'role' | 'aria-checked'
> {
  title: string;
  caption?: string;
  icon?: IconName;
  /** The icon tile's tone. `danger` also colours the title. */
  tone?: Tone;
  /** Replaces the icon tile with a thumbnail or an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** By default, a pressable row without `trailing` has a chevron. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Cuts the title and the caption to this many lines each. */
  maxLines?: number;
}

/** It has no horizontal padding: place it in a card or a sheet. */
export function ListRow({
  title,
  caption,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && trailing === undefined,
  isDisabled = false,
  maxLines,
  style,
  ...viewProps
}: ListRowProps): ReactNode {
  const enabledTitleTone = tone === 'danger' ? 'danger' : 'default';
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />)}
      <View style={styles.titles}>
        <Typography
          variant="bodyStrong"
          numberOfLines={maxLines}
          tone={isDisabled ? 'muted' : enabledTitleTone}
        >
          {title}
        </Typography>
        {caption ? (
          <Typography variant="caption" numberOfLines={maxLines} tone="muted">
            {caption}
          </Typography>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );

  if (!onPress)
    return (
      <View {...viewProps} style={[styles.row, style]}>
        {content}
      </View>
    );
  return (
    <Touchable {...viewProps} onPress={onPress} disabled={isDisabled} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
