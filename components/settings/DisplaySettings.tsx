import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { SectionCard } from '@/components/ui/SectionCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGES } from '@/domain/catalog';
import { usePreferences } from '@/hooks/usePreferences';

const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const { themePreference, language, updatePreferences } = usePreferences();

  return (
    <SectionCard icon="contrast-outline" title={t('settings.display')}>
      <Field label={t('settings.theme')}>
        <SegmentedControl
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={themePreference}
          onChange={(value) => updatePreferences({ themePreference: value })}
        />
      </Field>
      <Field label={t('settings.language')}>
        <SegmentedControl
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={language}
          onChange={(value) => updatePreferences({ language: value })}
        />
      </Field>
    </SectionCard>
  );
}
