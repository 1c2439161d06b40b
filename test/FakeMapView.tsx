import {fireEvent, screen} from '@testing-library/react-native';
import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Button, View} from 'react-native';

import {type Camera, createViewport} from '@/domain/camera';
import type {LatLng} from '@/domain/geometry';
import {createMapViewHandle, type MapViewProps} from '@/services/mapView';

const MAP_SIZE = {width: 390, height: 760};
const TEST_ID = 'fake-map-view';

type FakeMapState = Required<
  Pick<MapViewProps, 'markers' | 'polylines' | 'userPosition'>
> & {camera: Camera};

/** Renders each marker as a button that has the marker's label. */
export function FakeMapView({
  ref,
  initialCamera,
  markers = [],
  polylines = [],
  userPosition = null,
  isStatic = false,
  onViewportChange,
  onMarkerPress,
  onMapPress,
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);

  useImperativeHandle(
    ref,
    () =>
      createMapViewHandle(resolveCamera => setCamera(resolveCamera(MAP_SIZE))),
    [],
  );

  const reportViewport = useEffectEvent((currentCamera: Camera) =>
    onViewportChange?.(createViewport(currentCamera, MAP_SIZE)),
  );
  useEffect(() => {
    reportViewport(camera);
  }, [camera]);

  // The functions below reach these through the host element's props.
  const mapState: FakeMapState = {camera, markers, polylines, userPosition};
  const testProps = {mapState, onCameraChange: setCamera, onMapPress};

  if (isStatic) {
    return <View testID="fake-static-map-view" {...testProps} />;
  }
  return (
    <View testID={TEST_ID} {...testProps}>
      {markers.map(({id, label}) => (
        <Button
          key={id}
          title=""
          accessibilityLabel={label}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}

function getMapElement() {
  return (
    screen.queryByTestId(TEST_ID) ??
    // Behind the place sheet the map is on screen, but hidden from screen readers.
    screen.getByTestId(TEST_ID, {includeHiddenElements: true})
  );
}

/** Returns what the map of the visible screen shows. */
export function getMapState(): FakeMapState {
  return getMapElement().props.mapState;
}

/** Pans or zooms the map of the visible screen, as a gesture does. */
export async function moveMap(changes: Partial<Camera>): Promise<void> {
  await fireEvent(getMapElement(), 'cameraChange', {
    ...getMapState().camera,
    ...changes,
  });
}

export async function pressMap(position: LatLng): Promise<void> {
  await fireEvent(getMapElement(), 'mapPress', position);
}
