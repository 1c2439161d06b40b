import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {SignInReason} from '@/atoms/signInRequest';
import {AppText} from '@/components/AppText';
import {Icon, type IconComponent} from '@/components/Icon';
import {useIsLargeText} from '@/theme/useIsLargeText';

const REASON_ICONS: Record<SignInReason, IconComponent> = {
  account: Ruler,
  addPhotos: Camera,
  addPlace: MapPinPlus,
  contributions: ListChecks,
  measure: Ruler,
  osmLink: Link,
  report: Flag,
};

export function ReasonCard({reason}: {reason: SignInReason}) {
  const {t} = useTranslation('auth');
  const isLargeText = useIsLargeText();
  return (
    <View className="mb-1 flex-row items-center gap-4 rounded-card bg-surfaceInverse p-5">
      <AppText weight="semibold" color="textInverse" className="flex-1">
        {t(`signIn.reasons.${reason}`)}
      </AppText>
      {!isLargeText && (
        <Icon
          icon={REASON_ICONS[reason]}
          size={48}
          color="accent"
          strokeWidth={1.5}
        />
      )}
    </View>
  );
}
