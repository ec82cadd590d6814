import { closePortals } from '@/components/ui/PortalHost';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { usePushHandlers } from '@/hooks/usePushHandlers';
import { usePushRegistration } from '@/hooks/usePushRegistration';

/** What runs on every screen while a user with a profile is signed in. */
export function AccountEffects(): null {
  usePushRegistration();
  usePushHandlers(closePortals);
  useLanguageSync();
  return null;
}
