import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { PROPOSAL_SORTS, type ProposalSort } from '@/domain/quote-comparison';
import { sizes, spacing } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

const SORT_ICONS = {
  newest: 'time-outline',
  unitPrice: 'pricetag-outline',
  comparableCost: 'calculator-outline',
  deliveryDate: 'cube-outline',
} as const;

interface ProposalListToolbarProps {
  sort: ProposalSort;
  onSortChange: (sort: ProposalSort) => void;
  isLikedOnly: boolean;
  onLikedOnlyChange: (isLikedOnly: boolean) => void;
}

export function ProposalListToolbar({
  sort,
  onSortChange,
  isLikedOnly,
  onLikedOnlyChange,
}: ProposalListToolbarProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sortLabel = t(`proposals.sorts.${sort}`);
  const likedTone = isLikedOnly ? 'like' : 'muted';

  function toggleLikedOnly(): void {
    playSelectionHaptic();
    onLikedOnlyChange(!isLikedOnly);
  }

  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-label={t('proposals.currentSort', { sort: sortLabel })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.control}
      >
        <Icon name="swap-vertical-outline" size={16} />
        <Typography variant="label">{sortLabel}</Typography>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={t('proposals.likedOnly')}
        aria-checked={isLikedOnly}
        onPress={toggleLikedOnly}
        style={styles.control}
      >
        <Icon name={isLikedOnly ? 'heart' : 'heart-outline'} size={16} tone={likedTone} />
        <Typography variant="label" tone={likedTone}>
          {t('proposals.likedOnly')}
        </Typography>
      </Touchable>
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('proposals.sortBy')}
        actions={PROPOSAL_SORTS.map((option) => ({
          label: t(`proposals.sorts.${option}`),
          caption: t(`proposals.sortCaptions.${option}`),
          icon: SORT_ICONS[option],
          isSelected: option === sort,
          onPress: () => onSortChange(option),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  control: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
