import {useMutation} from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';

import {
  createPasskeyLoginOptions,
  logInWithPasskey,
  type PasskeyLoginCredential,
} from '@/api/generated';
import {Button} from '@/components/Button';
import {FieldError} from '@/components/FieldError';
import {useApiClient} from '@/hooks/useApiClient';
import {useCompleteSignIn} from '@/hooks/useCompleteSignIn';
import {useServices} from '@/hooks/useServices';
import {describeAuthError} from '@/i18n/describeAuthError';

export function PasskeyButton() {
  const {t} = useTranslation('auth');
  const client = useApiClient();
  const {passkeys} = useServices();
  const completeSignIn = useCompleteSignIn();
  const login = useMutation({
    async mutationFn() {
      const {data: options} = await createPasskeyLoginOptions({client});
      const result = await passkeys.getCredential(options);
      if (result.status === 'success') {
        const body = result.credential as PasskeyLoginCredential;
        const {data} = await logInWithPasskey({client, body});
        await completeSignIn(data, t('signIn.done'));
      }
      return result.status;
    },
  });

  return (
    <>
      {login.isError && (
        <FieldError message={describeAuthError(login.error, t)} />
      )}
      {login.data === 'noCredentials' && (
        <FieldError message={t('noPasskey')} />
      )}
      <Button
        variant="tint"
        icon={KeyRound}
        label={t('signIn.usePasskey')}
        isLoading={login.isPending}
        onPress={login.mutate}
      />
    </>
  );
}
