import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DetailPlaceholder } from '@/components/data/DetailPlaceholder';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailFrame } from '@/components/layout/DetailFrame';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Brand } from '@/domain/brand';
import { withData } from '@/hooks/loadable';
import { useBrands } from '@/hooks/useBrands';
import { useToggleBrandLink } from '@/hooks/useToggleBrandLink';
import { navigateBack } from '@/utils/navigate-back';

import { BrandDetails } from './BrandDetails';

export function BrandScreen({ brandId }: { brandId: string }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const brands = useBrands();
  const brand = brands.data?.find(({ id }) => id === brandId);

  if (brand === undefined)
    return (
      <DetailPlaceholder
        loadable={withData(brands, null)}
        unavailable={
          <EmptyState
            icon="grid-outline"
            tone="neutral"
            title={t('brands.gone.title')}
            action={{ label: t('brands.gone.action'), onPress: navigateBack }}
          />
        }
      />
    );
  return (
    <DetailFrame
      title={brand.name}
      banner={<ConnectionBanner loadable={brands} />}
      footer={role === 'rep' && <BrandLinkBar brand={brand} />}
    >
      {(scrollProps) => <BrandDetails brand={brand} scrollProps={scrollProps} />}
    </DetailFrame>
  );
}

function BrandLinkBar({ brand }: { brand: Brand }): ReactNode {
  const { t } = useTranslation();
  const { isLinked, disabledReason, isPending, run } = useToggleBrandLink(brand);
  return (
    <ActionBar hint={disabledReason ?? t('brands.linkHint')}>
      <Button
        variant={isLinked ? 'outline' : undefined}
        icon={isLinked ? 'unlink-outline' : 'link-outline'}
        label={t(isLinked ? 'brands.unlink' : 'brands.link')}
        isDisabled={disabledReason !== null}
        isLoading={isPending}
        onPress={() => run()}
      />
    </ActionBar>
  );
}
