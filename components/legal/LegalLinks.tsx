import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        icon="document-text-outline"
        tone="neutral"
        title={t('legal.terms.title')}
        onPress={() => router.push('/legal/terms')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        tone="neutral"
        title={t('legal.privacy.title')}
        onPress={() => router.push('/legal/privacy')}
      />
    </>
  );
}
