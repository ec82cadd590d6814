import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChipsField, type ChoiceOption } from '@/components/form/ChoiceChipsField';
import { MultiChoiceChipsField } from '@/components/form/MultiChoiceChipsField';
import type { ControlledFieldProps } from '@/components/form/useField';
import { CategorySwatch } from '@/components/ui/CategorySwatch';
import { CATEGORIES, type Category } from '@/domain/catalog';

interface CategoryOptionProps {
  /** The categories to offer. The default is all. */
  categories?: readonly Category[];
  disabledCategories?: readonly Category[];
}

function useCategoryOptions({
  categories = CATEGORIES,
  disabledCategories = [],
}: CategoryOptionProps): ChoiceOption<Category>[] {
  const { t } = useTranslation();
  return categories.map((category) => ({
    value: category,
    label: t(`catalog.category.${category}`),
    swatch: <CategorySwatch category={category} />,
    isDisabled: disabledCategories.includes(category),
  }));
}

export function CategoryField<TValues extends FieldValues, TOutput>(
  props: ControlledFieldProps<TValues, TOutput, Category | null> & CategoryOptionProps,
): ReactNode {
  return <ChoiceChipsField<TValues, TOutput, Category> {...props} options={useCategoryOptions(props)} />;
}

export function MultiCategoryField<TValues extends FieldValues, TOutput>(
  props: ControlledFieldProps<TValues, TOutput, Category[]> & CategoryOptionProps,
): ReactNode {
  return <MultiChoiceChipsField<TValues, TOutput, Category> {...props} options={useCategoryOptions(props)} />;
}
