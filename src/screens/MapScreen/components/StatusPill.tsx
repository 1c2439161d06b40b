import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {useShadowStyle} from '@/theme/useShadowStyle';
import {useThemeColors} from '@/theme/useThemeColors';

export function StatusPill({status}: {status: 'loading' | 'truncated'}) {
  const {t} = useTranslation('map');
  const colors = useThemeColors();
  const shadowStyle = useShadowStyle('floating');
  return (
    <View
      accessible
      className="pointer-events-none mx-4 flex-row items-center gap-2 self-center rounded-full border-2 border-outline bg-background px-3 py-1"
      style={shadowStyle}>
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={ZoomIn} size={16} color="textSecondary" />
      )}
      <AppText
        size="caption"
        weight="medium"
        color="textSecondary"
        className="shrink">
        {t(status)}
      </AppText>
    </View>
  );
}
