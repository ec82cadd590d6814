import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/form/FormScrollView';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { emailFormSchema } from '@/domain/credentials';
import { LIMITS } from '@/domain/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAuthRequests } from '@/hooks/useAuthRequests';
import { navigateBack } from '@/utils/navigate-back';

import { EmailField } from './EmailField';
import { IntroCard } from './IntroCard';

/** Asks for an address and mails it a sign-in link or a password reset. */
export function EmailRequestScreen({ kind }: { kind: 'link' | 'reset' }): ReactNode {
  const { t } = useTranslation();
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const { requestSignInLink, requestPasswordReset } = useAuthRequests();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useAsyncAction(async (email: string) => {
    await (kind === 'link' ? requestSignInLink(email) : requestPasswordReset(email));
    setRecipient(email);
  }, 'inline');
  const header = <ScreenHeader title={t(`auth.${kind}.title`)} />;

  function submitForm(): void {
    void handleSubmit(({ email }) => request.run(email))();
  }

  if (recipient !== null) {
    return (
      <ScreenFrame header={header}>
        <ScreenScrollView>
          <EmptyState
            icon="mail-open-outline"
            title={t('auth.checkMail')}
            message={t(`auth.${kind}.sent`, { email: recipient, minutes: LIMITS.signInLinkMinutes })}
            action={{ label: t('auth.backToSignIn'), onPress: navigateBack }}
            secondaryAction={{ label: t('auth.sendAgain'), onPress: () => setRecipient(null) }}
          />
        </ScreenScrollView>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      header={header}
      footer={
        <ActionBar error={request.errorMessage}>
          <Button
            icon="paper-plane-outline"
            label={t(`auth.${kind}.submit`)}
            isLoading={request.isPending}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <FormScrollView control={control}>
        <IntroCard title={t(`auth.${kind}.introTitle`)} message={t(`auth.${kind}.introMessage`)} />
        <Card>
          <EmailField control={control} name="email" onSubmitEditing={submitForm} />
        </Card>
      </FormScrollView>
    </ScreenFrame>
  );
}
