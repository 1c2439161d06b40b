import {zodResolver} from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AuthFormLayout} from '@/components/auth/AuthFormLayout';
import {EmailField} from '@/components/auth/EmailField';
import {useAuthSubmit} from '@/components/auth/useAuthSubmit';
import {StreetIllustration} from '@/components/illustrations/StreetIllustration';
import {ScreenHeader} from '@/components/ScreenHeader';
import {resetEmailFormSchema} from '@/domain/credentials';

import {useRequestResetCode} from '../useRequestResetCode';

type Props = {initialEmail: string; onCodeRequested: (email: string) => void};

export function EmailStep({initialEmail, onCodeRequested}: Props) {
  const {t} = useTranslation('auth');
  const requestResetCode = useRequestResetCode();
  const form = useForm({
    resolver: zodResolver(resetEmailFormSchema),
    defaultValues: {email: initialEmail},
  });
  const submitForm = useAuthSubmit(form, async ({email}) => {
    await requestResetCode(email);
    onCodeRequested(email);
  });

  return (
    <FormProvider {...form}>
      <AuthFormLayout
        header={<ScreenHeader />}
        title={t('reset.emailTitle')}
        introduction={t('reset.emailIntroduction')}
        submitLabel={t('reset.sendCode')}
        onSubmit={submitForm}>
        <EmailField returnKeyType="send" onSubmitEditing={submitForm} />
        <View className="grow items-center justify-center">
          <StreetIllustration icon={Mail} signColor="accent" />
        </View>
      </AuthFormLayout>
    </FormProvider>
  );
}
