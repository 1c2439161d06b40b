import clsx from 'clsx';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {floorZoom, MAX_ZOOM, MIN_ZOOM} from '@/domain/camera';
import {useIsCompactHeight} from '@/theme/useIsCompactHeight';
import {useShadowStyle} from '@/theme/useShadowStyle';

type Props = {zoom: number; onZoomChange: (levelCount: number) => void};

export function ZoomButtons({zoom, onZoomChange}: Props) {
  const {t} = useTranslation('map');
  const isCompactHeight = useIsCompactHeight();
  const shadowStyle = useShadowStyle('floating');
  return (
    <View
      className={clsx(
        'items-center rounded-full border-2 border-outline bg-background',
        isCompactHeight ? 'h-[52px] flex-row' : 'w-[52px]',
      )}
      style={shadowStyle}>
      <IconButton
        icon={ZoomIn}
        label={t('controls.zoomIn')}
        isDisabled={floorZoom(zoom) >= MAX_ZOOM}
        onPress={() => onZoomChange(1)}
      />
      <View
        className={clsx(
          'bg-divider',
          isCompactHeight ? 'h-6 w-px' : 'h-px w-6',
        )}
      />
      <IconButton
        icon={ZoomOut}
        label={t('controls.zoomOut')}
        isDisabled={floorZoom(zoom) <= MIN_ZOOM}
        onPress={() => onZoomChange(-1)}
      />
    </View>
  );
}
