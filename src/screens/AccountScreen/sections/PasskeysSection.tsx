import {useMutation, useQuery} from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  createPasskeyRegistrationOptions,
  listPasskeys,
  type PasskeyRegistrationCredential,
  registerPasskey,
} from '@/api/generated';
import {ACCOUNT_QUERY_KEY} from '@/atoms/session';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {FieldError} from '@/components/FieldError';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {useServices} from '@/hooks/useServices';
import {useShowToast} from '@/hooks/useShowToast';
import {describeAuthError} from '@/i18n/describeAuthError';

import {PasskeyRow} from '../components/PasskeyRow';
import {RowFallback} from '../components/RowFallback';

export function PasskeysSection() {
  const {t} = useTranslation(['account', 'auth']);
  const client = useAuthenticatedClient();
  const {passkeys} = useServices();
  const showToast = useShowToast();
  const isSupported = passkeys.isSupported();
  const query = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'passkeys'],
    queryFn: async () => (await listPasskeys({client})).data.items,
    staleTime: 0,
  });
  const registration = useMutation({
    async mutationFn() {
      const {data: options} = await createPasskeyRegistrationOptions({client});
      const result = await passkeys.createCredential(options);
      if (result.status === 'success') {
        const credential = result.credential as PasskeyRegistrationCredential;
        await registerPasskey({client, body: {credential}});
        await query.refetch();
        showToast({kind: 'success', title: t('passkeys.added')});
      }
      return result.status;
    },
  });

  return (
    <Card>
      <AppText role="heading" size="heading" weight="bold">
        {t('passkeys.title')}
      </AppText>
      <AppText size="caption" color="textSecondary" className="pb-1">
        {t(isSupported ? 'passkeys.hint' : 'passkeys.unsupported')}
      </AppText>
      {query.isSuccess ? (
        query.data.map(passkey => (
          <PasskeyRow
            key={passkey.id}
            passkey={passkey}
            onRemoved={query.refetch}
          />
        ))
      ) : (
        <RowFallback
          error={query.error}
          errorTitle={t('passkeys.loadFailed')}
          onRetry={query.refetch}
        />
      )}
      {isSupported && (
        <View className="gap-2 pt-2">
          {registration.isError && (
            <FieldError message={describeAuthError(registration.error, t)} />
          )}
          {registration.data === 'alreadyRegistered' && (
            <FieldError message={t('auth:errors.passkey_exists')} />
          )}
          <Button
            variant="tint"
            size="small"
            icon={Plus}
            label={t('passkeys.add')}
            isLoading={registration.isPending}
            onPress={registration.mutate}
          />
        </View>
      )}
    </Card>
  );
}
