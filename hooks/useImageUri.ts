import { useEffect, useState } from 'react';

import { useBindings } from '@/contexts/BindingsContext';
import { getImageUri } from '@/services/media-uri';

import { useIsOffline } from './useIsOffline';

/** The URI of the stored image at `path`: `undefined` while it is requested, `null` when it cannot be had. */
export function useImageUri(path: string | null): string | null | undefined {
  const { mediaStore } = useBindings();
  const isOffline = useIsOffline();
  const [result, setResult] = useState<{ path: string; uri: string | null } | null>(null);

  // `isOffline` is a dependency so that reconnecting requests the URI again.
  useEffect(() => {
    if (path === null) return undefined;
    let isCurrent = true;
    void getImageUri(mediaStore, path)
      .catch(() => null)
      .then((uri) => {
        if (!isCurrent) return;
        // A failed request keeps the earlier URI of `path`, so losing the connection does not blank a shown image.
        setResult((previous) => (uri === null && previous?.path === path ? previous : { path, uri }));
      });
    return () => {
      isCurrent = false;
    };
  }, [mediaStore, path, isOffline]);

  if (path === null) return null;
  return result?.path === path ? result.uri : undefined;
}
