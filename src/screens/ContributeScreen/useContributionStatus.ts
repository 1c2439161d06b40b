import {useAtomValue} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';

import {isOfflineAtom} from '@/atoms/connectivity';
import {accountIdAtom} from '@/atoms/session';
import type {IconComponent} from '@/components/Icon';
import type {contributions} from '@/i18n/en/contributions';
import {isOperation} from '@/offline/queue/pendingAction';
import type {ColorName} from '@/theme/tokens';

import {type ContributionItem, findFailedAction} from './contributionItems';

type StatusKey = keyof typeof contributions.status;
type Appearance = {icon: IconComponent; color: ColorName};

const QUEUED: Appearance = {icon: Clock, color: 'unknown'};
const ACCEPTED: Appearance = {icon: Check, color: 'accessible'};
const INACTIVE: Appearance = {icon: CircleMinus, color: 'textSecondary'};

const APPEARANCES: Record<StatusKey, Appearance> = {
  active: ACCEPTED,
  synced: ACCEPTED,
  resolved: ACCEPTED,
  open: {icon: Eye, color: 'textSecondary'},
  hidden: {icon: EyeOff, color: 'textSecondary'},
  closed: INACTIVE,
  removed: INACTIVE,
  rejected: INACTIVE,
  sending: QUEUED,
  deleting: QUEUED,
  retrying: QUEUED,
  offline: QUEUED,
  signedOut: QUEUED,
  failed: {icon: CircleAlert, color: 'notAccessible'},
};

function getStatusKey(
  item: ContributionItem,
  isSignedIn: boolean,
  isOffline: boolean,
): StatusKey {
  const {queuedActions} = item;
  if (queuedActions.length === 0) {
    if (
      item.kind === 'measurement' &&
      item.serverStatus === 'active' &&
      item.record.osmSyncState === 'synced'
    ) {
      return 'synced';
    }
    return item.serverStatus ?? (item.kind === 'report' ? 'open' : 'active');
  }
  if (findFailedAction(item)) {
    return 'failed';
  }
  if (queuedActions.some(action => isOperation(action, 'delete'))) {
    return 'deleting';
  }
  if (!isSignedIn) {
    return 'signedOut';
  }
  if (isOffline) {
    return 'offline';
  }
  return queuedActions.some(({lastError}) => lastError)
    ? 'retrying'
    : 'sending';
}

export function useContributionStatus(
  item: ContributionItem,
): Appearance & {label: string} {
  const {t} = useTranslation('contributions');
  const isSignedIn = useAtomValue(accountIdAtom) !== null;
  const key = getStatusKey(item, isSignedIn, useAtomValue(isOfflineAtom));
  return {...APPEARANCES[key], label: t(`status.${key}`)};
}
