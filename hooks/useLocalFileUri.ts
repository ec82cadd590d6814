import { useEffect, useState } from 'react';

import { useDrafts } from '@/contexts/DraftsContext';

/** The URI of this phone's copy of a draft's file: `undefined` while it is looked up, `null` when there is none. */
export function useLocalFileUri(storagePath: string): string | null | undefined {
  const { files } = useDrafts().manager;
  const [result, setResult] = useState<{ storagePath: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void files.getLocalUri(storagePath).then((uri) => {
      if (isCurrent) setResult({ storagePath, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [files, storagePath]);

  return result?.storagePath === storagePath ? result.uri : undefined;
}
