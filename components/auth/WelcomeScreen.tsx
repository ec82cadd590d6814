import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FormScrollView } from '@/components/form/FormScrollView';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { signInFormSchema } from '@/domain/credentials';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAuthRequests } from '@/hooks/useAuthRequests';
import { usePreferences } from '@/hooks/usePreferences';
import { spacing } from '@/theme/tokens';

import { EmailField } from './EmailField';
import { MaterialCollage } from './MaterialCollage';

/** The height of everything under the collage, which takes what remains of the screen. */
const CONTENT_HEIGHT = 620;
const MIN_LOGO_OFFSET = 110;
/** The collage fades out behind the logo row. */
const COLLAGE_OVERLAP = 70;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { language, updatePreferences } = usePreferences();
  const logoOffset = Math.max(MIN_LOGO_OFFSET, useWindowDimensions().height - CONTENT_HEIGHT);
  const signIn = useAsyncAction(useAuthRequests().signInWithPassword, 'inline');
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const otherLanguage = language === 'ko' ? 'en' : 'ko';

  function submitForm(): void {
    void handleSubmit((credentials) => signIn.run(credentials))();
  }

  function openWithEmail(pathname: '/create-account' | '/request-link' | '/reset-password'): void {
    router.push({ pathname, params: { email: getValues('email') } });
  }

  return (
    <ScreenFrame>
      <FormScrollView control={control} contentStyle={[styles.content, { paddingTop: logoOffset }]}>
        <MaterialCollage height={logoOffset + COLLAGE_OVERLAP} />
        <View style={styles.brandRow}>
          <Logo size={44} />
          <Typography variant="title">{t('common.appName')}</Typography>
        </View>
        <Typography variant="display" role="heading" style={styles.headline}>
          {t('auth.headline')}
        </Typography>
        <Card style={styles.form}>
          <EmailField control={control} name="email" />
          <TextField
            control={control}
            name="password"
            label={t('auth.password')}
            icon="lock-closed-outline"
            isPassword
            autoComplete="current-password"
            onSubmitEditing={submitForm}
          />
          {signIn.errorMessage !== null && (
            <Notice
              tone="danger"
              message={signIn.errorMessage}
              action={
                signIn.errorCode === 'unavailable'
                  ? { label: t('common.retry'), onPress: submitForm }
                  : undefined
              }
            />
          )}
          <Button
            variant="gradient"
            label={t('auth.signIn')}
            isLoading={signIn.isPending}
            onPress={submitForm}
          />
          <Button
            variant="tinted"
            icon="link-outline"
            label={t('auth.emailLink')}
            onPress={() => openWithEmail('/request-link')}
          />
        </Card>
        <View style={styles.links}>
          <Button
            variant="text"
            label={t('auth.createAccount')}
            onPress={() => openWithEmail('/create-account')}
          />
          <Button
            variant="text"
            label={t('auth.forgotPassword')}
            onPress={() => openWithEmail('/reset-password')}
          />
        </View>
        <Button
          variant="text"
          icon="globe-outline"
          label={t(`settings.languages.${otherLanguage}`)}
          onPress={() => updatePreferences({ language: otherLanguage })}
          style={styles.language}
        />
      </FormScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: 0 },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headline: { fontSize: 26, lineHeight: 34 },
  form: { gap: 14, padding: spacing.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginTop: -spacing.sm },
  language: { alignSelf: 'center', marginTop: -spacing.md },
});
