import {useMutation} from '@tanstack/react-query';
import {useAtom, useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';

import {type OsmLinkRead, startOsmLink} from '@/api/generated';
import {isOfflineAtom} from '@/atoms/connectivity';
import {osmLinkAttemptAtom} from '@/atoms/osmRedirect';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {FormHeading} from '@/components/FormHeading';
import {Notice} from '@/components/Notice';
import {useAuthenticatedClient} from '@/hooks/useAuthenticatedClient';
import {useOpenUrl} from '@/hooks/useOpenUrl';
import {useShowToast} from '@/hooks/useShowToast';
import {
  describeRequestError,
  describeRequestFailure,
} from '@/i18n/describeRequestError';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {LinkIllustration} from '../components/LinkIllustration';
import {LinkLayout} from '../components/LinkLayout';
import {TermsList} from '../components/TermsList';
import {UnlinkButton} from '../components/UnlinkButton';

export function StartLinkSection({link}: {link: OsmLinkRead}) {
  const {t} = useTranslation('osm');
  const client = useAuthenticatedClient();
  const openUrl = useOpenUrl();
  const showToast = useShowToast();
  const isLargeText = useIsLargeText();
  const isOffline = useAtomValue(isOfflineAtom);
  const [attempt, setAttempt] = useAtom(osmLinkAttemptAtom);
  const {mutate, isPending} = useMutation({
    mutationFn: () => startOsmLink({client}),
    onMutate: () => setAttempt({status: 'idle'}),
    onSuccess: ({data}) => openUrl(data.authorizeUrl),
    onError: error =>
      showToast({
        kind: 'error',
        title: t('start.failed'),
        message: describeRequestError(error, t),
      }),
  });

  const state = link.state === 'revoked' ? 'revoked' : 'not_linked';
  const actions = (
    <>
      <Button
        icon={ExternalLink}
        label={t(`start.${state}.action`)}
        isLoading={isPending}
        isDisabled={isOffline}
        onPress={() => mutate()}
      />
      <AppText size="caption" color="textSecondary" className="text-center">
        {t(`start.${state}.hint`)}
      </AppText>
    </>
  );
  // Large text moves the terms off the screen, so the button then follows them.
  return (
    <LinkLayout actions={!isLargeText && actions}>
      {isOffline && (
        <Notice tone="warning" icon={CloudOff} message={t('offline')} />
      )}
      {attempt.status === 'denied' && (
        <Notice
          isAnnounced
          tone="warning"
          title={t('start.failed')}
          message={t('start.denied')}
        />
      )}
      {attempt.status === 'failed' && (
        <Notice
          tone="danger"
          title={t('start.failed')}
          message={describeRequestFailure(attempt.failure, t)}
        />
      )}
      {attempt.status === 'idle' && <LinkIllustration state={state} />}
      <FormHeading
        title={t(`start.${state}.title`)}
        subtitle={t(`start.${state}.message`, {name: link.displayName ?? ''})}
      />
      <TermsList />
      {isLargeText && actions}
      {state === 'revoked' && <UnlinkButton link={link} />}
    </LinkLayout>
  );
}
