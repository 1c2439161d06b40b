import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import UserRound from 'lucide-react-native/icons/user-round';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {parseRequestFailure} from '@/api/requestFailure';
import {accountAtom} from '@/atoms/session';
import {SignOutRow} from '@/components/auth/SignOutRow';
import {Card} from '@/components/Card';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useUserProfileQuery} from '@/hooks/useUserProfileQuery';
import type {ScreenProps} from '@/navigation/routeParams';

import {DeleteAccountRow} from './components/DeleteAccountRow';
import {ExportRow} from './components/ExportRow';
import {PasskeysSection} from './sections/PasskeysSection';
import {ProfileSyncSection} from './sections/ProfileSyncSection';

export function AccountScreen({navigation}: ScreenProps<'Account'>) {
  const {t} = useTranslation('account');
  const account = useAtomValue(accountAtom);
  const isFocused = useIsFocused();
  const {error} = useUserProfileQuery();
  const isSuspended = parseRequestFailure(error).code === 'account_suspended';
  const header = <ScreenHeader title={t('title')} />;

  // A sign-out, a deletion and an expired session all close this screen.
  useEffect(() => {
    if (account === null && isFocused) {
      navigation.goBack();
    }
  }, [account, isFocused, navigation]);

  if (account === null) {
    return <ScreenLayout background="surface" header={header} />;
  }
  return (
    <ScreenLayout background="surface" header={header} contentClassName="gap-3">
      <Card padding="rows" className="py-1">
        <ListRow
          leading={<IconTile icon={UserRound} tone="primary" />}
          title={account.email}
          subtitle={t(`roles.${account.role}`)}
        />
      </Card>
      {isSuspended ? (
        <Notice
          isAnnounced
          tone="warning"
          title={t('suspended.title')}
          message={t('suspended.message')}
        />
      ) : (
        <>
          <ProfileSyncSection />
          <PasskeysSection />
        </>
      )}
      <Card padding="rows">
        <ExportRow />
        <SignOutRow />
      </Card>
      <Card padding="rows">
        <DeleteAccountRow />
      </Card>
    </ScreenLayout>
  );
}
