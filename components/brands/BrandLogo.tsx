import type { ReactNode } from 'react';

import { StoredImage } from '@/components/media/StoredImage';
import { Avatar } from '@/components/ui/Avatar';
import type { Brand } from '@/domain/brand';

/** Decorative. Without a logo it shows the brand's initials. */
export function BrandLogo({ brand, size = 42 }: { brand: Brand; size?: number }): ReactNode {
  return (
    <StoredImage
      path={brand.logoPath}
      contentFit="contain"
      fallback={<Avatar name={brand.name} size={size} />}
      style={{ width: size, height: size, borderRadius: size / 3 }}
    />
  );
}
