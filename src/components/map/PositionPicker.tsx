import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type Camera, clampZoom, floorZoom, ZOOM_LEVELS} from '@/domain/camera';
import {calculateDistanceM} from '@/domain/geometry';
import type {PickedPosition} from '@/domain/placeForm';
import {useRequestPosition} from '@/hooks/useRequestPosition';
import type {MapViewHandle} from '@/services/mapView';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {ScreenHeader} from '../ScreenHeader';
import {ScreenLayout} from '../ScreenLayout';
import {AppMapView} from './AppMapView';
import {CenterPin} from './CenterPin';
import {MapAttribution} from './MapAttribution';
import {NearestAddressLabel} from './NearestAddressLabel';
import {PositionSearch} from './PositionSearch';
import {ZoomButtons} from './ZoomButtons';

// A map reports the centre that it was moved to with a rounding error.
const MOVE_TOLERANCE_M = 0.5;

type Props = {
  title: string;
  hint: string;
  initialPosition: PickedPosition;
  onConfirm: (position: PickedPosition) => void;
  onBack: () => void;
};

function createCamera(
  {lat, lng}: PickedPosition,
  zoom = ZOOM_LEVELS.street,
): Camera {
  return {center: {lat, lng}, zoom};
}

/** A whole screen that picks a position under a fixed pin, by address or from the device. */
export function PositionPicker({
  title,
  hint,
  initialPosition,
  onConfirm,
  onBack,
}: Props) {
  const {t} = useTranslation('placeForm');
  const requestPosition = useRequestPosition();
  const mapRef = useRef<MapViewHandle>(null);
  const [target, setTarget] = useState(initialPosition);
  const [camera, setCamera] = useState(createCamera(initialPosition));
  const [isSearching, setIsSearching] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const position =
    calculateDistanceM(target, camera.center) > MOVE_TOLERANCE_M
      ? camera.center
      : target;

  function movePin(nextPosition: PickedPosition, zoom?: number) {
    const nextCamera = createCamera(nextPosition, zoom);
    setTarget(nextPosition);
    setCamera(nextCamera);
    mapRef.current?.moveCamera(nextCamera);
  }

  async function movePinToDevice() {
    setIsLocating(true);
    const fix = await requestPosition().finally(() => setIsLocating(false));
    if (fix) {
      movePin(fix);
    }
  }

  if (isSearching) {
    return (
      <PositionSearch
        onClose={() => setIsSearching(false)}
        onSelect={({lat, lng}) => {
          movePin({lat, lng});
          setIsSearching(false);
        }}
      />
    );
  }

  return (
    <ScreenLayout
      header={<ScreenHeader shouldFocusTitle title={title} onBack={onBack} />}
      actions={
        <Button label={t('pin.confirm')} onPress={() => onConfirm(position)} />
      }
      contentClassName="gap-3">
      <View className="-mx-5 min-h-60 grow overflow-hidden">
        <View className="absolute inset-0">
          <AppMapView
            ref={mapRef}
            initialCamera={camera}
            onViewportChange={setCamera}
            onMapPress={point => movePin(point, camera.zoom)}
          />
        </View>
        <CenterPin />
        <View className="absolute right-4 top-4">
          <ZoomButtons
            zoom={camera.zoom}
            onZoomChange={levelCount =>
              movePin(position, clampZoom(floorZoom(camera.zoom) + levelCount))
            }
          />
        </View>
        <View className="absolute bottom-1 right-1 max-w-[80%]">
          <MapAttribution />
        </View>
      </View>
      <View className="gap-0.5 pt-1">
        <NearestAddressLabel position={position} />
        <AppText size="secondary" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="tint"
          size="small"
          icon={LocateFixed}
          label={t('pin.locate')}
          isLoading={isLocating}
          onPress={movePinToDevice}
        />
        <Button
          variant="tint"
          size="small"
          icon={Search}
          label={t('pin.search')}
          onPress={() => setIsSearching(true)}
        />
      </ButtonRow>
    </ScreenLayout>
  );
}
