import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { CheckboxField } from '@/components/form/CheckboxField';
import { FormScrollView } from '@/components/form/FormScrollView';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { createEmptyProfileValues, profileFormSchema } from '@/domain/profile-form';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useCreateProfile } from '@/hooks/useProfileRequests';

import { ProfileFields } from './ProfileFields';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const role = useLocalSearchParams<{ role?: string }>().role === 'rep' ? 'rep' : 'designer';
  const isOffline = useIsOffline();
  const create = useAsyncAction(useCreateProfile(), 'inline');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: createEmptyProfileValues(role),
  });
  const isSubmitted = formState.isSubmitSuccessful && create.errorCode === null;
  useDiscardGuard(formState.isDirty && !isSubmitted);

  function submitForm(): void {
    void handleSubmit(({ hasAcceptedTerms, ...profile }) => create.run(profile))();
  }

  return (
    <ScreenFrame
      header={<ScreenHeader title={t(`profile.setupTitle.${role}`)} caption={t('auth.step', { step: 3 })} />}
      banner={<ConnectionBanner />}
      footer={
        <ActionBar error={create.errorMessage} hint={isOffline ? t('common.offline.actionDisabled') : null}>
          <Button
            label={t('profile.start')}
            isLoading={isSubmitted}
            isDisabled={isOffline}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <FormScrollView control={control}>
        <ProfileFields control={control} role={role} />
        <Card>
          <LegalLinks />
          <Divider />
          <CheckboxField control={control} name="hasAcceptedTerms" label={t('profile.acceptTerms')} />
        </Card>
      </FormScrollView>
    </ScreenFrame>
  );
}
