import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BrandScreen } from '@/components/brands/BrandScreen';

export default function BrandRoute(): ReactNode {
  const { brandId } = useLocalSearchParams<{ brandId: string }>();
  return <BrandScreen key={brandId} brandId={brandId} />;
}
