import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/layout/MessageScreen';
import { StartupScreen } from '@/components/root/StartupScreen';
import { useSession } from '@/contexts/SessionContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAuthRequests } from '@/hooks/useAuthRequests';
import { useSignOut } from '@/hooks/useSignOut';

function openHome(): void {
  router.replace('/');
}

/** Opened by the mailed link. A newer link replaces the state of an earlier one. */
export function SignInLinkScreen(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  return <LinkRedemption key={code} code={code} />;
}

function LinkRedemption({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { signInWithLink } = useAuthRequests();
  const signOut = useSignOut();
  const [wasPasswordReset, setWasPasswordReset] = useState(false);
  const redeem = useAsyncAction(async () => {
    const result = await signInWithLink(code);
    if (result.wasPasswordReset) setWasPasswordReset(true);
    else openHome();
  }, 'inline');

  // A link never replaces a login without asking.
  const [earlierAccount, setEarlierAccount] = useState(
    session.phase === 'signedOut' ? null : session.account,
  );
  if (earlierAccount !== null && session.phase === 'signedOut') setEarlierAccount(null);

  const redeemCode = useEffectEvent(redeem.run);
  useEffect(() => {
    if (earlierAccount === null) redeemCode();
  }, [earlierAccount]);

  if (earlierAccount !== null) {
    return (
      <MessageScreen
        icon="person-circle-outline"
        title={t('auth.redeem.signedInTitle')}
        message={t('auth.redeem.signedInMessage', { email: earlierAccount.email })}
        action={{ label: t('auth.redeem.stay'), onPress: openHome }}
        secondaryAction={{ label: t('auth.redeem.switchAccount'), onPress: signOut.run }}
      />
    );
  }
  if (wasPasswordReset) {
    return (
      <MessageScreen
        icon="shield-checkmark-outline"
        title={t('auth.redeem.verifiedTitle')}
        message={t('auth.redeem.verifiedMessage')}
        action={{ label: t('auth.continue'), onPress: openHome }}
      />
    );
  }
  if (redeem.errorMessage === null) return <StartupScreen />;

  const retryAction = { label: t('common.retry'), onPress: redeem.run };
  const newLinkAction = { label: t('auth.redeem.newLink'), onPress: () => router.replace('/request-link') };
  return (
    <MessageScreen
      icon="unlink-outline"
      tone="danger"
      title={t('auth.redeem.failedTitle')}
      message={redeem.errorMessage}
      action={redeem.errorCode === 'unavailable' ? retryAction : newLinkAction}
      secondaryAction={{ label: t('auth.backToSignIn'), onPress: openHome }}
    />
  );
}
