import {useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import type {OsmLinkRead} from '@/api/generated';
import {isOfflineAtom} from '@/atoms/connectivity';
import {FormHeading} from '@/components/FormHeading';
import {Notice} from '@/components/Notice';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {LinkIllustration} from '../components/LinkIllustration';
import {LinkLayout} from '../components/LinkLayout';
import {TermsList} from '../components/TermsList';
import {UnlinkButton} from '../components/UnlinkButton';
import {UnsentMeasurementsCard} from '../components/UnsentMeasurementsCard';

export function LinkedSection({link}: {link: OsmLinkRead}) {
  const {t} = useTranslation('osm');
  const isOffline = useAtomValue(isOfflineAtom);
  const title = t('linked.title', {name: link.displayName ?? ''});
  useAnnouncement(title);

  return (
    <LinkLayout actions={<UnlinkButton link={link} />}>
      {isOffline && (
        <Notice tone="warning" icon={CloudOff} message={t('offline')} />
      )}
      <LinkIllustration state="linked" />
      <FormHeading title={title} subtitle={t('linked.message')} />
      {link.unsentMeasurementCount > 0 && (
        <UnsentMeasurementsCard link={link} />
      )}
      <TermsList />
    </LinkLayout>
  );
}
