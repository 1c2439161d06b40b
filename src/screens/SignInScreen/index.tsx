import {zodResolver} from '@hookform/resolvers/zod';
import {useAtom, useAtomValue} from 'jotai';
import {useEffect} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {logIn} from '@/api/generated';
import {expiredAccountAtom} from '@/atoms/session';
import {signInRequestAtom} from '@/atoms/signInRequest';
import {AppText} from '@/components/AppText';
import {AuthFormLayout} from '@/components/auth/AuthFormLayout';
import {EmailField} from '@/components/auth/EmailField';
import {PasswordField} from '@/components/auth/PasswordField';
import {useAuthSubmit} from '@/components/auth/useAuthSubmit';
import {Button} from '@/components/Button';
import {ScreenHeader} from '@/components/ScreenHeader';
import {signInFormSchema} from '@/domain/credentials';
import {useApiClient} from '@/hooks/useApiClient';
import {useCompleteSignIn} from '@/hooks/useCompleteSignIn';
import {useServices} from '@/hooks/useServices';
import type {ScreenProps} from '@/navigation/routeParams';

import {PasskeyButton} from './components/PasskeyButton';
import {ReasonCard} from './components/ReasonCard';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation('auth');
  const client = useApiClient();
  const {passkeys} = useServices();
  const completeSignIn = useCompleteSignIn();
  const expiredAccount = useAtomValue(expiredAccountAtom);
  const [request, setRequest] = useAtom(signInRequestAtom);
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: {email: expiredAccount?.email ?? '', password: ''},
  });
  const submitForm = useAuthSubmit(form, async body => {
    const {data} = await logIn({client, body});
    await completeSignIn(data, t('signIn.done'));
  });

  useEffect(() => () => setRequest(null), [setRequest]);

  function openWithEmail(screenName: 'SignUp' | 'PasswordReset') {
    navigation.navigate(screenName, {email: form.getValues('email')});
  }

  return (
    <FormProvider {...form}>
      <AuthFormLayout
        header={<ScreenHeader leading="close" />}
        title={t('signIn.title')}
        submitLabel={t('signIn.submit')}
        onSubmit={submitForm}>
        <ReasonCard reason={request?.reason ?? 'account'} />
        <EmailField
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <View>
          <PasswordField
            label={t('password.label')}
            autoComplete="current-password"
            onSubmitEditing={submitForm}
          />
          <Button
            variant="text"
            label={t('signIn.forgotPassword')}
            onPress={() => openWithEmail('PasswordReset')}
            className="self-start"
          />
        </View>
        {passkeys.isSupported() && <PasskeyButton />}
        <View className="mt-auto flex-row flex-wrap items-center justify-center gap-x-1.5">
          <AppText color="textSecondary">{t('signIn.newUser')}</AppText>
          <Button
            variant="text"
            label={t('signIn.createAccount')}
            onPress={() => openWithEmail('SignUp')}
          />
        </View>
      </AuthFormLayout>
    </FormProvider>
  );
}
