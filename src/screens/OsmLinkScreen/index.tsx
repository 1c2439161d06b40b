import {useAtom, useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {isOfflineAtom} from '@/atoms/connectivity';
import {osmLinkAttemptAtom} from '@/atoms/osmRedirect';
import {accountIdAtom} from '@/atoms/session';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {useOsmLink} from '@/hooks/useOsmLink';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';

import {LinkLayout} from './components/LinkLayout';
import {LinkSkeleton} from './components/LinkSkeleton';
import {LinkedSection} from './sections/LinkedSection';
import {StartLinkSection} from './sections/StartLinkSection';

export function OsmLinkScreen() {
  const {t} = useTranslation(['osm', 'auth', 'errors']);
  const requireSignIn = useRequireSignIn();
  const isSignedIn = useAtomValue(accountIdAtom) !== null;
  const isOffline = useAtomValue(isOfflineAtom);
  const [attempt, setAttempt] = useAtom(osmLinkAttemptAtom);
  const {link, error, refetch} = useOsmLink();

  useEffect(() => () => setAttempt({status: 'idle'}), [setAttempt]);

  function renderStatus() {
    if (!isSignedIn) {
      return (
        <EmptyState
          icon={Link}
          message={t('auth:signIn.reasons.osmLink')}
          action={{label: t('signIn'), onPress: () => requireSignIn('osmLink')}}
        />
      );
    }
    if (link?.state === 'unavailable') {
      return (
        <EmptyState
          icon={Unlink}
          signColor="unknownFill"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
        />
      );
    }
    if (isOffline) {
      return (
        <EmptyState
          icon={CloudOff}
          signColor="unknownFill"
          title={t('errors:offline')}
          message={t('offline')}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={() => refetch()} />
    ) : (
      <LinkSkeleton />
    );
  }

  if (attempt.status === 'pending') {
    return (
      <LinkLayout>
        <LinkSkeleton label={t('completing')} />
      </LinkLayout>
    );
  }
  if (link?.state === 'linked') {
    return <LinkedSection link={link} />;
  }
  if (link?.state === 'not_linked' || link?.state === 'revoked') {
    return <StartLinkSection link={link} />;
  }
  return <LinkLayout>{renderStatus()}</LinkLayout>;
}
