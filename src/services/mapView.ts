import type {BoundingBox} from '@/domain/geometry';

export type MapViewProps = {
  onViewportChange: (bbox: BoundingBox) => void;
};
