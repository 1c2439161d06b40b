import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import LogIn from 'lucide-react-native/icons/log-in';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {queuedActionsAtom} from '@/atoms/actionQueue';
import {accountAtom, expiredAccountAtom} from '@/atoms/session';
import {SignOutRow} from '@/components/auth/SignOutRow';
import {Card} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

export function AccountSection() {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const account = useAtomValue(accountAtom);
  const expiredAccount = useAtomValue(expiredAccountAtom);
  const unsentCount = useAtomValue(queuedActionsAtom).length;

  if (account) {
    return (
      <Card padding="rows">
        <ListRow
          hasDivider
          icon={UserRound}
          title={t('title')}
          subtitle={account.email}
          onPress={() => navigation.navigate('Account')}
        />
        <SignOutRow />
      </Card>
    );
  }
  if (expiredAccount) {
    return (
      <Card padding="rows">
        <ListRow
          hasDivider
          icon={TriangleAlert}
          color="unknown"
          title={t('expired.title')}
          subtitle={
            unsentCount > 0
              ? t('expired.unsent', {count: unsentCount})
              : t('expired.hint', {email: expiredAccount.email})
          }
          onPress={() => requireSignIn('account')}
        />
        <SignOutRow />
      </Card>
    );
  }
  return (
    <Card padding="rows">
      <ListRow
        icon={LogIn}
        color="primary"
        title={t('signedOut.title')}
        subtitle={t('signedOut.hint')}
        onPress={() => requireSignIn('account')}
      />
    </Card>
  );
}
