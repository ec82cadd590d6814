import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategorySwatch } from '@/components/ui/CategorySwatch';
import { Fact } from '@/components/ui/Fact';
import { ListRow } from '@/components/ui/ListRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { Tag } from '@/components/ui/Tag';
import { Typography } from '@/components/ui/Typography';
import type { Category } from '@/domain/catalog';
import { getRequirement, type ProjectContent } from '@/domain/project';
import { useProjectText } from '@/hooks/useProjectText';
import { useQuoteText } from '@/hooks/useQuoteText';

interface ProjectBriefProps {
  project: ProjectContent;
  /** Shown at the end of a category's row, such as its proposal count. */
  renderCategoryTrailing?: (category: Category) => ReactNode;
}

/** What the designer asks for, as sibling cards for a parent that sets the gap. */
export function ProjectBrief({ project, renderCategoryTrailing }: ProjectBriefProps): ReactNode {
  const { t } = useTranslation();
  const { formatArea, formatSchedule, formatBudget } = useProjectText();
  const { formatRequirement } = useQuoteText();

  function describeRequirement(category: Category): string {
    const requirement = getRequirement(project, category);
    if (requirement === null) return t('quotes.noQuantity');
    return [formatRequirement(requirement), requirement.location].filter(Boolean).join(' · ');
  }

  return (
    <>
      {project.categories.length > 0 && (
        <SectionCard icon="color-palette-outline" title={t('projects.brief.materials')}>
          <View>
            {project.categories.map((category) => (
              <ListRow
                key={category}
                leading={<CategorySwatch category={category} shape="square" size={42} />}
                title={t(`catalog.category.${category}`)}
                caption={describeRequirement(category)}
                trailing={renderCategoryTrailing?.(category)}
              />
            ))}
          </View>
        </SectionCard>
      )}
      <SectionCard icon="business-outline" title={t('projects.brief.overview')}>
        <Fact label={t('projects.brief.area')} text={formatArea(project)} />
        <Fact label={t('projects.brief.schedule')} text={formatSchedule(project)} />
        <Fact label={t('projects.brief.budget')} text={formatBudget(project)} />
        {project.preferredBrands.length > 0 && (
          <Fact label={t('projects.brief.preferredBrands')}>
            {project.preferredBrands.map((brand) => (
              <Tag key={brand} label={brand} tone="primary" />
            ))}
          </Fact>
        )}
      </SectionCard>
      {project.notes !== '' && (
        <SectionCard icon="document-text-outline" title={t('projects.brief.notes')}>
          <Typography selectable>{project.notes}</Typography>
        </SectionCard>
      )}
    </>
  );
}
