import { omit } from 'es-toolkit';
import { useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

// Each mounted screen has its own banner, and the toast renders above the navigator.
const useHeightsById = create<Record<string, number>>(() => ({}));

/** Returns the `onLayout` handler that records a banner's height until the banner unmounts. */
export function useBannerLayoutHandler(): (event: LayoutChangeEvent) => void {
  const id = useId();
  useEffect(() => () => useHeightsById.setState((heights) => omit(heights, [id]), true), [id]);
  return ({ nativeEvent }) => useHeightsById.setState({ [id]: nativeEvent.layout.height });
}

/** The height of the tallest mounted Offline banner, or 0 when there is none. */
export function useOfflineBannerHeight(): number {
  return useHeightsById((heights) => Math.max(0, ...Object.values(heights)));
}
