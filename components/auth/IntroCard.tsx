import type { ReactNode } from 'react';

import { HeroCard } from '@/components/ui/HeroCard';
import { SwatchFan } from '@/components/ui/SwatchFan';
import { Typography } from '@/components/ui/Typography';

export function IntroCard({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <HeroCard picture={<SwatchFan categories={['flooring', 'stone']} swatchWidth={64} />}>
      <Typography variant="heading" tone="onHero">
        {title}
      </Typography>
      <Typography variant="caption" tone="onHeroMuted">
        {message}
      </Typography>
    </HeroCard>
  );
}
