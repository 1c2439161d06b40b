import {zodResolver} from '@hookform/resolvers/zod';
import {useAtom, useAtomValue} from 'jotai';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useEffect} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {logIn} from '@/api/generated';
import {expiredAccountAtom} from '@/atoms/session';
import {signInRequestAtom} from '@/atoms/signInRequest';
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
        <View className="mt-auto gap-2">
          {passkeys.isSupported() && <PasskeyButton />}
          <Button
            variant="tint"
            size="small"
            icon={UserPlus}
            label={t('signIn.createAccount')}
            onPress={() => openWithEmail('SignUp')}
          />
        </View>
      </AuthFormLayout>
    </FormProvider>
  );
}
