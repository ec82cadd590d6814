import { intersection } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MultiCategoryField } from '@/components/form/CategoryField';
import { SectionCard } from '@/components/ui/SectionCard';
import type { Category } from '@/domain/catalog';
import type { ProjectForm } from '@/hooks/useProjectForm';

import { RequirementFields } from './RequirementFields';

interface MaterialsSectionProps {
  form: ProjectForm;
  categoriesInUse: readonly Category[];
}

export function MaterialsSection({ form, categoriesInUse }: MaterialsSectionProps): ReactNode {
  const { t } = useTranslation();
  const categories = useWatch({ control: form.control, name: 'categories' });
  // A category that was deselected before its first proposal arrived can be selected again.
  const lockedCategories = intersection(categories, categoriesInUse);

  return (
    <SectionCard
      icon="color-palette-outline"
      title={t('projectEditor.materials.title')}
      caption={t('projectEditor.materials.caption')}
      isRequired
    >
      <MultiCategoryField
        control={form.control}
        name="categories"
        label={t('projectEditor.materials.categories')}
        isLabelHidden
        disabledCategories={lockedCategories}
        hint={lockedCategories.length > 0 ? t('projectEditor.materials.locked') : undefined}
      />
      {categories.map((category) => (
        <RequirementFields key={category} form={form} category={category} />
      ))}
    </SectionCard>
  );
}
