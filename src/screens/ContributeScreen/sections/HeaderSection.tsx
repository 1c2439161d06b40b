import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {queuedActionsAtom} from '@/atoms/actionQueue';
import {accountAtom} from '@/atoms/session';
import {Card} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {ScreenTitle} from '@/components/ScreenTitle';
import {SectionHeading} from '@/components/SectionHeading';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

import {FilterChips, type FilterChipsProps} from '../components/FilterChips';
import {InvitationCard} from '../components/InvitationCard';

export function HeaderSection(filterProps: FilterChipsProps) {
  const {t} = useTranslation('contributions');
  const navigation = useNavigation();
  const account = useAtomValue(accountAtom);
  const hasQueuedActions = useAtomValue(queuedActionsAtom).length > 0;
  const requireSignIn = useRequireSignIn();

  return (
    <View>
      <View className="gap-3 px-5">
        <ScreenTitle title={t('title')} />
        <InvitationCard />
        {account?.role === 'moderator' && (
          <Card tone="primary" padding="rows">
            <ListRow
              icon={ShieldCheck}
              title={t('moderation.title')}
              subtitle={t('moderation.hint')}
              onPress={() => navigation.navigate('Moderation')}
            />
          </Card>
        )}
        {!account && hasQueuedActions && (
          <Notice
            tone="warning"
            title={t('sessionExpired.title')}
            message={t('sessionExpired.message')}
            action={{
              label: t('signIn'),
              onPress: () => requireSignIn('contributions'),
            }}
          />
        )}
        <SectionHeading title={t('listTitle')} />
      </View>
      {account && <FilterChips {...filterProps} />}
    </View>
  );
}
