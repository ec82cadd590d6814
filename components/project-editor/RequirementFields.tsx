import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { UnitToggle } from '@/components/form/UnitToggle';
import { CategorySwatch } from '@/components/ui/CategorySwatch';
import { Divider } from '@/components/ui/Divider';
import { Typography } from '@/components/ui/Typography';
import { QUANTITY_UNITS, type Category, type QuantityUnit } from '@/domain/catalog';
import { getDefaultLossText } from '@/domain/project-form';
import type { ProjectForm } from '@/hooks/useProjectForm';
import { spacing } from '@/theme/tokens';

/** How much of one category the project needs, and where. */
export function RequirementFields({ form, category }: { form: ProjectForm; category: Category }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const path = `quantityRequirements.${category}` as const;
  const [unit, lossText] = useWatch({ control, name: [`${path}.unit`, `${path}.lossPercent`] });
  const categoryName = t(`catalog.category.${category}`);
  const quantityLabel = t(unit === 'ea' ? 'projectEditor.materials.count' : 'projectEditor.materials.area');
  const lossLabel = t('projectEditor.materials.loss');
  const locationLabel = t('projectEditor.materials.location');

  function changeUnit(selectedUnit: QuantityUnit): void {
    if (lossText === getDefaultLossText(unit))
      setValue(`${path}.lossPercent`, getDefaultLossText(selectedUnit));
    setValue(`${path}.unit`, selectedUnit);
  }

  return (
    <>
      <Divider />
      <View style={styles.heading}>
        <CategorySwatch category={category} shape="square" />
        <Typography variant="bodyStrong" role="heading">
          {categoryName}
        </Typography>
      </View>
      <TextField
        control={control}
        name={`${path}.quantity`}
        label={quantityLabel}
        accessibilityLabel={`${categoryName}: ${quantityLabel}`}
        placeholder={t('projectEditor.materials.optional')}
        keyboardType={unit === 'ea' ? 'number-pad' : 'decimal-pad'}
        suffix={<UnitToggle label={categoryName} units={QUANTITY_UNITS} value={unit} onChange={changeUnit} />}
      />
      <View style={styles.row}>
        <TextField
          control={control}
          name={`${path}.location`}
          label={locationLabel}
          accessibilityLabel={`${categoryName}: ${locationLabel}`}
          placeholder={t('projectEditor.materials.locationPlaceholder')}
          style={styles.location}
        />
        <TextField
          control={control}
          name={`${path}.lossPercent`}
          label={lossLabel}
          accessibilityLabel={`${categoryName}: ${lossLabel}`}
          keyboardType="decimal-pad"
          suffix="%"
          style={styles.loss}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  location: { flex: 2 },
  loss: { flex: 1 },
});
