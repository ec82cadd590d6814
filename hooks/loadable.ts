import type { ErrorCode } from '@/domain/errors';

interface LoadableDetails {
  /** When the server sent the data, for the Offline banner. */
  savedAt: number | null;
  /** Whether the server has confirmed the data since the screen opened. Otherwise it is the saved copy. */
  isFresh: boolean;
  /** Whether the data cannot be kept up to date: there is no connection, or the listener failed. */
  isOffline: boolean;
  retry: () => void;
}

/** Live data as a screen sees it. The error code `forbidden` means that the item is gone for this user. */
export type Loadable<Data> = LoadableDetails &
  (
    | { status: 'loading'; data: undefined }
    | { status: 'error'; data: undefined; errorCode: ErrorCode }
    | { status: 'ready'; data: Data }
  );

/** Data that needs no listener, such as the `null` that stands for a malformed id. */
export function createReadyLoadable<Data>(data: Data): Loadable<Data> {
  return { status: 'ready', data, savedAt: null, isFresh: true, isOffline: false, retry: () => undefined };
}

/** Replaces the data of a ready `loadable`. Memoize `data` when rows depend on its identity. */
export function withData<Data>(loadable: Loadable<unknown>, data: Data | undefined): Loadable<Data> {
  if (loadable.status !== 'ready') return loadable;
  return data === undefined ? { ...loadable, status: 'loading', data: undefined } : { ...loadable, data };
}

/** One state for a screen that needs all of `loadables`: an error wins over loading, and loading over ready. */
export function combineLoadables<Data>(
  loadables: readonly Loadable<unknown>[],
  data: Data | undefined,
): Loadable<Data> {
  const savedTimes = loadables.flatMap((loadable) => loadable.savedAt ?? []);
  const details: LoadableDetails = {
    savedAt: savedTimes.length === 0 ? null : Math.max(...savedTimes),
    isFresh: loadables.every((loadable) => loadable.isFresh),
    isOffline: loadables.some((loadable) => loadable.isOffline),
    retry: () => {
      for (const loadable of loadables) loadable.retry();
    },
  };
  const failure = loadables.find((loadable) => loadable.status === 'error');
  if (failure !== undefined) return { ...failure, ...details };
  const isLoading = loadables.some((loadable) => loadable.status === 'loading');
  return isLoading || data === undefined
    ? { ...details, status: 'loading', data: undefined }
    : { ...details, status: 'ready', data };
}
