import {useAtomValue} from 'jotai';
import RouteIcon from 'lucide-react-native/icons/route';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Route} from '@/api/generated';
import {mapCenterAtom} from '@/atoms/mapCenter';
import {Chip} from '@/components/Chip';
import {AppMapView} from '@/components/map/AppMapView';
import {MapAttribution} from '@/components/map/MapAttribution';
import {overlayStyles} from '@/components/map/overlayStyles';
import {ZoomButtons} from '@/components/map/ZoomButtons';
import {
  type Camera,
  clampZoom,
  offsetCamera,
  ZOOM_LEVELS,
} from '@/domain/camera';
import {calculateBbox} from '@/domain/geometry';
import type {MapMarker, MapViewHandle} from '@/services/mapView';
import {useThemeColors} from '@/theme/useThemeColors';

import {createRouteLines} from '../routeLines';
import {useRouteMarkers} from '../useRouteMarkers';
import {getResolvedEndpoint, type RoutePlan} from '../useRoutePlan';

/** Room for the markers and the zoom buttons. The top 20 pt of the sheet are transparent. */
const FIT_PADDING = {top: 32, right: 88, bottom: 24, left: 40};

const MIN_HEIGHT_FOR_CONTROLS = 64;

type Props = {
  plan: RoutePlan;
  route: Route | null;
  selectedMarker: MapMarker | null;
  sheetHeight: number;
  onSelectMarker: (marker: MapMarker | null) => void;
};

/** Shows the selected marker, or else the whole route or its endpoints, above the sheet. */
export function MapSection({
  plan,
  route,
  selectedMarker,
  sheetHeight,
  onSelectMarker,
}: Props) {
  const {t} = useTranslation('route');
  const colors = useThemeColors();
  const mapCenter = useAtomValue(mapCenterAtom);
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(Infinity);
  const mapRef = useRef<MapViewHandle>(null);
  const origin = getResolvedEndpoint(plan.origin);
  const destination = getResolvedEndpoint(plan.destination);
  const center = origin ?? destination ?? mapCenter;
  const [camera, setCamera] = useState<Camera>({
    center,
    zoom: ZOOM_LEVELS.neighborhood,
  });
  const markers = useRouteMarkers(plan, route, selectedMarker);
  const polylines = useMemo(
    () => (route ? createRouteLines(route, colors) : []),
    [route, colors],
  );

  useEffect(() => {
    if (origin && destination && !selectedMarker) {
      mapRef.current?.fitBbox(
        calculateBbox([origin, destination, ...(route?.geometry ?? [])]),
        {...FIT_PADDING, bottom: FIT_PADDING.bottom + sheetHeight},
      );
    } else {
      mapRef.current?.moveCamera(
        selectedMarker
          ? {center: selectedMarker.position, zoom: ZOOM_LEVELS.street}
          : {center, zoom: ZOOM_LEVELS.neighborhood},
        {bottom: sheetHeight},
      );
    }
  }, [origin, destination, center, route, selectedMarker, sheetHeight]);

  function changeZoom(levelCount: number) {
    const visibleCenter = offsetCamera(camera, {top: sheetHeight}).center;
    mapRef.current?.moveCamera(
      {center: visibleCenter, zoom: clampZoom(camera.zoom + levelCount)},
      {bottom: sheetHeight},
    );
  }

  const safeAreaStyle = {marginLeft: insets.left, marginRight: insets.right};

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View className="absolute inset-0">
        <AppMapView
          ref={mapRef}
          initialCamera={camera}
          markers={markers}
          polylines={polylines}
          bottomInset={sheetHeight}
          onViewportChange={setCamera}
          onMarkerPress={markerId =>
            onSelectMarker(markers.find(({id}) => id === markerId) ?? null)
          }
        />
      </View>
      {/* At a compact height the sheet covers the map until it is collapsed. */}
      {height - sheetHeight >= MIN_HEIGHT_FOR_CONTROLS && (
        <View
          className="flex-row items-start justify-end gap-2 pl-4 pr-3 pt-3"
          style={[overlayStyles.container, safeAreaStyle]}>
          {selectedMarker && (
            <View className="mr-auto shrink">
              <Chip
                variant="floating"
                icon={RouteIcon}
                label={t('wholeRoute')}
                onPress={() => onSelectMarker(null)}
              />
            </View>
          )}
          <ZoomButtons zoom={camera.zoom} onZoomChange={changeZoom} />
        </View>
      )}
      <View
        className="absolute inset-x-1 -mb-4"
        style={[overlayStyles.container, safeAreaStyle, {bottom: sheetHeight}]}>
        <MapAttribution />
      </View>
    </View>
  );
}
