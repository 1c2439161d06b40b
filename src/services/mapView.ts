import type {ReactNode, Ref} from 'react';

import {
  type Camera,
  fitCamera,
  offsetCamera,
  type Padding,
  type Size,
  type Viewport,
} from '@/domain/camera';
import type {BoundingBox, LatLng} from '@/domain/geometry';
import type {MarkerImageName} from '@/domain/markerImages';

export type MapMarker = {
  id: string;
  /** The image is centred on this position. */
  position: LatLng;
  imageName: MarkerImageName;
  /** The accessible name. */
  label: string;
  zIndex: number;
};

export type MapPolyline = {
  id: string;
  points: readonly LatLng[];
  color: string;
  widthPt: number;
  dashPattern?: readonly [dashPt: number, gapPt: number];
};

/** A move requested before the map is ready is applied when it is. */
export type MapViewHandle = {
  moveCamera(camera: Camera, padding?: Padding): void;
  fitBbox(bbox: BoundingBox, padding?: Padding): void;
};

/** The map fills its parent, and neither rotates nor tilts. */
export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  /** The accessible name. */
  label: string;
  initialCamera: Camera;
  markers?: readonly MapMarker[];
  /** Drawn in order, below the markers. */
  polylines?: readonly MapPolyline[];
  /** Pass it only with location permission: a phone then tracks the position itself. */
  userPosition?: LatLng | null;
  /** A static map is a picture: it takes no gestures, presses or focus. */
  isStatic?: boolean;
  /** The height in pt that a sheet covers. The provider's logo stays above it; cameras ignore it. */
  bottomInset?: number;
  /** Replaces the map in a build that has no key for the map provider. */
  fallback?: ReactNode;
  /** Called when the map is ready and after each move ends. */
  onViewportChange?: (viewport: Viewport) => void;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (position: LatLng) => void;
};

/** A camera that can depend on the map's size, which is unknown before layout. */
export type CameraResolver = (size: Size) => Camera;

export function createMapViewHandle(
  applyCamera: (resolveCamera: CameraResolver) => void,
): MapViewHandle {
  return {
    moveCamera: (camera, padding = {}) =>
      applyCamera(() => offsetCamera(camera, padding)),
    fitBbox: (bbox, padding = {}) =>
      applyCamera(size => fitCamera(bbox, size, padding)),
  };
}
