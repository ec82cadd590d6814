import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { getExistingBrandIds, isBrandLinkable, type Brand } from '@/domain/brand';
import { LIMITS } from '@/domain/limits';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useBrands } from './useBrands';
import { useIsOffline } from './useIsOffline';
import { useUpdateUser } from './useProfileRequests';

interface BrandLinkToggle extends AsyncAction<[]> {
  isLinked: boolean;
  /** The user text for why the link cannot be changed now. */
  disabledReason: string | null;
}

/** Links `brand` to the signed-in rep's profile, or unlinks it. */
export function useToggleBrandLink(brand: Brand): BrandLinkToggle {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const rep = useCurrentUser();
  const brands = useBrands();
  // A saved copy of the gallery may lack a brand that still exists.
  const linkedIds =
    brands.isFresh && brands.data ? getExistingBrandIds(rep.brandIds, brands.data) : rep.brandIds;
  const isLinked = linkedIds.includes(brand.id);

  function getDisabledReason(): string | null {
    if (isOffline) return t('common.offline.actionDisabled');
    if (!isBrandLinkable(brand)) return t('brands.notLinkable');
    const isFull = !isLinked && linkedIds.length >= LIMITS.linkedBrandCount;
    return isFull ? t('brands.linkLimit', { limit: LIMITS.linkedBrandCount }) : null;
  }

  const action = useAsyncAction(async () => {
    await updateUser({ brandIds: xor(linkedIds, [brand.id]) });
    showToast({ message: t(isLinked ? 'brands.unlinked' : 'brands.linked', { name: brand.name }) });
  });
  return { ...action, isLinked, disabledReason: getDisabledReason() };
}
