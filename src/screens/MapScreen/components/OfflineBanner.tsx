import CloudOff from 'lucide-react-native/icons/cloud-off';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {useOfflineText} from '../useOfflineText';

/** Extends under the status bar. */
export function OfflineBanner({fetchedAt}: {fetchedAt: number | null}) {
  const {title, message} = useOfflineText(fetchedAt);
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <View
      className="border-b-2 border-outline bg-unknownTint"
      style={{paddingTop: insets.top}}>
      <View accessible className="flex-row items-center gap-3 px-5 py-2">
        <Icon icon={CloudOff} color="unknown" />
        <View className="flex-1">
          <AppText size="secondary" weight="bold" color="unknown">
            {title}
          </AppText>
          <AppText size="caption" color="unknown">
            {message}
          </AppText>
        </View>
      </View>
    </View>
  );
}
