import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { SwatchFan } from '@/components/ui/SwatchFan';
import { Typography } from '@/components/ui/Typography';
import { openNewProject } from '@/utils/designer-routes';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHero({ unreadCount }: { unreadCount: number }): ReactNode {
  const { t } = useTranslation();
  const [hour, setHour] = useState(() => new Date().getHours());
  useFocusEffect(useCallback(() => setHour(new Date().getHours()), []));

  return (
    <HeroCard picture={<SwatchFan categories={['flooring', 'stone']} swatchWidth={66} />}>
      <Typography variant="caption" tone="onHeroMuted">
        {t(`projects.home.greeting.${getDayPeriod(hour)}`)}
      </Typography>
      <Typography variant="title" tone="onHero">
        {unreadCount === 0
          ? t('projects.home.invitation')
          : t('projects.home.newProposals', { count: unreadCount })}
      </Typography>
      <Button
        variant="onHero"
        size="compact"
        icon="add"
        label={t('projects.newProject')}
        onPress={openNewProject}
      />
    </HeroCard>
  );
}
