import 'maplibre-gl/dist/maplibre-gl.css';

import {Map as MapLibreMap, setWorkerUrl} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import {
  type Camera,
  createViewport,
  MAX_ZOOM,
  MIN_ZOOM,
  type Size,
} from '@/domain/camera';
import type {LatLng} from '@/domain/geometry';
import {createMapViewHandle, type MapViewProps} from '@/services/mapView';
import {MOTION_DURATION_MS} from '@/theme/tokens';

import {createBasemapStyle} from './basemapStyle';
import {addPolylines, ImageMarker, UserPositionMarker} from './overlays';

// MapLibre's world is 512 px wide at zoom 0, twice the width of Camera's.
const ZOOM_OFFSET = 1;

// Vite proxies this path to the development server.
const BASEMAP_URL = '/dev/basemap.geojson';

// `isolation` keeps the markers' z-index below the screen's controls.
const containerStyle = {
  position: 'absolute',
  inset: 0,
  isolation: 'isolate',
} as const;

setWorkerUrl(workerUrl);

function createCameraOptions({center, zoom}: Camera): Camera {
  return {center, zoom: zoom - ZOOM_OFFSET};
}

/** Reads the canvas, which keeps its size while the navigator hides the screen. */
function getMapSize(map: MapLibreMap): Size {
  const {width, height} = map.getCanvas().style;
  return {width: parseFloat(width), height: parseFloat(height)};
}

export function WebMapView({
  ref,
  label,
  initialCamera,
  markers = [],
  polylines,
  userPosition,
  isStatic = false,
  onViewportChange,
  onMarkerPress,
  onMapPress,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const reportViewport = useEffectEvent((map: MapLibreMap) => {
    const {lat, lng} = map.getCenter();
    const camera = {center: {lat, lng}, zoom: map.getZoom() + ZOOM_OFFSET};
    onViewportChange?.(createViewport(camera, getMapSize(map)));
  });

  const reportMapPress = useEffectEvent(({lat, lng}: LatLng) =>
    onMapPress?.({lat, lng}),
  );

  const createMap = useEffectEvent((container: HTMLElement) => {
    const map = new MapLibreMap({
      container,
      style: createBasemapStyle(BASEMAP_URL),
      ...createCameraOptions(initialCamera),
      minZoom: MIN_ZOOM - ZOOM_OFFSET,
      maxZoom: MAX_ZOOM - ZOOM_OFFSET,
      maxPitch: 0,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
      trackResize: false,
      // Each frame of a label's fade redraws the map, which the tests do on the CPU.
      fadeDuration: 0,
      locale: {'Map.Title': label},
    });
    // The list view hides the map with aria-hidden, which allows no tab stop inside.
    map.getCanvas().tabIndex = -1;
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.once('style.load', () => {
      setLoadedMap(map);
      reportViewport(map);
    });
    map.on('moveend', () => reportViewport(map));
    map.on('click', ({originalEvent, lngLat}) => {
      if (originalEvent.target === map.getCanvas()) {
        reportMapPress(lngLat);
      }
    });
    // Screenshots wait until this attribute is gone.
    map.on('render', () =>
      container.toggleAttribute('data-map-rendering', true),
    );
    map.on('idle', () => container.removeAttribute('data-map-rendering'));
    // Without the basemap, markers are drawn on a plain background.
    map.on('error', ({error}) => console.warn(`MapLibre: ${error.message}`));
    return map;
  });

  useLayoutEffect(() => {
    const container = containerRef.current!;
    const map = createMap(container);
    mapRef.current = map;
    // MapLibre's trackResize would shrink a hidden map and change its viewport.
    const resizeObserver = new ResizeObserver(() => {
      const {width, height} = getMapSize(map);
      const {clientWidth, clientHeight} = container;
      if (
        clientWidth > 0 &&
        (clientWidth !== width || clientHeight !== height)
      ) {
        map.resize();
      }
    });
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, []);

  useImperativeHandle(
    ref,
    () =>
      createMapViewHandle(resolveCamera => {
        const map = mapRef.current;
        map?.easeTo({
          ...createCameraOptions(resolveCamera(getMapSize(map))),
          duration: MOTION_DURATION_MS,
        });
      }),
    [],
  );

  useEffect(
    () =>
      loadedMap && polylines ? addPolylines(loadedMap, polylines) : undefined,
    [loadedMap, polylines],
  );

  return (
    <div ref={containerRef} style={containerStyle} inert={isStatic}>
      {loadedMap && userPosition && (
        <UserPositionMarker map={loadedMap} position={userPosition} />
      )}
      {loadedMap &&
        markers.map(marker => (
          <ImageMarker
            key={marker.id}
            map={loadedMap}
            marker={marker}
            onPress={() => onMarkerPress?.(marker.id)}
          />
        ))}
    </div>
  );
}
