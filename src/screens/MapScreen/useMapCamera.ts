import {useAtom} from 'jotai';
import {useEffect, useEffectEvent, useRef} from 'react';

import {mapViewportAtom} from '@/atoms/mapCenter';
import {
  type Camera,
  clampZoom,
  floorZoom,
  type Padding,
  ZOOM_LEVELS,
} from '@/domain/camera';
import {
  BRUSSELS_CENTER,
  calculateDistanceM,
  type LatLng,
} from '@/domain/geometry';
import {useUserLocation} from '@/hooks/useUserLocation';
import type {TabParamList} from '@/navigation/routeParams';
import type {MapViewHandle} from '@/services/mapView';

import {useLastCamera} from './useLastCamera';

export type MapFocus = NonNullable<TabParamList['Map']>['focus'];

export const INITIAL_CAMERA: Camera = {
  center: BRUSSELS_CENTER,
  zoom: ZOOM_LEVELS.neighborhood,
};

const MIN_PAN_DISTANCE_M = 20;

export function useMapCamera(focus: MapFocus) {
  const mapRef = useRef<MapViewHandle>(null);
  const [viewport, setViewport] = useAtom(mapViewportAtom);
  const {position} = useUserLocation();
  const {center, zoom} = viewport ?? INITIAL_CAMERA;

  function moveCamera(changes: Partial<Camera>, padding?: Padding) {
    mapRef.current?.moveCamera({center, zoom, ...changes}, padding);
  }

  // A late automatic move must not undo a move that the user made meanwhile.
  const isAtInitialCenter =
    !focus &&
    calculateDistanceM(center, INITIAL_CAMERA.center) <= MIN_PAN_DISTANCE_M;

  useLastCamera(viewport, lastCamera => {
    if (!position && isAtInitialCenter) {
      moveCamera(lastCamera);
    }
  });

  const centerOnFirstFix = useEffectEvent(() => {
    if (position && isAtInitialCenter) {
      moveCamera({center: {lat: position.lat, lng: position.lng}});
    }
  });
  const hasPosition = position !== null;
  useEffect(() => {
    if (hasPosition) {
      centerOnFirstFix();
    }
  }, [hasPosition]);

  useEffect(() => {
    if (focus) {
      const {lat, lng, zoomLevel} = focus;
      mapRef.current?.moveCamera({
        center: {lat, lng},
        zoom: ZOOM_LEVELS[zoomLevel],
      });
    }
  }, [focus]);

  return {
    mapRef,
    viewport,
    moveCamera,
    updateViewport: setViewport,
    changeZoom(levelCount: number, target: LatLng = center) {
      moveCamera({
        center: target,
        zoom: clampZoom(floorZoom(zoom) + levelCount),
      });
    },
    showPosition({lat, lng}: LatLng) {
      moveCamera({
        center: {lat, lng},
        zoom: Math.max(zoom, INITIAL_CAMERA.zoom),
      });
    },
  };
}
