import {type Map as MapLibreMap, Marker} from 'maplibre-gl';
import {type PropsWithChildren, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import type {LatLng} from '@/domain/geometry';
import type {MapMarker, MapPolyline} from '@/services/mapView';
import {defaultColors} from '@/theme/tokens';

// Vite does not resolve density suffixes as Metro does, so it loads the @3x files.
const imageUrls = import.meta.glob<string>('./*@3x.png', {
  base: '../../src/assets/markers',
  eager: true,
  import: 'default',
});

const styles = {
  button: {
    display: 'flex',
    padding: 0,
    border: 0,
    background: 'none',
    cursor: 'pointer',
  },
  userPosition: {
    width: 14,
    height: 14,
    borderRadius: '50%',
    border: `3px solid ${defaultColors.background}`,
    background: defaultColors.primary,
    boxShadow: `0 0 0 12px ${defaultColors.primary}2E`,
  },
};

type OverlayProps = {map: MapLibreMap; position: LatLng; zIndex: number};

function Overlay({
  map,
  position,
  zIndex,
  children,
}: PropsWithChildren<OverlayProps>) {
  const [element] = useState(() => document.createElement('div'));
  const {lat, lng} = position;

  useEffect(() => {
    const marker = new Marker({element}).setLngLat({lat, lng}).addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, element, lat, lng]);

  useEffect(() => {
    element.style.zIndex = String(zIndex);
  }, [element, zIndex]);

  return createPortal(children, element);
}

type ImageMarkerProps = {
  map: MapLibreMap;
  marker: MapMarker;
  onPress: () => void;
};

export function ImageMarker({map, marker, onPress}: ImageMarkerProps) {
  const imageUrl = imageUrls[`./${marker.imageName}@3x.png`];
  return (
    <Overlay map={map} position={marker.position} zIndex={marker.zIndex}>
      <button
        type="button"
        aria-label={marker.label}
        data-marker-image={marker.imageName}
        // As on the phone, a marker is no tab stop: the list view is its equivalent.
        tabIndex={-1}
        style={styles.button}
        // MapLibre's Marker cancels mousedown, after which Chromium draws a focus
        // ring on the sheet. The event skips it and goes to the map, which pans.
        onMouseDownCapture={event => {
          event.stopPropagation();
          map
            .getCanvasContainer()
            .dispatchEvent(new MouseEvent('mousedown', event.nativeEvent));
        }}
        onClick={onPress}>
        <img alt="" srcSet={`${imageUrl} 3x`} draggable={false} />
      </button>
    </Overlay>
  );
}

export function UserPositionMarker(props: Omit<OverlayProps, 'zIndex'>) {
  return (
    <Overlay {...props} zIndex={0}>
      <div style={styles.userPosition} />
    </Overlay>
  );
}

/** Returns a function that removes the polylines. The map's style must be loaded. */
export function addPolylines(
  map: MapLibreMap,
  polylines: readonly MapPolyline[],
): () => void {
  const layerIds = polylines.map(
    ({id, points, color, widthPt, dashPattern}) => {
      const layerId = `polyline-${id}`;
      const coordinates = points.map(({lat, lng}) => [lng, lat]);
      map.addLayer({
        id: layerId,
        type: 'line',
        source: {type: 'geojson', data: {type: 'LineString', coordinates}},
        layout: {
          'line-cap': dashPattern ? 'butt' : 'round',
          'line-join': 'round',
        },
        paint: {
          'line-color': color,
          'line-width': widthPt,
          // MapLibre measures dashes in line widths.
          ...(dashPattern && {
            'line-dasharray': dashPattern.map(lengthPt => lengthPt / widthPt),
          }),
        },
      });
      return layerId;
    },
  );
  return () =>
    layerIds
      // A map that was removed has no layers left.
      .filter(layerId => map.getLayer(layerId))
      .forEach(layerId => map.removeLayer(layerId).removeSource(layerId));
}
