import {useAtomValue} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {queuedActionsAtom} from '@/atoms/actionQueue';
import {isOfflineAtom} from '@/atoms/connectivity';
import {accountAtom} from '@/atoms/session';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {useAnnouncement} from '@/hooks/useAnnouncement';

const APPEARANCES = {
  published: {icon: Check, color: 'textSecondary'},
  sending: {icon: Clock, color: 'textSecondary'},
  offline: {icon: CloudOff, color: 'unknown'},
  signInNeeded: {icon: Clock, color: 'unknown'},
  failed: {icon: CircleAlert, color: 'notAccessible'},
} as const;

function useDeliveryStatus(measurementId: string): keyof typeof APPEARANCES {
  const isOffline = useAtomValue(isOfflineAtom);
  const account = useAtomValue(accountAtom);
  const action = useAtomValue(queuedActionsAtom).find(
    ({payload}) => payload.id === measurementId,
  );
  if (!action) {
    return 'published';
  }
  if (action.status === 'failed') {
    return 'failed';
  }
  if (!account) {
    return 'signInNeeded';
  }
  return isOffline ? 'offline' : 'sending';
}

export function DeliveryStatus({measurementId}: {measurementId: string}) {
  const {t} = useTranslation('measure');
  const status = useDeliveryStatus(measurementId);
  const {icon, color} = APPEARANCES[status];
  const message = t(`success.${status}`);
  useAnnouncement(status === 'sending' ? null : message);
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={icon} size={18} color={color} />
      <AppText
        size="secondary"
        weight="medium"
        color={color}
        className="shrink">
        {message}
      </AppText>
    </View>
  );
}
