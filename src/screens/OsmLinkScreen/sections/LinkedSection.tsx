import {useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {OsmLinkRead} from '@/api/generated';
import {isOfflineAtom} from '@/atoms/connectivity';
import {Button} from '@/components/Button';
import {FormHeading} from '@/components/FormHeading';
import {Notice} from '@/components/Notice';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {LinkIllustration} from '../components/LinkIllustration';
import {LinkLayout} from '../components/LinkLayout';
import {TermsList} from '../components/TermsList';
import {UnlinkSheet} from '../components/UnlinkSheet';
import {UnsentMeasurementsCard} from '../components/UnsentMeasurementsCard';

export function LinkedSection({link}: {link: OsmLinkRead}) {
  const {t} = useTranslation('osm');
  const isOffline = useAtomValue(isOfflineAtom);
  const [isUnlinking, setIsUnlinking] = useState(false);
  const title = t('linked.title', {name: link.displayName ?? ''});
  useAnnouncement(title);

  return (
    <LinkLayout
      actions={
        <Button
          variant="neutral"
          label={t('unlink.action')}
          isDisabled={isOffline}
          onPress={() => setIsUnlinking(true)}
        />
      }>
      {isOffline && (
        <Notice tone="warning" icon={CloudOff} message={t('offline')} />
      )}
      <LinkIllustration state="linked" />
      <FormHeading title={title} subtitle={t('linked.message')} />
      {link.unsentMeasurementCount > 0 && (
        <UnsentMeasurementsCard link={link} />
      )}
      <TermsList />
      {isUnlinking && (
        <UnlinkSheet link={link} onClose={() => setIsUnlinking(false)} />
      )}
    </LinkLayout>
  );
}
