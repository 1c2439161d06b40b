import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {Image, PixelRatio, Platform, StyleSheet, View} from 'react-native';
import Config from 'react-native-config';
import MapView, {
  type LatLng as Coordinate,
  type MapPressEvent,
  Marker,
  Polyline,
  type Region,
} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';

import {markerImages} from '@/assets/markers';
import {
  calculateZoom,
  type Camera,
  createViewport,
  offsetCamera,
  type Size,
} from '@/domain/camera';
import type {LatLng} from '@/domain/geometry';
import {MOTION_DURATION_MS} from '@/theme/tokens';

import {
  type CameraResolver,
  createMapViewHandle,
  type MapViewProps,
} from '../mapView';

// The provider's own points of interest would compete with the markers.
const GOOGLE_MAP_STYLE = [
  {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
  {elementType: 'labels.icon', stylers: [{visibility: 'off'}]},
  {elementType: 'geometry', stylers: [{saturation: -60}]},
];

// Google Maps throws when its padding leaves no room for a region.
const MIN_PADDED_HEIGHT_PT = 80;
// Android runs a command before the prop changes of its frame, and a new mapPadding stops a move.
const CAMERA_COMMAND_DELAY_MS = 50;

function createCoordinate({lat, lng}: LatLng): Coordinate {
  return {latitude: lat, longitude: lng};
}

/** A provider's region is the area inside its mapPadding. */
function createRegion(
  camera: Camera,
  {width, height}: Size,
  bottomPadding: number,
): Region {
  const {center, bbox} = createViewport(
    offsetCamera(camera, {top: bottomPadding}),
    {width, height: height - bottomPadding},
  );
  return {
    ...createCoordinate(center),
    latitudeDelta: bbox.maxLat - bbox.minLat,
    longitudeDelta: bbox.maxLng - bbox.minLng,
  };
}

/** Android takes dash lengths in physical pixels, iOS in pt. */
function convertDashLength(lengthPt: number): number {
  return Platform.OS === 'android' ? lengthPt * PixelRatio.get() : lengthPt;
}

export function NativeMapView({
  ref,
  label,
  initialCamera,
  markers = [],
  polylines = [],
  userPosition,
  isStatic = false,
  bottomInset = 0,
  fallback,
  onViewportChange,
  onMarkerPress,
  onMapPress,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [cameraRequest, setCameraRequest] = useState<{
    resolveCamera: CameraResolver;
  }>({resolveCamera: () => initialCamera});
  const isMotionReduced = useReducedMotion();

  // Google Maps crashes the app without a key. Apple Maps needs none.
  const hasProvider =
    Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
  const canMoveCamera = size !== null && (isMapReady || !hasProvider);
  const maxPadding = Math.max((size?.height ?? 0) - MIN_PADDED_HEIGHT_PT, 0);
  const bottomPadding = Math.min(bottomInset, maxPadding);

  useImperativeHandle(
    ref,
    () =>
      createMapViewHandle(resolveCamera => setCameraRequest({resolveCamera})),
    [],
  );

  const applyCamera = useEffectEvent((resolveCamera: CameraResolver) => {
    if (size) {
      const camera = resolveCamera(size);
      const region = createRegion(camera, size, bottomPadding);
      const durationMs = isMotionReduced ? 0 : MOTION_DURATION_MS;
      setTimeout(
        () => mapRef.current?.animateToRegion(region, durationMs),
        CAMERA_COMMAND_DELAY_MS,
      );
      // The provider sends no event for a move that leaves its region unchanged.
      onViewportChange?.(createViewport(camera, size));
    }
  });

  useEffect(() => {
    if (canMoveCamera) {
      applyCamera(cameraRequest.resolveCamera);
    }
  }, [canMoveCamera, cameraRequest]);

  function reportRegion(region: Region) {
    if (size && region.longitudeDelta > 0) {
      const center = {lat: region.latitude, lng: region.longitude};
      const zoom = calculateZoom(region.longitudeDelta, size.width);
      const camera = offsetCamera({center, zoom}, {bottom: bottomPadding});
      onViewportChange?.(createViewport(camera, size));
    }
  }

  function reportMapPress({nativeEvent: {action, coordinate}}: MapPressEvent) {
    if (action !== 'marker-press') {
      onMapPress?.({lat: coordinate.latitude, lng: coordinate.longitude});
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isStatic ? 'none' : 'auto'}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {!hasProvider && fallback}
      {hasProvider && size && (
        <MapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={label}
          initialRegion={createRegion(initialCamera, size, bottomPadding)}
          mapPadding={{top: 0, right: 0, bottom: bottomPadding, left: 0}}
          customMapStyle={GOOGLE_MAP_STYLE}
          mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
          liteMode={isStatic}
          userInterfaceStyle="light"
          showsUserLocation={Boolean(userPosition)}
          showsMyLocationButton={false}
          showsPointsOfInterests={false}
          showsIndoors={false}
          moveOnMarkerPress={false}
          toolbarEnabled={false}
          rotateEnabled={false}
          pitchEnabled={false}
          onMapReady={() => setIsMapReady(true)}
          onRegionChangeComplete={reportRegion}
          onPress={reportMapPress}>
          {polylines.map((polyline, index) => (
            <Polyline
              key={polyline.id}
              coordinates={polyline.points.map(createCoordinate)}
              strokeColor={polyline.color}
              strokeWidth={polyline.widthPt}
              lineDashPattern={polyline.dashPattern?.map(convertDashLength)}
              // Android replaces dashes that have round caps with dots.
              lineCap={polyline.dashPattern ? 'butt' : 'round'}
              zIndex={index}
            />
          ))}
          {markers.map(marker => (
            // No `title`: it opens a callout. The list view serves screen readers.
            <Marker
              // Apple Maps never shrinks a marker's frame, so another image needs another marker.
              key={`${marker.id}:${marker.imageName}`}
              coordinate={createCoordinate(marker.position)}
              image={
                Platform.OS === 'android'
                  ? markerImages[marker.imageName]
                  : undefined
              }
              anchor={{x: 0.5, y: 0.5}}
              zIndex={marker.zIndex}
              tracksViewChanges={false}
              accessibilityRole="button"
              accessibilityLabel={marker.label}
              onPress={() => onMarkerPress?.(marker.id)}>
              {/* On iOS, `image` loads through the removed bridge (react-native-maps#5912). */}
              {Platform.OS === 'ios' && (
                <Image source={markerImages[marker.imageName]} />
              )}
            </Marker>
          ))}
        </MapView>
      )}
    </View>
  );
}
