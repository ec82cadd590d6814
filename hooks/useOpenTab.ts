import { router, useSegments, type Href } from 'expo-router';

/** Returns the function that shows a tab, closing any screens above the tabs. A tab navigator ignores `dismissTo`. */
export function useOpenTab(): (href: Href) => void {
  const segments: readonly string[] = useSegments();
  return segments.includes('(tabs)') ? navigateToTab : dismissToTab;
}

function navigateToTab(href: Href): void {
  router.navigate(href);
}

function dismissToTab(href: Href): void {
  router.dismissTo(href);
}
