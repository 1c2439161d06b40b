import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import type {OsmSync} from '@/domain/osmLink';
import {describeOsmSync} from '@/i18n/osmText';

const NEUTRAL = {
  icon: Info,
  color: 'textSecondary',
  weight: 'regular',
} as const;
const APPEARANCES = {
  not_requested: NEUTRAL,
  declined: NEUTRAL,
  excluded: NEUTRAL,
  pending: {icon: Clock, color: 'unknown', weight: 'semibold'},
  failed: {icon: CircleAlert, color: 'notAccessible', weight: 'semibold'},
} as const;

export function OsmSyncStatus({sync}: {sync: OsmSync}) {
  const {t} = useTranslation();
  const {icon, color, weight} = APPEARANCES[sync.state];
  const [stateText, reasonText] = describeOsmSync(sync, t);
  return (
    <>
      <View className="flex-row items-center gap-1">
        <Icon icon={icon} size={15} color={color} />
        <AppText
          size="caption"
          weight={weight}
          color={color}
          className="flex-1">
          {stateText}
        </AppText>
      </View>
      {reasonText ? (
        <AppText
          size="caption"
          color={sync.state === 'failed' ? 'text' : 'textSecondary'}>
          {reasonText}
        </AppText>
      ) : null}
    </>
  );
}
