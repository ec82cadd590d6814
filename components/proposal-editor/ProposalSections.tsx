import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentsField } from '@/components/attachments/AttachmentsField';
import { CategoryField } from '@/components/form/CategoryField';
import { TagField } from '@/components/form/TagField';
import { TextField } from '@/components/form/TextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionCard } from '@/components/ui/SectionCard';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Category } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { getRequirement, type Project } from '@/domain/project';
import type { AttachmentEditor } from '@/hooks/useAttachmentEditor';
import { useBrands } from '@/hooks/useBrands';
import type { ProposalControl } from '@/hooks/useProposalForm';
import { useQuoteText } from '@/hooks/useQuoteText';

interface ProductSectionProps {
  control: ProposalControl;
  project: Project | null;
  categories: readonly Category[];
}

export function ProductSection({ control, project, categories }: ProductSectionProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'proposalEditor.product' });
  const { formatRequirement } = useQuoteText();
  const category = useWatch({ control, name: 'category' });
  const requirement = project && category && getRequirement(project, category);
  const requirementText =
    requirement && [formatRequirement(requirement), requirement.location].filter(Boolean).join(' · ');

  return (
    <SectionCard icon="layers-outline" title={t('title')}>
      <CategoryField
        control={control}
        name="category"
        label={t('category')}
        categories={categories}
        hint={requirementText ? t('requirement', { requirement: requirementText }) : undefined}
        isRequired
      />
      <TextField
        control={control}
        name="brand"
        label={t('brand')}
        placeholder={t('brandPlaceholder')}
        autoCorrect={false}
        isRequired
      />
      <BrandSuggestions control={control} />
      <TextField
        control={control}
        name="productName"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        isRequired
      />
      <TextField
        control={control}
        name="spec"
        label={t('spec')}
        placeholder={t('specPlaceholder')}
        lengthLimit={LIMITS.specLength}
        multiline
      />
      <TagField control={control} name="options" label={t('options')} placeholder={t('optionsPlaceholder')} />
    </SectionCard>
  );
}

/** The brands that the rep has linked to their profile. */
function BrandSuggestions({ control }: { control: ProposalControl }): ReactNode {
  const { brandIds } = useCurrentUser();
  const { data: brands = [] } = useBrands();
  const { field } = useController({ control, name: 'brand' });
  const linkedBrands = brands.filter(({ id }) => brandIds.includes(id));
  if (linkedBrands.length === 0) return null;

  return (
    <ChipRow>
      {linkedBrands.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={name === field.value} onPress={() => field.onChange(name)} />
      ))}
    </ChipRow>
  );
}

export function ImagesSection({ editor }: { editor: AttachmentEditor }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'proposalEditor.images' });
  return (
    <SectionCard
      icon="images-outline"
      title={t('title')}
      caption={t('caption', { fileCount: editor.attachments.length, maxCount: editor.maxCount })}
    >
      <AttachmentsField editor={editor} label={t('title')} />
    </SectionCard>
  );
}

export function MessageSection({ control }: { control: ProposalControl }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'proposalEditor.message' });
  return (
    <SectionCard icon="chatbubble-ellipses-outline" title={t('title')}>
      <TextField
        control={control}
        name="message"
        label={t('label')}
        placeholder={t('placeholder')}
        lengthLimit={LIMITS.messageLength}
        multiline
      />
    </SectionCard>
  );
}
