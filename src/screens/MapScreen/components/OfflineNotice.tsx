import CloudOff from 'lucide-react-native/icons/cloud-off';

import {Notice} from '@/components/Notice';

import {useOfflineText} from '../useOfflineText';

/** Replaces OfflineBanner inside scrolling content when the height is compact. */
export function OfflineNotice({fetchedAt}: {fetchedAt: number | null}) {
  const text = useOfflineText(fetchedAt);
  return <Notice isAnnounced tone="warning" icon={CloudOff} {...text} />;
}
