import {zodResolver} from '@hookform/resolvers/zod';
import {useAtomValue} from 'jotai';
import Globe from 'lucide-react-native/icons/globe';
import {FormProvider, useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {signUp} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {AuthFormLayout} from '@/components/auth/AuthFormLayout';
import {EmailField} from '@/components/auth/EmailField';
import {PasswordField} from '@/components/auth/PasswordField';
import {useAuthSubmit} from '@/components/auth/useAuthSubmit';
import {Card} from '@/components/Card';
import {Notice} from '@/components/Notice';
import {ProfileSyncSwitch} from '@/components/profile/ProfileSyncSwitch';
import {ScreenHeader} from '@/components/ScreenHeader';
import {signUpFormSchema} from '@/domain/credentials';
import {useApiClient} from '@/hooks/useApiClient';
import {useCompleteSignIn} from '@/hooks/useCompleteSignIn';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import type {ScreenProps} from '@/navigation/routeParams';

const ODBL_URL = 'https://opendatacommons.org/licenses/odbl/';

export function SignUpScreen({route}: ScreenProps<'SignUp'>) {
  const {t} = useTranslation(['auth', 'account']);
  const client = useApiClient();
  const profile = useAtomValue(profileAtom);
  const completeSignIn = useCompleteSignIn();
  const openUrl = useOpenUrl();
  const form = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: {
      email: route.params?.email ?? '',
      password: '',
      isProfileSynced: false,
    },
  });
  const {field: syncField} = useController({
    control: form.control,
    name: 'isProfileSynced',
  });
  const submitForm = useAuthSubmit(form, async values => {
    const {isProfileSynced, ...credentials} = values;
    const body = isProfileSynced ? {...credentials, profile} : credentials;
    const {data} = await signUp({client, body});
    await completeSignIn(data, t('signUp.done'));
  });

  return (
    <FormProvider {...form}>
      <AuthFormLayout
        header={<ScreenHeader />}
        title={t('signUp.title')}
        introduction={t('signUp.introduction')}
        submitLabel={t('signUp.submit')}
        onSubmit={submitForm}>
        <EmailField
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          label={t('password.label')}
          autoComplete="new-password"
          // Does not submit: the keyboard covers the consent switch and the licence.
          onSubmitEditing={Keyboard.dismiss}
        />
        <Card tone="outlined" padding="rows" className="mt-1 py-1">
          <ProfileSyncSwitch
            isChecked={syncField.value}
            onChange={syncField.onChange}
          />
        </Card>
        <Notice
          tone="primary"
          icon={Globe}
          message={t('signUp.license')}
          action={{
            label: t('signUp.readLicense'),
            onPress: () => openUrl(ODBL_URL),
          }}
        />
      </AuthFormLayout>
    </FormProvider>
  );
}
