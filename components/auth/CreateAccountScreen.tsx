import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/form/FormScrollView';
import { TextField } from '@/components/form/TextField';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { SectionCard } from '@/components/ui/SectionCard';
import { signUpFormSchema } from '@/domain/credentials';
import { LIMITS } from '@/domain/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAuthRequests } from '@/hooks/useAuthRequests';

import { EmailField } from './EmailField';
import { IntroCard } from './IntroCard';

export function CreateAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const signUp = useAsyncAction(useAuthRequests().createAccount, 'inline');
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { email, password: '' },
  });
  const resetAction = {
    label: t('auth.reset.title'),
    onPress: () => router.replace({ pathname: '/reset-password', params: { email: getValues('email') } }),
  };

  function submitForm(): void {
    void handleSubmit((credentials) => signUp.run(credentials))();
  }

  return (
    <ScreenFrame
      header={<ScreenHeader title={t('auth.createAccount')} caption={t('auth.step', { step: 1 })} />}
      footer={
        <ActionBar
          error={signUp.errorMessage}
          messageAction={signUp.errorCode === 'email-in-use' ? resetAction : undefined}
        >
          <Button label={t('auth.signUp.submit')} isLoading={signUp.isPending} onPress={submitForm} />
        </ActionBar>
      }
    >
      <FormScrollView control={control}>
        <IntroCard title={t('auth.signUp.introTitle')} message={t('auth.signUp.introMessage')} />
        <SectionCard
          icon="person-add-outline"
          title={t('auth.signUp.section')}
          caption={t('auth.signUp.verification')}
        >
          <EmailField control={control} name="email" />
          <TextField
            control={control}
            name="password"
            label={t('auth.password')}
            hint={t('auth.signUp.passwordHint', { limit: LIMITS.minPasswordLength })}
            icon="lock-closed-outline"
            isPassword
            autoComplete="new-password"
            onSubmitEditing={submitForm}
          />
        </SectionCard>
      </FormScrollView>
    </ScreenFrame>
  );
}
