import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentsField } from '@/components/attachments/AttachmentsField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { MoneyField } from '@/components/form/MoneyField';
import { RegionField } from '@/components/form/RegionField';
import { TagField } from '@/components/form/TagField';
import { TextField } from '@/components/form/TextField';
import { MetaItem } from '@/components/ui/MetaItem';
import { SectionCard } from '@/components/ui/SectionCard';
import { PDF_LIMIT_MEGABYTES } from '@/domain/attachment';
import { LIMITS } from '@/domain/limits';
import type { AttachmentEditor } from '@/hooks/useAttachmentEditor';
import type { ProjectControl } from '@/hooks/useProjectForm';

interface SectionProps {
  control: ProjectControl;
}

export function BasicsSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'projectEditor.basics' });
  return (
    <SectionCard icon="business-outline" title={t('title')} caption={t('caption')}>
      <TextField
        control={control}
        name="title"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        lengthLimit={LIMITS.titleLength}
        isRequired
      />
      <RegionField control={control} name="region" label={t('region')} isRequired />
      <TextField
        control={control}
        name="areaText"
        label={t('area')}
        placeholder={t('areaPlaceholder')}
        hint={t('areaHint')}
        returnKeyType="done"
      />
    </SectionCard>
  );
}

export function MediaSection({ editor }: { editor: AttachmentEditor }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'projectEditor.media' });
  const { attachments, maxCount } = editor;
  return (
    <SectionCard
      icon="images-outline"
      title={t('title')}
      caption={t('caption', { fileCount: attachments.length, maxCount, megabytes: PDF_LIMIT_MEGABYTES })}
      isRequired
    >
      <AttachmentsField editor={editor} label={t('title')} hasKinds />
      <MetaItem icon="eye-off-outline" label={t('titleBlock')} />
    </SectionCard>
  );
}

export function BudgetSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'projectEditor.budget' });
  return (
    <SectionCard icon="cash-outline" title={t('title')} caption={t('caption')}>
      <FieldRow>
        <MoneyField control={control} name="budgetMin" label={t('min')} placeholder={t('minPlaceholder')} />
        <MoneyField
          control={control}
          name="budgetMax"
          label={t('max')}
          placeholder={t('maxPlaceholder')}
          returnKeyType="done"
        />
      </FieldRow>
    </SectionCard>
  );
}

export function ScheduleSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'projectEditor.schedule' });
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <SectionCard icon="calendar-outline" title={t('title')}>
      <FieldRow>
        <DateField control={control} name="startDate" label={t('start')} placeholder={t('placeholder')} />
        <DateField
          control={control}
          name="endDate"
          label={t('end')}
          placeholder={t('placeholder')}
          minimumDate={startDate ?? undefined}
        />
      </FieldRow>
    </SectionCard>
  );
}

export function PreferencesSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'projectEditor.details' });
  return (
    <SectionCard icon="sparkles-outline" title={t('title')}>
      <TagField
        control={control}
        name="preferredBrands"
        label={t('brands')}
        placeholder={t('brandsPlaceholder')}
      />
      <TextField
        control={control}
        name="notes"
        label={t('notes')}
        placeholder={t('notesPlaceholder')}
        lengthLimit={LIMITS.notesLength}
        multiline
      />
    </SectionCard>
  );
}
