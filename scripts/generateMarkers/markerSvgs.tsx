import type {ReactNode} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';

import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {CATEGORIES} from '@/domain/categories';
import {
  CLUSTER_COUNTS,
  MARKER_VARIANTS,
  type MarkerImageName,
} from '@/domain/markerImages';
import {defaultColors} from '@/theme/tokens';

import {
  ClusterMarker,
  PinMarker,
  PlaceMarker,
  RoutePointMarker,
} from './markerShapes';

// The whole image is the touch target, so a small marker has the same size.
const IMAGE_SIZE_PT = 48;
const SELECTED_IMAGE_SIZE_PT = 76;

export type MarkerSvg = {name: MarkerImageName; svg: string};

function renderMarker(
  name: MarkerImageName,
  shape: ReactNode,
  sizePt = IMAGE_SIZE_PT,
): MarkerSvg {
  const origin = -IMAGE_SIZE_PT / 2;
  const svg = renderToStaticMarkup(
    <svg
      xmlns="http://www.w3.org/2000/svg"
      width={sizePt}
      height={sizePt}
      viewBox={`${origin} ${origin} ${IMAGE_SIZE_PT} ${IMAGE_SIZE_PT}`}>
      <filter id="shadow" x="-25%" y="-25%" width="150%" height="150%">
        <feDropShadow
          dx={0}
          dy={1}
          stdDeviation={1.2}
          floodColor={defaultColors.text}
          floodOpacity={0.25}
        />
      </filter>
      {shape}
    </svg>,
  );
  return {name, svg};
}

export function renderMarkerSvgs(): MarkerSvg[] {
  const placeSvgs = CATEGORIES.flatMap(({key}) =>
    MARKER_VARIANTS.flatMap(variant => {
      const shape = (
        <PlaceMarker variant={variant} icon={CATEGORY_ICONS[key]} />
      );
      return [
        renderMarker(`${key}_${variant}`, shape),
        renderMarker(
          `${key}_${variant}_selected`,
          shape,
          SELECTED_IMAGE_SIZE_PT,
        ),
      ];
    }),
  );
  const clusterSvgs = CLUSTER_COUNTS.flatMap(count => [
    renderMarker(
      `cluster_${count}`,
      <ClusterMarker count={count} hasAccessiblePlace={false} />,
    ),
    renderMarker(
      `cluster_${count}_accessible`,
      <ClusterMarker count={count} hasAccessiblePlace />,
    ),
  ]);
  return [
    ...placeSvgs,
    ...clusterSvgs,
    renderMarker('pin', <PinMarker />),
    renderMarker('route_point', <RoutePointMarker />),
  ];
}
