import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { QuantityUnit } from '@/domain/catalog';
import { radius, sizes } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

interface UnitToggleProps<Unit extends QuantityUnit> {
  /** The label of the field whose unit this is. */
  label: string;
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

/** Chooses the unit of a number field. Pass it as that field's `suffix`. */
export function UnitToggle<Unit extends QuantityUnit>({
  label,
  units,
  value,
  onChange,
}: UnitToggleProps<Unit>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getName = (unit: QuantityUnit): string => t(`catalog.unit.${unit}`);
  const getSymbol = (unit: QuantityUnit): string => t(`catalog.unitSymbol.${unit}`);
  return (
    <View role="radiogroup" style={styles.row}>
      {units.map((unit) => (
        <Touchable
          key={unit}
          role="radio"
          aria-checked={unit === value}
          aria-label={`${label}: ${getName(unit)}`}
          onPress={() => {
            playSelectionHaptic();
            onChange(unit);
          }}
          style={[
            styles.option,
            unit === value && { backgroundColor: colors.surface, borderColor: colors.primary },
            unit !== value && { borderColor: colors.transparent },
          ]}
        >
          <Typography variant="label" tone={unit === value ? 'primary' : 'muted'}>
            {getSymbol(unit)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
  },
});
