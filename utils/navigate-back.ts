import { router } from 'expo-router';

/** Goes back, or to the home route when a link or a notification opened the screen without history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
