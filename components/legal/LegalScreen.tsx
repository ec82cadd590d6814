import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { LIMITS } from '@/domain/limits';
import { spacing } from '@/theme/tokens';

const SECTION_KEYS = {
  terms: ['service', 'accounts', 'content', 'points', 'refunds', 'conduct', 'closing'],
  privacy: ['collected', 'purposes', 'visibility', 'processors', 'retention', 'device', 'rights'],
} as const;

export function LegalScreen({ document }: { document: keyof typeof SECTION_KEYS }): ReactNode {
  const { t } = useTranslation();

  return (
    <ScreenFrame header={<ScreenHeader title={t(`legal.${document}.title`)} caption={t('common.appName')} />}>
      <ScreenScrollView>
        {SECTION_KEYS[document].map((key, index) => (
          <Card key={key} style={styles.section}>
            <Typography
              variant="heading"
              role="heading"
            >{`${index + 1}. ${t(`legal.sections.${key}.title`)}`}</Typography>
            <Typography selectable>{t(`legal.sections.${key}.body`, { replace: LIMITS })}</Typography>
          </Card>
        ))}
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
