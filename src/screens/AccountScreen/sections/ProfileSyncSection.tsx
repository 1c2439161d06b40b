import {useMutation} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {deleteSyncedProfile, saveSyncedProfile} from '@/api/generated';
import {profileAtom} from '@/atoms/profile';
import {Card} from '@/components/Card';
import {FieldError} from '@/components/FieldError';
import {ProfileSyncSwitch} from '@/components/profile/ProfileSyncSwitch';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {useShowToast} from '@/hooks/useShowToast';
import {useUserProfileQuery} from '@/hooks/useUserProfileQuery';
import {describeAuthError} from '@/i18n/describeAuthError';

import {RowFallback} from '../components/RowFallback';

export function ProfileSyncSection() {
  const {t} = useTranslation('account');
  const client = useAuthenticatedClient();
  const profile = useAtomValue(profileAtom);
  const showToast = useShowToast();
  const query = useUserProfileQuery();
  const update = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (isEnabled) {
        await saveSyncedProfile({client, body: profile});
      } else {
        await deleteSyncedProfile({client});
      }
      await query.refetch({throwOnError: true});
      showToast({
        kind: 'success',
        title: t(isEnabled ? 'profileSync.enabled' : 'profileSync.disabled'),
        message: isEnabled ? undefined : t('profileSync.disabledHint'),
      });
    },
  });

  function setSyncEnabled(isEnabled: boolean) {
    if (!update.isPending) {
      update.mutate(isEnabled);
    }
  }

  return (
    <Card padding="rows" className="py-1">
      {query.data ? (
        <ProfileSyncSwitch
          isChecked={
            update.isPending ? update.variables : query.data.isProfileSynced
          }
          onChange={setSyncEnabled}
        />
      ) : (
        <RowFallback
          error={query.error}
          errorTitle={t('profileSync.loadFailed')}
          onRetry={query.refetch}
        />
      )}
      {update.isError && (
        <View className="pb-2.5">
          <FieldError message={describeAuthError(update.error, t)} />
        </View>
      )}
    </Card>
  );
}
