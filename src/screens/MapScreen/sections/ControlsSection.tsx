import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {MapAttribution} from '@/components/map/MapAttribution';
import {overlayStyles} from '@/components/map/overlayStyles';
import {ZoomButtons} from '@/components/map/ZoomButtons';
import {AddPlaceButton} from '@/components/placeForm/AddPlaceButton';
import {PlanRouteButton} from '@/components/route/PlanRouteButton';
import {ToastAnchor} from '@/components/ToastAnchor';
import {useUserLocation} from '@/hooks/useUserLocation';
import {useIsLandscape} from '@/theme/useIsLandscape';
import {useIsLargeText} from '@/theme/useIsLargeText';

import {ViewToggleButton} from '../components/ViewToggleButton';

type Props = {
  accessibleCount: number;
  zoom: number;
  onZoomChange: (levelCount: number) => void;
  onLocate: () => void;
  onShowList: () => void;
};

export function ControlsSection({
  accessibleCount,
  zoom,
  onZoomChange,
  onLocate,
  onShowList,
}: Props) {
  const {t} = useTranslation('map');
  const {isDenied} = useUserLocation();
  const isLargeText = useIsLargeText();
  const isLandscape = useIsLandscape();
  const listLabel =
    accessibleCount > 0 && !isLargeText
      ? t('controls.listWithCount', {count: accessibleCount})
      : t('controls.list');

  const zoomButtons = <ZoomButtons zoom={zoom} onZoomChange={onZoomChange} />;

  return (
    <>
      {!isLandscape && (
        <View
          className="mx-4 mb-2.5 flex-row items-end justify-between"
          style={overlayStyles.container}>
          <PlanRouteButton />
          {zoomButtons}
        </View>
      )}
      <ToastAnchor
        className="gap-1.5 px-1 pb-1"
        style={overlayStyles.container}>
        <View
          className="flex-row items-center justify-between gap-2 px-3"
          style={overlayStyles.container}>
          <View className="flex-row gap-2">
            <AddPlaceButton />
            {isLandscape && <PlanRouteButton />}
          </View>
          <ViewToggleButton
            icon={List}
            label={listLabel}
            onPress={onShowList}
          />
          <View className="flex-row gap-2">
            {isLandscape && zoomButtons}
            <IconButton
              variant="floating"
              icon={isDenied ? LocateOff : LocateFixed}
              color={isDenied ? 'textSecondary' : 'primary'}
              label={t('controls.locate')}
              onPress={onLocate}
            />
          </View>
        </View>
        <MapAttribution />
      </ToastAnchor>
    </>
  );
}
