import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pickBy } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { FormScrollView } from '@/components/form/FormScrollView';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { profileFormSchema, toProfileFormValues, type ProfileFormOutput } from '@/domain/profile-form';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUpdateUser } from '@/hooks/useProfileRequests';
import { navigateBack } from '@/utils/navigate-back';

import { ProfileFields } from './ProfileFields';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const [initialUser] = useState(useCurrentUser());
  const updateUser = useUpdateUser();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: toProfileFormValues(initialUser),
  });
  const save = useAsyncAction(async ({ role, hasAcceptedTerms, ...fields }: ProfileFormOutput) => {
    // Only edited fields are written, so a change that another phone made to the others stays.
    await updateUser(pickBy(fields, (value, name) => !isEqual(value, initialUser[name])));
    showToast({ message: t('profile.saved') });
    setIsSaved(true);
  }, 'inline');

  useDiscardGuard(formState.isDirty && !isSaved);
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  return (
    <ScreenFrame
      header={<ScreenHeader title={t('profile.editTitle')} caption={t(`catalog.role.${initialUser.role}`)} />}
      banner={<ConnectionBanner />}
      footer={
        <ActionBar error={save.errorMessage} hint={isOffline ? t('common.offline.actionDisabled') : null}>
          <Button
            label={t('common.save')}
            isLoading={save.isPending}
            isDisabled={isOffline}
            onPress={() => void handleSubmit((profile) => save.run(profile))()}
          />
        </ActionBar>
      }
    >
      <FormScrollView control={control}>
        <ProfileFields control={control} role={initialUser.role} />
      </FormScrollView>
    </ScreenFrame>
  );
}
