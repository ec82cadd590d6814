import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BrandPickerField } from '@/components/brands/BrandPickerField';
import { MultiCategoryField } from '@/components/form/CategoryField';
import { Field } from '@/components/form/Field';
import { RegionChips } from '@/components/form/RegionChips';
import { MultiRegionField } from '@/components/form/RegionField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { SectionCard } from '@/components/ui/SectionCard';
import type { Role } from '@/domain/catalog';
import type { ProfileFormOutput, ProfileFormValues } from '@/domain/profile-form';

type ProfileControl = Control<ProfileFormValues, unknown, ProfileFormOutput>;

/** The fields that Profile Setup and Edit Profile share. */
export function ProfileFields({ control, role }: { control: ProfileControl; role: Role }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SectionCard icon="person-outline" title={t('profile.about')}>
        <TextField
          control={control}
          name="displayName"
          label={t('profile.displayName')}
          isRequired
          autoComplete="name"
        />
        <TextField
          control={control}
          name="company"
          label={t('profile.company')}
          isRequired
          autoComplete="organization"
        />
        <TextField
          control={control}
          name="phone"
          label={t('profile.phone')}
          placeholder={t('profile.phonePlaceholder')}
          keyboardType="phone-pad"
          autoComplete="tel"
          returnKeyType="done"
        />
        <Notice
          icon={role === 'rep' ? 'eye-outline' : 'lock-closed-outline'}
          tone={role === 'rep' ? 'info' : 'primary'}
          message={t(`profile.visibility.${role}`)}
        />
      </SectionCard>
      {role === 'rep' ? <RepFields control={control} /> : <DesignerRegionSection control={control} />}
    </>
  );
}

function RepFields({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionCard
        icon="color-palette-outline"
        title={t('profile.categories')}
        caption={t('profile.categoriesCaption')}
        isRequired
      >
        <MultiCategoryField
          control={control}
          name="categories"
          label={t('profile.categories')}
          isLabelHidden
        />
      </SectionCard>
      <SectionCard
        icon="location-outline"
        title={t('profile.regions')}
        caption={t('profile.regionsCaption')}
        isRequired
      >
        <MultiRegionField control={control} name="regions" label={t('profile.regions')} isLabelHidden />
      </SectionCard>
      <SectionCard icon="pricetags-outline" title={t('profile.brands')} caption={t('profile.brandsCaption')}>
        <BrandPickerField control={control} name="brandIds" label={t('profile.brands')} isLabelHidden />
      </SectionCard>
    </>
  );
}

/** A designer has one region, stored as a list of one. */
function DesignerRegionSection({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'regions' });
  return (
    <SectionCard
      icon="location-outline"
      title={t('profile.region')}
      caption={t('profile.regionCaption')}
      isRequired
    >
      <Field label={t('profile.region')} isLabelHidden error={fieldState.error?.message}>
        <RegionChips value={field.value[0] ?? null} onChange={(region) => field.onChange([region])} />
      </Field>
    </SectionCard>
  );
}
