import { withTimeout } from 'es-toolkit';
import { Linking, Platform } from 'react-native';

const INITIAL_URL_TIMEOUT_MS = 3000;
/** A scheme without a path, such as `gyeol:///`. */
const ROOT_URL_PATTERN = /^[\w+.-]+:\/*$/;

async function readInitialUrl(fallbackUrl: string): Promise<string> {
  const url = await withTimeout(() => Linking.getInitialURL(), INITIAL_URL_TIMEOUT_MS).catch(() => null);
  return url ?? fallbackUrl;
}

/**
 * Returns the URL that expo-router opens for `path`. The router waits only 150 ms for Android's launch link, and then
 * passes the root URL, so a busy phone would open Home in place of the link.
 */
export function resolveSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | Promise<string> {
  const mayHaveTimedOut = initial && Platform.OS === 'android' && ROOT_URL_PATTERN.test(path);
  return mayHaveTimedOut ? readInitialUrl(path) : path;
}
