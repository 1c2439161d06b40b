import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ruler from 'lucide-react-native/icons/ruler';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {isOfflineAtom} from '@/atoms/connectivity';
import {accountAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {Notice} from '@/components/Notice';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';
import {describeRequestError} from '@/i18n/describeRequestError';

import {ContributionsSkeleton} from '../components/ContributionsSkeleton';
import type {ContributionFilter, Contributions} from '../useContributions';

type Props = {filter: ContributionFilter; contributions: Contributions};

/** What follows the rows, or replaces them when there are none. */
export function ListStatusSection({
  filter,
  contributions: {items, query},
}: Props) {
  const {t} = useTranslation('contributions');
  const navigation = useNavigation();
  const account = useAtomValue(accountAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const requireSignIn = useRequireSignIn();
  const isEmpty = items.length === 0;

  if (!account) {
    return (
      isEmpty && (
        <EmptyState
          icon={UserRound}
          message={t('signedOut')}
          action={{
            label: t('signIn'),
            onPress: () => requireSignIn('contributions'),
          }}
        />
      )
    );
  }
  if (isOffline) {
    return isEmpty ? (
      <EmptyState
        icon={CloudOff}
        signColor="unknownFill"
        message={t('offline')}
      />
    ) : (
      <Notice
        tone="neutral"
        icon={CloudOff}
        message={t('offline')}
        className="m-5"
      />
    );
  }
  if (query.isError && !query.isFetching) {
    const retry = () =>
      query.isFetchNextPageError ? query.fetchNextPage() : query.refetch();
    return isEmpty ? (
      <ErrorState error={query.error} onRetry={retry} />
    ) : (
      <Notice
        tone="danger"
        title={t('loadFailed')}
        message={describeRequestError(query.error, t)}
        action={{label: t('retry', {ns: 'common'}), onPress: retry}}
        className="m-5"
      />
    );
  }
  if (query.isPending || query.isFetchingNextPage) {
    return <ContributionsSkeleton />;
  }
  if (query.hasNextPage) {
    return (
      <Button
        variant="neutral"
        size="small"
        label={t('showMore')}
        onPress={() => query.fetchNextPage()}
        className="m-5"
      />
    );
  }
  return (
    isEmpty && (
      <EmptyState
        icon={Ruler}
        message={t(`empty.${filter}`)}
        action={{
          label: t('empty.action'),
          onPress: () => navigation.navigate('Tabs', {screen: 'Map'}),
        }}
      />
    )
  );
}
