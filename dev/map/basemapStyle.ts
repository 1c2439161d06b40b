import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import {defaultColors} from '@/theme/tokens';

const LAND_COLOR = '#E6E7EC';
const PARK_COLOR = '#D7E8D5';
const WATER_COLOR = '#C9DCF2';
const SOURCE_ID = 'basemap';

/** `kind` is the feature property that server/dev/basemap.py writes. */
function createKindFilter(...kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function createFillLayer(kind: string, color: string): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: SOURCE_ID,
    filter: createKindFilter(kind),
    paint: {'fill-color': color},
  };
}

/** widthPx applies at MapLibre's zoom 15. */
function createLineLayer(
  kind: string,
  widthPx: number,
  minzoom: number,
): LayerSpecification {
  return {
    id: kind,
    type: 'line',
    source: SOURCE_ID,
    filter: createKindFilter(kind),
    minzoom,
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': defaultColors.background,
      'line-width': [
        'interpolate',
        ['exponential', 1.7],
        ['zoom'],
        10,
        widthPx / 9,
        15,
        widthPx,
        18,
        widthPx * 6,
      ],
    },
  };
}

/** The style has no `glyphs`, so labels use local fonts and need no network. */
export function createBasemapStyle(basemapUrl: string): StyleSpecification {
  return {
    version: 8,
    sources: {[SOURCE_ID]: {type: 'geojson', data: basemapUrl}},
    layers: [
      {id: 'land', type: 'background', paint: {'background-color': LAND_COLOR}},
      createFillLayer('park', PARK_COLOR),
      createFillLayer('water', WATER_COLOR),
      createFillLayer('square', defaultColors.background),
      createLineLayer('path', 1.2, 14),
      createLineLayer('street', 5, 11),
      createLineLayer('main_road', 9, 0),
      {
        id: 'street-name',
        type: 'symbol',
        source: SOURCE_ID,
        filter: createKindFilter('street', 'main_road'),
        minzoom: 14,
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': ['sans-serif'],
          'text-size': 11,
          'text-padding': 12,
        },
        paint: {
          'text-color': defaultColors.textSecondary,
          'text-halo-color': defaultColors.background,
          'text-halo-width': 1.5,
        },
      },
    ],
  };
}
